import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { migrate } from './migrate';
import type { Database, Tables } from './types';

const RETRIED_STATES = new Set(['40001', '40P01', '23505']);
const MAX_TRIES = 30;

// Times, counts and sums all fit a double, and SQLite returns them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const lostARace = (error: unknown) =>
  error instanceof pg.DatabaseError && RETRIED_STATES.has(error.code ?? '');

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // The query that was running fails by itself; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  const read = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(read, 'postgres').catch(async (error: unknown) => {
    await read.destroy();
    throw error;
  });

  return {
    engine: 'postgres',
    read,
    async write(work) {
      for (let tries = 1; ; tries += 1) {
        try {
          return await read.transaction().setIsolationLevel('serializable').execute(work);
        } catch (error) {
          if (!lostARace(error) || tries === MAX_TRIES) throw error;
          await sleep(Math.random() * Math.min(2 ** tries, 200));
        }
      }
    },
    snapshot: (work) =>
      read
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work),
    close: () => read.destroy(),
  };
}
