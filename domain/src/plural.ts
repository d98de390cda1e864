import { formatCount } from './money';

/** "1 point", "2,340 points". */
export const countOf = (count: number, thing: string, things = `${thing}s`): string =>
  `${formatCount(count)} ${count === 1 ? thing : things}`;
