import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Database } from './types';

/** Opens and migrates the venue's database. Only the engine in use is loaded. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Logger,
): Promise<Database> {
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL, log)
    : (await import('./sqlite')).openSqlite(DATA_DIR);
}
