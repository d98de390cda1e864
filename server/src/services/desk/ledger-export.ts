import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../context';
import { prepared } from '../../database/prepared';

const ROWS_PER_READ = 500;

const COLUMNS = {
  time: 'Venue time',
  name: 'Member',
  type: 'Type',
  points: 'Points',
  description: 'Description',
  memberId: 'Member id',
  id: 'Entry id',
  refId: 'Reference id',
};

const selectEntries = prepared((sql, { after }: { after: string }) =>
  sql
    .selectFrom('ledger')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('members')
        .select('name')
        .whereRef('members.id', '=', 'ledger.memberId')
        .where('deletedAt', 'is', null)
        .as('name'),
    )
    .where('id', '>', after)
    .orderBy('id')
    .limit(ROWS_PER_READ),
);

/** A spreadsheet that splits on semicolons or tabs starts a cell inside our quotes. */
const defuseInnerFormulas = (text: string) => text.replace(/[;\t\r\n](?=[\s"]*[=+\-@])/g, "$&'");

async function* ledgerLines({ db, time }: Context): AsyncGenerator<string> {
  // Without the byte-order mark, Excel garbles accented names.
  yield stringify([Object.values(COLUMNS)], { bom: true });
  for (let after: string | undefined = ''; after !== undefined; await nextTurn()) {
    const rows: Awaited<ReturnType<typeof selectEntries>> = await selectEntries(db.read, { after });
    yield stringify(
      rows.map((row) => ({ ...row, time: time.local(row.createdAt).replace('T', ' ') })),
      {
        columns: Object.keys(COLUMNS),
        escape_formulas: true,
        cast: { string: defuseInnerFormulas },
      },
    );
    after = rows[ROWS_PER_READ - 1]?.id;
  }
}

/** Read a little at a time as the caller takes it, so its size costs no memory and stalls nobody. */
export const exportLedger = (ctx: Context): Readable =>
  Readable.from(ledgerLines(ctx), { objectMode: false });
