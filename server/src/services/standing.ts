// A member's 90-day spend, and the tier that it earns.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Day } from '@loyalty/domain/calendar';
import { spendWindowStart, tierForSpend, type Tier } from '@loyalty/domain/tiers';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { TierRuleRow } from '../database/tables/members';
import type { Sql, Tables } from '../database/types';
import { readState, writeState } from './state';

const MEMBERS_PER_COMMIT = 500;
const PROGRESS = 'nightlyTiers';
const DONE = 'done';

const selectRules = prepared((sql) =>
  sql.selectFrom('tierRules').selectAll().orderBy('minSpend90dCents'),
);

/** Lowest first. */
export const loadTierRules = (sql: Sql): Promise<TierRuleRow[]> => selectRules(sql, {});

export const currentWindowStart = ({ clock, time }: Context): Day =>
  spendWindowStart(time.businessDay(clock.now()));

/** A column of the member's credits, summed since a day, for use in a query on `members`. */
export const sumOfCredits = (
  eb: ExpressionBuilder<Tables, 'members'>,
  column: 'spendCents' | 'doubtfulCents',
  since: Day,
) =>
  eb
    .selectFrom('claims')
    .select(({ fn, lit }) => fn.coalesce(fn.sum<number>(column), lit(0)).as('sum'))
    .whereRef('claims.memberId', '=', 'members.id')
    .where('spendDay', '>=', since)
    .$asScalar()
    .$notNull();

export const saveStanding = prepared(
  (sql, { id, spend90dCents, tier }: { id: string; spend90dCents: number; tier: Tier }) =>
    sql.updateTable('members').set({ spend90dCents, tier }).where('id', '=', id),
);

/** After a credit's spend has shrunk. The tier stays: only the nightly job lowers one. */
export async function recountSpend(ctx: Context, tx: Sql, memberId: string): Promise<void> {
  await tx
    .updateTable('members')
    .set((eb) => ({ spend90dCents: sumOfCredits(eb, 'spendCents', currentWindowStart(ctx)) }))
    .where('id', '=', memberId)
    .execute();
}

const selectSpenders = prepared((sql, { after, since }: { after: string; since: Day }) =>
  sql
    .selectFrom('members')
    .select(['id', 'tier', 'spend90dCents'])
    .select((eb) => sumOfCredits(eb, 'spendCents', since).as('spendNow'))
    .where('id', '>', after)
    .where((eb) => eb.or([eb('spend90dCents', '>', 0), eb('tier', '<>', 'standard')]))
    .orderBy('id')
    .limit(MEMBERS_PER_COMMIT),
);

/** The last member done today: '' before the first, DONE after the last. */
async function progressOn(sql: Sql, today: Day): Promise<string> {
  const [day, after = ''] = (await readState(sql, PROGRESS))?.split(' ') ?? [];
  return day === today ? after : '';
}

async function recomputeNextMembers(tx: Sql, today: Day): Promise<void> {
  const after = await progressOn(tx, today);
  if (after === DONE) return;

  const rules = await loadTierRules(tx);
  const members = await selectSpenders(tx, { after, since: spendWindowStart(today) });
  for (const { id, tier, spend90dCents, spendNow } of members) {
    const earned = tierForSpend(rules, spendNow);
    if (earned !== tier || spendNow !== spend90dCents) {
      await saveStanding(tx, { id, tier: earned, spend90dCents: spendNow });
    }
  }
  await writeState(tx, PROGRESS, `${today} ${members[MEMBERS_PER_COMMIT - 1]?.id ?? DONE}`);
}

export const areTiersDue = async ({ db, clock, time }: Context): Promise<boolean> =>
  (await progressOn(db.read, time.businessDay(clock.now()))) !== DONE;

/**
 * The nightly job: once per business day, in short commits so that claims keep flowing. Its progress
 * is stored, so it catches up after downtime and several servers share it.
 */
export async function recomputeTiers(ctx: Context): Promise<void> {
  while (await areTiersDue(ctx)) {
    await ctx.db.write((tx) => recomputeNextMembers(tx, ctx.time.businessDay(ctx.clock.now())));
    await nextTurn();
  }
}
