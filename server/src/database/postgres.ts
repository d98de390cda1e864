import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { migrate } from './migrate';
import type { Database, Sql, Tables } from './types';

// A failure to serialise, a deadlock, or a unique key that another write took first.
const LOST_RACE = new Set(['40001', '40P01', '23505']);

// Times, counts and sums all fit a double, and SQLite returns them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const lostARace = (error: unknown) =>
  error instanceof pg.DatabaseError && LOST_RACE.has(error.code ?? '');

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  // The query that was running fails by itself; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  const read = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(read, 'postgres').catch(async (error: unknown) => {
    await read.destroy();
    throw error;
  });

  // A table lock, unlike an advisory one, is granted before the transaction takes its snapshot.
  const attempt = <Result>(lock: 'row share' | 'exclusive', work: (tx: Sql) => Promise<Result>) =>
    read
      .transaction()
      .setIsolationLevel('serializable')
      .execute(async (tx) => {
        await sql.raw(`lock table "state" in ${lock} mode`).execute(tx);
        return work(tx);
      });

  return {
    engine: 'postgres',
    read,
    // Writes run side by side. One that loses a race runs again alone, so it cannot lose twice.
    write: (work) =>
      attempt('row share', work).catch((error: unknown) => {
        if (!lostARace(error)) throw error;
        return attempt('exclusive', work);
      }),
    snapshot: (work) =>
      read
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(work),
    close: () => read.destroy(),
  };
}
