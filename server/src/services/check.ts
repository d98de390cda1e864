// Storing checks, from whichever source, so that each real check is one row. A batch costs the
// same few queries whatever its size, since on PostgreSQL each is a round trip.
import type { Check } from '@loyalty/domain/api/check';
import type { CheckSource } from '@loyalty/domain/check-sources';
import { keptCents } from '@loyalty/domain/verdict';
import type { Context } from '../context';
import { newId } from '../database/ids';
import { pickColumns, prepared } from '../database/prepared';
import type { CheckRow } from '../database/tables/claims';
import type { Sql } from '../database/types';
import { recordOf, type CheckRecord } from '../pos/record';
import { FACT_COLUMNS, factsOf, mergeFacts, type Facts } from './check-merge';
import { findTwins, type Arrival } from './check-twins';
import { followCheck } from './crediting';
import { settleWaitingClaims } from './settling';
import { writeState } from './state';

/** These tell us of every change, so what they last said is current. */
export const isLiveSource = (source: string) => ['webhook', 'toast', 'square'].includes(source);

/** In `state`: the time and the source of the latest arrival, with a space between. */
export const LAST_ARRIVAL = 'lastCheckArrival';

/** Ids are compared only within one source, but Square's notices and files use the same ones. */
export const idSpaceOf = (source: CheckSource) => (source === 'file:square' ? 'square' : source);

export type StoreCounts = Record<'added' | 'updated' | 'unchanged', number>;

const WRITTEN_COLUMNS = [...FACT_COLUMNS, 'source', 'receivedAt'] as const;

const updateCheck = prepared((sql, check: CheckRow) =>
  sql.updateTable('checks').set(pickColumns(check, WRITTEN_COLUMNS)).where('id', '=', check.id),
);

/** The checks that any source knows by these ids. */
export const loadByExternalIds = (sql: Sql, externalIds: string[]) =>
  sql
    .selectFrom('checkSources')
    .innerJoin('checks', 'checks.id', 'checkId')
    .selectAll('checks')
    .select(['externalId', 'checkSources.source as idSpace'])
    .where('externalId', 'in', externalIds)
    .execute();

const haveSameFacts = (a: Facts, b: Facts) =>
  FACT_COLUMNS.every((column) => a[column] === b[column]);

/** Applies the arrivals in order, in memory. The checks that they change are by external id. */
function applyArrivals(arrivals: Arrival[], stored: Map<string, CheckRow>, receivedAt: number) {
  const counts: StoreCounts = { added: 0, updated: 0, unchanged: 0 };
  const changed = new Map<string, CheckRow>();
  for (const { externalId, facts } of arrivals) {
    const before = changed.get(externalId) ?? stored.get(externalId);
    const after = before ? mergeFacts(before, facts) : facts;
    if (before && haveSameFacts(before, after)) {
      counts.unchanged += 1;
      continue;
    }
    counts[before ? 'updated' : 'added'] += 1;
    const row = before ? { ...before } : { id: newId(), exposedAt: null };
    changed.set(externalId, Object.assign(row, after, { receivedAt }));
  }
  return { counts, changed };
}

/** Runs once the whole batch is stored, so a claim is never judged on half of it. */
async function settleClaimsFor(ctx: Context, tx: Sql, checks: CheckRow[]) {
  const waiting = await tx
    .selectFrom('claims')
    .select(['checkNumber', 'visitDate'])
    .where('checkNumber', 'in', [...new Set(checks.map(({ number }) => number))])
    .where('waitsUntil', '>', ctx.clock.now())
    .execute();
  if (waiting.length === 0) return;

  const awaited = new Set(waiting.map((claim) => `${claim.checkNumber} ${claim.visitDate}`));
  for (const check of checks) {
    const visitDates = [null, check.businessDay, check.openedDay, check.closedDay];
    if (visitDates.some((day) => awaited.has(`${check.number} ${day}`))) {
      await settleWaitingClaims(ctx, tx, check);
    }
  }
}

async function storeArrivals(ctx: Context, tx: Sql, arrivals: Arrival[], source: CheckSource) {
  const idSpace = idSpaceOf(source);
  const links = await loadByExternalIds(
    tx,
    arrivals.map(({ externalId }) => externalId),
  );
  const known = new Map<string, CheckRow>(
    links.filter((link) => link.idSpace === idSpace).map((link) => [link.externalId, link]),
  );
  const strangers = arrivals.filter(({ externalId }) => !known.has(externalId));
  const twins = await findTwins(tx, strangers, idSpace, links);
  const stored = new Map([...known, ...twins]);

  const now = ctx.clock.now();
  const { counts, changed } = applyArrivals(arrivals, stored, now);

  const added = [...changed].filter(([externalId]) => !stored.has(externalId));
  if (added.length > 0) {
    const rows = added.map(([, check]) => check);
    await tx.insertInto('checks').values(rows).execute();
  }
  const newLinks = [...added, ...twins].map(([externalId, { id: checkId }]) => ({
    externalId,
    source: idSpace,
    checkId,
  }));
  if (newLinks.length > 0) await tx.insertInto('checkSources').values(newLinks).execute();

  for (const [externalId, check] of changed) {
    const before = stored.get(externalId);
    if (!before) continue;
    await updateCheck(tx, check);
    if (keptCents(check) !== keptCents(before) || check.status !== before.status) {
      await followCheck(ctx, tx, check);
    }
  }

  if (changed.size > 0) {
    await settleClaimsFor(ctx, tx, [...changed.values()]);
    await writeState(tx, LAST_ARRIVAL, `${now} ${source}`);
  }
  return counts;
}

/** Stores up to 1,000 checks in one commit and settles the claims that were waiting for them. */
export async function storeRecords(
  ctx: Context,
  records: readonly CheckRecord[],
  source: CheckSource,
): Promise<StoreCounts> {
  if (records.length === 0) return { added: 0, updated: 0, unchanged: 0 };
  const arrivals = records.map((record) => ({
    externalId: record.id,
    facts: factsOf(ctx.time, record, source),
  }));
  return ctx.db.write((tx) => storeArrivals(ctx, tx, arrivals, source));
}

export const storeChecks = (
  ctx: Context,
  { checks, source }: { checks: readonly Check[]; source: CheckSource },
) => storeRecords(ctx, checks.map(recordOf), source);
