// Finding a check, and who claimed it.
import type { DeskCheck } from '@loyalty/domain/api/desk';
import type { PageQuery } from '@loyalty/domain/api/fields';
import { canonicalCheckNumber } from '@loyalty/domain/check-number';
import type { Context } from '../../context';
import { pageNewestFirst } from '../../database/page';
import type { Sql } from '../../database/types';
import { checksWithClaimant } from '../claim-facts';
import { claimsOnCheck } from './cases';
import { asRead, loadCheck, presentChecks, presentClaims } from './views';

/** A file can bring old checks late, so these go by day rather than by id. The cursor holds both. */
async function pageWithNumber(sql: Sql, number: string, { cursor, limit }: PageQuery) {
  let query = checksWithClaimant(sql).where('number', '=', canonicalCheckNumber(number));
  if (cursor) {
    const [day = '', id = ''] = cursor.split('_');
    query = query.where((eb) => eb(eb.refTuple('businessDay', 'id'), '<', eb.tuple(day, id)));
  }
  const rows = await query
    .orderBy('businessDay', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? `${last.businessDay}_${last.id}` : null,
  };
}

export async function findChecks(
  ctx: Context,
  { number, ...page }: PageQuery & { number?: string },
) {
  const found = number
    ? await pageWithNumber(ctx.db.read, number, page)
    : await pageNewestFirst(checksWithClaimant(ctx.db.read), page, asRead);
  return { ...found, items: await presentChecks(ctx, found.items) };
}

export async function getCheck(ctx: Context, { checkId }: { checkId: string }) {
  const [check] = await presentChecks(ctx, [await loadCheck(ctx.db.read, checkId)]);
  const claims = await presentClaims(ctx, await claimsOnCheck(ctx.db.read, checkId));
  return { check: check as DeskCheck, claims };
}
