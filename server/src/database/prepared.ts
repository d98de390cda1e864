import type { Compilable } from 'kysely';
import type { Engine, Sql } from './types';

type Build<Args, Row> = (sql: Sql, args: Args) => Compilable<Row>;

const placeholders = new Proxy({}, { get: (_, name: string) => Symbol(name) });
let queryCount = 0;

function compile<Args>(sql: Sql, build: Build<Args, unknown>) {
  const compiled = build(sql, placeholders as Args).compile();
  const slots = compiled.parameters.map((value) => ({
    value,
    argument: typeof value === 'symbol' ? (value.description as keyof Args) : undefined,
  }));
  return { text: compiled.sql, slots };
}

function prepare<Args, Row>(build: Build<Args, Row>) {
  const name = `prepared_${(queryCount += 1)}`;
  const compiled: Partial<Record<Engine, ReturnType<typeof compile<Args>>>> = {};
  return (sql: Sql, args: Args) => {
    const { text, slots } = (compiled[sql.engine] ??= compile(sql, build));
    const parameters = slots.map(({ value, argument }) => (argument ? args[argument] : value));
    return sql.run<Row>({ name, sql: text, parameters });
  };
}

/**
 * Builds a query once per engine and only binds values afterwards; building costs more than
 * SQLite takes to run it. `build` gets placeholders, so it may pass its arguments on as values but
 * never compute with them or branch on them.
 */
export function prepared<Args extends object, Row>(build: Build<Args, Row>) {
  const run = prepare(build);
  return async (sql: Sql, args: Args): Promise<Row[]> => (await run(sql, args)).rows;
}

/** The same, telling whether any row changed, which costs SQLite far less than `returning`. */
export function preparedChange<Args extends object>(build: Build<Args, unknown>) {
  const run = prepare(build);
  return async (sql: Sql, args: Args) => Boolean((await run(sql, args)).numAffectedRows);
}

/** The named properties of a placeholder object, which cannot be spread. */
export const pickColumns = <Row, Column extends keyof Row>(row: Row, columns: readonly Column[]) =>
  Object.fromEntries(columns.map((column) => [column, row[column]])) as Pick<Row, Column>;
