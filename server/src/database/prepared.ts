import type { Compilable, CompiledQuery } from 'kysely';
import type { Sql } from './types';

const placeholders = new Proxy({}, { get: (_, name: string) => Symbol(name) });

/**
 * Builds a query once per database and only binds values afterwards; building costs more than
 * SQLite takes to run it. `build` gets placeholders, so it may pass its arguments on as values but
 * never compute with them or branch on them.
 */
export function prepared<Args extends object, Row>(
  build: (sql: Sql, args: Args) => Compilable<Row>,
): (sql: Sql, args: Args) => Promise<Row[]> {
  const compiledByAdapter = new WeakMap<object, CompiledQuery<Row>>();

  return async (sql, args) => {
    const executor = sql.getExecutor();
    let compiled = compiledByAdapter.get(executor.adapter);
    if (!compiled) {
      compiled = build(sql, placeholders as Args).compile();
      compiledByAdapter.set(executor.adapter, compiled);
    }
    const parameters = compiled.parameters.map((value) =>
      typeof value === 'symbol' ? args[value.description as keyof Args] : value,
    );
    return (await executor.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

/** The named properties of a placeholder object, which cannot be spread. */
export const pickColumns = <Row, Column extends keyof Row>(row: Row, columns: readonly Column[]) =>
  Object.fromEntries(columns.map((column) => [column, row[column]])) as Pick<Row, Column>;
