// Storing checks, from whichever source, so that each real check is one row.
import type { Check } from '@loyalty/domain/api/check';
import { addDays, businessDayOf, dayOf, MINUTE_MS, type Day } from '@loyalty/domain/calendar';
import { canonicalCheckNumber } from '@loyalty/domain/check-number';
import { keptCents } from '@loyalty/domain/verdict';
import type { Context } from '../context';
import { newId } from '../database/ids';
import { pickColumns, prepared } from '../database/prepared';
import type { CheckRow, ClaimTables } from '../database/tables/claims';
import type { Sql } from '../database/types';
import { followRefund } from './crediting';
import { settleWaitingClaims } from './settling';
import { writeState } from './state';

/** Ids are compared only within one source. Each file layout is a source of its own. */
export type CheckSource = 'webhook' | 'toast' | 'square' | 'lookup' | `file:${string}`;

/** These tell us of every change, so what they last said is current. */
export const isLiveSource = (source: string) => ['webhook', 'toast', 'square'].includes(source);

/** In `state`: the time and the source of the latest arrival, with a space between. */
export const LAST_ARRIVAL = 'lastCheckArrival';

const FACT_COLUMNS = [
  ...(['number', 'status', 'businessDay', 'openedDay', 'closedDay', 'spendDay'] as const),
  ...(['openedAt', 'closedAt', 'updatedAt'] as const),
  ...(['totalCents', 'subtotalCents', 'tipCents', 'refundedCents'] as const),
];
type Facts = Pick<CheckRow, (typeof FACT_COLUMNS)[number]>;
const WRITTEN_COLUMNS = [...FACT_COLUMNS, 'source', 'receivedAt'] as const;

function factsOf({ time }: Context, check: Check): Facts {
  const [openedAt, updatedAt] = [Date.parse(check.openedAt), Date.parse(check.updatedAt)];
  const assumedClose = check.status === 'closed' ? updatedAt : null;
  const closedAt = check.closedAt ? Date.parse(check.closedAt) : assumedClose;
  const opened = time.local(openedAt);
  const closed = closedAt === null ? null : time.local(closedAt);
  return {
    number: canonicalCheckNumber(check.number),
    status: check.status,
    businessDay: businessDayOf(opened),
    openedDay: dayOf(opened),
    closedDay: closed && dayOf(closed),
    spendDay: businessDayOf(closed ?? opened),
    openedAt,
    closedAt,
    updatedAt,
    totalCents: check.totalCents,
    subtotalCents: check.subtotalCents ?? null,
    tipCents: check.tipCents ?? null,
    refundedCents: check.refundedCents ?? 0,
  };
}

const selectByExternalId = prepared((sql, { externalId }: { externalId: string }) =>
  sql
    .selectFrom('checkSources')
    .innerJoin('checks', 'checks.id', 'checkId')
    .selectAll('checks')
    .select('checkSources.source as knownTo')
    .where('externalId', '=', externalId),
);

const selectUnknownToSource = prepared(
  (sql, args: { number: string; source: string; from: Day; to: Day }) =>
    sql
      .selectFrom('checks')
      .selectAll()
      .where('number', '=', args.number)
      .where((eb) => eb.between('businessDay', args.from, args.to))
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('checkSources')
              .select('checkId')
              .whereRef('checkId', '=', 'checks.id')
              .where('checkSources.source', '=', args.source),
          ),
        ),
      ),
);

/** Some sources give no opening time, so a tab that ran past 4 am is known by its closing. */
const closedTogether = (a: Facts, b: Facts) =>
  a.totalCents === b.totalCents &&
  a.closedAt !== null &&
  b.closedAt !== null &&
  Math.abs(a.closedAt - b.closedAt) <= 2 * MINUTE_MS;

