import { Refusal } from '../../errors';

/** Turns down the whole file, before anything is stored. */
export const refuseFile = (message: string, code = 'unreadable_file') =>
  new Refusal(400, code, message);

/** Why one row is skipped. Not an Error, whose stack would be built for each of 100,000 rows. */
export class RowFault {
  constructor(readonly reason: string) {}
}

/** A cell's text, short and safe to print on a terminal or to store. */
export const quote = (cell: string): string =>
  `"${(cell.length > 40 ? `${cell.slice(0, 40)}…` : cell).replace(/\p{C}/gu, ' ')}"`;
