// Recognising a check that we have already been told of, without the help of an id.
import { addDays } from '@loyalty/domain/calendar';
import { isFileSource } from '@loyalty/domain/check-sources';
import type { CheckRow } from '../database/tables/claims';
import type { Sql } from '../database/types';
import type { CheckRecord } from '../pos/record';
import type { VenueTime } from '../venue-time';
import { FILE_PRECISION_MS, isUntimed, type Facts } from './check-merge';

export interface Arrival {
  record: CheckRecord;
  externalId: string;
  facts: Facts;
  /** As JSON. */
  payments: string | null;
}

type Likeness = (stored: CheckRow, facts: Facts, hasSameId: boolean) => boolean;

const closedTogether = (a: Facts, b: Facts) =>
  a.closedAt !== null &&
  b.closedAt !== null &&
  Math.abs(a.closedAt - b.closedAt) <= FILE_PRECISION_MS;

/** A register's own records of one closed check agree on its closing; a file's may not. */
const areTwoSales = (a: Facts, b: Facts) =>
  [a, b].every(({ status, source }) => status === 'closed' && !isFileSource(source)) &&
  !closedTogether(a, b);

/** Surest first, so that a vague match never takes a check that another record fits exactly. */
const likenesses = (time: VenueTime): Likeness[] => [
  (_stored, _facts, hasSameId) => hasSameId,
  // Some sources give no opening time, so a tab that ran past 4 am is known by its closing.
  (stored, facts) => stored.totalCents === facts.totalCents && closedTogether(stored, facts),
  (stored, facts) =>
    stored.businessDay === facts.businessDay && stored.totalCents === facts.totalCents,
  // A file with dates but no times puts the small hours on the next day.
  (stored, facts) =>
    stored.closedDay === facts.closedDay &&
    stored.totalCents === facts.totalCents &&
    (isUntimed(time, stored) || isUntimed(time, facts)),
  (stored, facts) => stored.businessDay === facts.businessDay && !areTwoSales(stored, facts),
];

async function loadCandidates(tx: Sql, arrivals: Arrival[], idSpace?: string) {
  const days = [...new Set(arrivals.map(({ facts }) => facts.businessDay))].sort();
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return [];
  return tx
    .selectFrom('checks')
    .selectAll()
    .where('number', 'in', [...new Set(arrivals.map(({ facts }) => facts.number))])
    .where((eb) => eb.between('businessDay', addDays(first, -1), addDays(last, 1)))
    .$if(idSpace !== undefined, (query) =>
      query.where(
        (eb) =>
          // Not `not exists`, which PostgreSQL may answer by reading the whole table.
          eb
            .selectFrom('checkSources')
            .select('checkId')
            .whereRef('checkId', '=', 'checks.id')
            .where('checkSources.source', '=', idSpace ?? ''),
        'is',
        null,
      ),
    )
    .execute();
}

/**
 * The stored twin of each arrival that has one, by external id. A check that this source already
 * knows under another id is never a twin. `links` are other sources' uses of the same ids.
 */
export async function findTwins(
  time: VenueTime,
  tx: Sql,
  arrivals: Arrival[],
  idSpace: string | undefined,
  links: { externalId: string; id: string }[],
): Promise<Map<string, CheckRow>> {
  const twins = new Map<string, CheckRow>();
  const candidates = new Set(await loadCandidates(tx, arrivals, idSpace));
  if (candidates.size === 0) return twins;

  const byNumberAndDay = new Map<string, CheckRow[]>();
  for (const check of candidates) {
    const key = `${check.number} ${check.businessDay}`;
    byNumberAndDay.set(key, [...(byNumberAndDay.get(key) ?? []), check]);
  }
  const nearby = ({ number, businessDay }: Facts) =>
    [0, -1, 1].flatMap((by) => byNumberAndDay.get(`${number} ${addDays(businessDay, by)}`) ?? []);
  const searches = arrivals.map((arrival) => ({ ...arrival, near: nearby(arrival.facts) }));
  const linked = new Set(links.map(({ id, externalId }) => `${id} ${externalId}`));

  for (const isLike of likenesses(time)) {
    for (const { externalId, facts, near } of searches) {
      if (twins.has(externalId)) continue;
      const twin = near.find(
        (check) =>
          candidates.has(check) && isLike(check, facts, linked.has(`${check.id} ${externalId}`)),
      );
      if (!twin) continue;
      twins.set(externalId, twin);
      candidates.delete(twin);
    }
  }
  return twins;
}