/** The same check, as another source told it. */
async function findTwin(tx: Sql, facts: Facts, source: CheckSource, sameId: CheckRow[]) {
  const { number, businessDay, spendDay } = facts;
  const nearby = await selectUnknownToSource(tx, {
    number,
    source,
    from: addDays(businessDay, -1),
    to: spendDay > businessDay ? spendDay : businessDay,
  });
  const sameDay = nearby.filter((check) => check.businessDay === businessDay);
  return (
    nearby.find((check) => sameId.some(({ id }) => id === check.id)) ??
    nearby.find((check) => closedTogether(check, facts)) ??
    sameDay.find((check) => check.totalCents === facts.totalCents) ??
    sameDay[0]
  );
}

const PROGRESS = ['open', 'closed', 'voided'];

/** The stored facts after a record that is not older than they are. */
function merge(stored: CheckRow, incoming: Facts): Facts {
  const opening = stored.openedAt < incoming.openedAt ? stored : incoming;
  const isSameTotal = stored.totalCents === incoming.totalCents;
  const merged = {
    ...incoming,
    ...pickColumns(opening, ['openedAt', 'openedDay', 'businessDay']),
    subtotalCents: incoming.subtotalCents ?? (isSameTotal ? stored.subtotalCents : null),
    tipCents: incoming.tipCents ?? stored.tipCents,
    // A refund is never undone, and not every source knows of one.
    refundedCents: Math.max(stored.refundedCents, incoming.refundedCents),
  };
  // Records with one timestamp may arrive in any order.
  const isStepBack =
    incoming.updatedAt === stored.updatedAt &&
    PROGRESS.indexOf(incoming.status) < PROGRESS.indexOf(stored.status);
  return isStepBack ? stored : merged;
}

const insertCheck = prepared((sql, check: CheckRow) =>
  sql.insertInto('checks').values(pickColumns(check, ['id', ...WRITTEN_COLUMNS])),
);
const updateCheck = prepared((sql, check: CheckRow) =>
  sql.updateTable('checks').set(pickColumns(check, WRITTEN_COLUMNS)).where('id', '=', check.id),
);
const insertSource = prepared((sql, link: ClaimTables['checkSources']) =>
  sql.insertInto('checkSources').values(pickColumns(link, ['externalId', 'source', 'checkId'])),
);

export type StoreCounts = Record<'added' | 'updated' | 'unchanged', number>;

async function storeCheck(
  ctx: Context,
  tx: Sql,
  record: Check,
  source: CheckSource,
): Promise<keyof StoreCounts> {
  const facts = factsOf(ctx, record);
  const arrival = { source, receivedAt: ctx.clock.now() };
  const externalId = record.id;
  const sameId = await selectByExternalId(tx, { externalId });
  const known = sameId.find(({ knownTo }) => knownTo === source);
  const stored = known ?? (await findTwin(tx, facts, source, sameId));

  if (!stored) {
    const check = { ...facts, ...arrival, id: newId(), exposedAt: null };
    await insertCheck(tx, check);
    await insertSource(tx, { externalId, source, checkId: check.id });
    await settleWaitingClaims(ctx, tx, check);
    return 'added';
  }

  if (!known) await insertSource(tx, { externalId, source, checkId: stored.id });
  if (facts.updatedAt < stored.updatedAt) return 'unchanged';
  const check = { ...stored, ...merge(stored, facts), ...arrival };
  if (FACT_COLUMNS.every((column) => check[column] === stored[column])) return 'unchanged';

  await updateCheck(tx, check);
  if (keptCents(check) < keptCents(stored)) await followRefund(ctx, tx, check);
  await settleWaitingClaims(ctx, tx, check);
  return 'updated';
}

/** Stores checks in one commit and settles the claims that were waiting for them. */
export function storeChecks(
  ctx: Context,
  { checks, source }: { checks: readonly Check[]; source: CheckSource },
): Promise<StoreCounts> {
  return ctx.db.write(async (tx) => {
    const counts = { added: 0, updated: 0, unchanged: 0 };
    for (const check of checks) counts[await storeCheck(ctx, tx, check, source)] += 1;
    if (counts.added + counts.updated > 0) {
      await writeState(tx, LAST_ARRIVAL, `${ctx.clock.now()} ${source}`);
    }
    return counts;
  });
}
