// A throwaway PostgreSQL server on loopback, for tests and benchmarks.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const output = (command: string, ...args: string[]) =>
  spawnSync(command, args, { encoding: 'utf8' }).stdout?.trim();

const programs = output('pg_config', '--bindir') ?? '';

export const hasPostgres = (): boolean => Boolean(output(join(programs, 'initdb'), '--version'));

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** `settings` are PostgreSQL's own, such as `fsync=off`. */
export async function startPostgres(settings: string[] = []) {
  const folder = mkdtempSync(join(tmpdir(), 'loyalty-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0
      ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
      : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);

  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    ...settings,
  ];
  const start = () =>
    run('pg_ctl', '-l', 'log', '-o', options.map((o) => `-c ${o}`).join(' '), 'start');
  const stop = () => run('pg_ctl', '-m', 'immediate', 'stop');

  run(
    'initdb',
    '--auth=trust',
    '--username=loyalty',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  start();
  return {
    url: `postgres://loyalty@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
