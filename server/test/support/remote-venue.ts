import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { venueClient } from './client';

/** Starts a test venue in a child process, for tests that cannot load the server themselves. */
export async function startRemoteVenue(repository: string, settings: Record<string, string> = {}) {
  const script = ['--import', 'tsx', 'server/test/support/serve.ts', JSON.stringify(settings)];
  const child = spawn(process.execPath, script, {
    cwd: repository,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const [url] = await Promise.race([once(lines, 'line'), exited]);
  if (typeof url !== 'string') throw new Error('The test venue did not start');
  lines.on('line', (line) => process.stderr.write(`${line}\n`));

  async function close() {
    child.stdin.end();
    await exited;
  }
  return { ...venueClient(url), close };
}

export type RemoteVenue = Awaited<ReturnType<typeof startRemoteVenue>>;
