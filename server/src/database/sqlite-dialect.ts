import type Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely';

const MAX_CACHED_STATEMENTS = 1000;

class TransactionalDdlAdapter extends SqliteAdapter {
  // Without this a failed migration stays half applied.
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** Unlike Kysely's own, it keeps prepared statements and takes the write lock at BEGIN. */
export function sqliteDialect(sqlite: Sqlite.Database): Dialect {
  const statements = new Map<string, Sqlite.Statement>();

  function statementFor(text: string): Sqlite.Statement {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      statement = sqlite.prepare(text);
      statements.set(text, statement);
    }
    return statement;
  }

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const statement = statementFor(sql);
      if (statement.reader) return { rows: statement.all(parameters) as Row[] };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    },
    streamQuery() {
      throw new Error('Page by id instead: an open cursor would block the connection.');
    },
  };

  const run = (text: string) => async () => void sqlite.exec(text);
  const nothing = async () => {};

  return {
    createAdapter: () => new TransactionalDdlAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createDriver: () => ({
      init: nothing,
      acquireConnection: async () => connection,
      releaseConnection: nothing,
      beginTransaction: run('begin immediate'),
      commitTransaction: run('commit'),
      rollbackTransaction: run('rollback'),
      destroy: nothing,
    }),
  };
}
