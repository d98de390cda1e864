import { sql } from 'kysely';
import type { Context } from '../../src/context';

/** Every row of every table, in an order that does not depend on the engine. */
export async function dumpVenue({ db }: Context): Promise<Record<string, object[]>> {
  const tables = (await db.read.introspection.getTables()).map(async ({ name }) => {
    const { rows } = await sql<object>`select * from ${sql.id(name)}`.execute(db.read);
    return [
      name,
      rows
        .map((row) => JSON.stringify(row))
        .sort()
        .map((row) => JSON.parse(row)),
    ];
  });
  return Object.fromEntries(await Promise.all(tables));
}
