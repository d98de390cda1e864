import { CompiledQuery, Kysely, type DatabaseConnection, type Dialect } from 'kysely';
import type { Runner, Sql, Tables } from './types';

const nothing = async () => {};

/** Kysely over a connection that the caller owns. `begin` is how a migration's transaction starts. */
export function buildSql(
  dialect: Omit<Dialect, 'createDriver'>,
  runner: Runner,
  begin: string,
): Sql {
  const connection: DatabaseConnection = {
    executeQuery: async (query) => runner.run(query),
    streamQuery() {
      throw new Error('Page by id instead: an open cursor would block the connection.');
    },
  };
  const running = (text: string) => async () => void (await runner.run(CompiledQuery.raw(text)));
  const createDriver = () => ({
    init: nothing,
    acquireConnection: async () => connection,
    releaseConnection: nothing,
    beginTransaction: running(begin),
    commitTransaction: running('commit'),
    rollbackTransaction: running('rollback'),
    destroy: nothing,
  });
  return Object.assign(new Kysely<Tables>({ dialect: { ...dialect, createDriver } }), runner);
}
