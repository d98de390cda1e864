// Month names as registers print them and engines misread them.
import { MONTH_NAMES } from '../../calendar';
import { pattern, spelled } from '../spelling';

const MONTHS = MONTH_NAMES.map((name) => {
  const [a = '', b = '', c = ''] = [...name].map(spelled);
  const source = `${a}${b}${c}(?:${spelled(`${name.slice(3)}, t`)})?`;
  return {
    source,
    exact: pattern(`^${source}$`),
    oneLetterOff: pattern(`^.${b}${c}$`, `^${a}.${c}$`, `^${a}${b}.$`),
  };
});

export const MONTH_NAME = MONTHS.map(({ source }) => source).join('|');

/** 1 to 12, or 0 if unknown. One wrong letter is forgiven where only one month fits: Uan, not Jxn. */
export function monthNamed(name: string): number {
  const exact = MONTHS.findIndex((month) => month.exact.test(name));
  if (exact >= 0) return exact + 1;
  const [only, rival] = MONTHS.filter((month) => month.oneLetterOff.test(name));
  return only && !rival ? MONTHS.indexOf(only) + 1 : 0;
}
