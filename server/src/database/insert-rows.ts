import type { Sql, Tables } from './types';

/** Many rows with the same columns in one statement, which Kysely would take longer to build than run. */
export async function insertRows<Table extends keyof Tables>(
  tx: Sql,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]) as (keyof Tables[Table] & string)[];
  const parameters: unknown[] = [];
  const bind = (value: unknown) => {
    const position = parameters.push(value);
    return tx.engine === 'sqlite' ? '?' : `$${position}`;
  };
  const values = rows.map((row) => `(${columns.map((column) => bind(row[column])).join()})`);
  const names = columns.map((column) => `"${column}"`);
  await tx.run({
    sql: `insert into "${table}" (${names.join()}) values ${values.join()}`,
    parameters,
  });
}
