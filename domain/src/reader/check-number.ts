// Ranks a receipt's identifiers as its check number.
import { canonicalCheckNumber } from '../check-number';
import { amountsIn } from './amounts';
import { blankOut, datesIn, hasTime, withoutTimes } from './date-formats';
import { COMMON_LABELS, DECOY_BEFORE, venueLabel, type NumberLabel } from './number-labels';
import { rank, type Candidate } from './ranking';
import { cellAt, type Row } from './rows';
import { asDigits, countDigits, DIGIT, pattern, spelled } from './spelling';
import type { Found } from './types';

const PHONE = /\(?\d{3}\)?[ .-]{0,2}\d{3}[ .-]\d{4}/g;
const NUMBER = new RegExp(
  `^${DIGIT}{1,20}(?:[.-]\\d{1,8})?(?![\\dA-Za-z])|^\\d{1,20}(?=[A-Z][A-Za-z]{2})`,
);

function mask(text: string): string {
  let rest = text.replace(PHONE, (p) => ' '.repeat(p.length));
  for (const { start, end } of datesIn(rest)) rest = blankOut(rest, start, end);
  rest = withoutTimes(rest);
  for (const { start, end } of amountsIn(rest)) rest = blankOut(rest, start, end);
  return rest;
}

function labelled(row: Row, text: string, label: NumberLabel): Candidate<string>[] {
  return [...text.matchAll(label.expression)].flatMap((match) => {
    const start = match.index + match[0].length;
    const rest = text.slice(start);
    const { line } = cellAt(row, start);
    const number = NUMBER.exec(rest)?.[0];
    if (number && countDigits(number))
      return [{ value: asDigits(number), line, score: label.score }];
    const code = /^[A-Za-z\d]{2,20}/.exec(rest)?.[0];
    return code && match[2] && countDigits(code)
      ? [{ value: code, line, score: label.letteredScore }]
      : [];
  });
}

const BEFORE_TABLE = pattern(`^ {0,2}${spelled('table')}`);

function unlabelled(row: Row, text: string, isNearTime: boolean): Candidate<string>[] {
  return [...text.matchAll(/(?<![\w/.-])[\dO]{2,8}(?![\d/%-])/g)].flatMap(
    ({ 0: number, index }) => {
      const before = text.slice(0, index);
      if (DECOY_BEFORE.test(before) || !countDigits(number)) return [];
      const cell = cellAt(row, index);
      const isAlone = cell.text.replace(/^# ?/, '') === number;
      const score = BEFORE_TABLE.test(text.slice(index + number.length))
        ? 8
        : (isAlone ? 3 : 0) + (/# ?$/.test(before) ? 2.5 : 0) + (isNearTime ? 1 : 0);
      return [{ value: asDigits(number), line: cell.line, score }];
    },
  );
}

export function findCheckNumbers(rows: readonly Row[], checkLabel: string): Found<string>[] {
  const labels = [...venueLabel(checkLabel), ...COMMON_LABELS];
  const candidates = rows.flatMap((row, index) => {
    const text = mask(row.text);
    const isNearTime = rows.slice(Math.max(0, index - 2), index + 2).some((r) => hasTime(r.text));
    return [...labels.flatMap((l) => labelled(row, text, l)), ...unlabelled(row, text, isNearTime)];
  });
  return rank(candidates, 0.4, canonicalCheckNumber);
}
