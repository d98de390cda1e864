// Picks the day of the visit from the dates on a receipt.
import type { Day } from '../../calendar';
import { datesIn, hasTime } from './formats';
import { rank } from '../ranking';
import { cellAt, type Row } from '../layout/rows';
import { pattern, spelled, word } from '../spelling';
import type { Found } from '../types';

const ANOTHER_OCCASION = pattern(
  spelled(
    'expir, valid, until, sweepstake, offer, redeem, join us, good thru, good through, use by',
  ),
  word('exp, ends, since, before'),
);

export function findDate(rows: readonly Row[]): Found<Day> | null {
  const candidates = rows.flatMap((row, index) =>
    datesIn(row.text)
      .filter(({ start }) => !ANOTHER_OCCASION.test(row.text.slice(0, start)))
      .map(({ day, start }) => {
        const isTimed = rows.slice(Math.max(0, index - 1), index + 2).some((r) => hasTime(r.text));
        return { value: day, line: cellAt(row, start).line, score: isTimed ? 2 : 1 };
      }),
  );
  return rank(candidates, 0.5)[0] ?? null;
}
