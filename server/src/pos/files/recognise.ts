// Which layout a file has, told by its columns.
import { CsvError, parse } from 'csv-parse/sync';
import { refuseFile } from './faults';
import type { Layout } from './layout';
import { cloverOrders } from './layouts/clover';
import { plain, plainWithIds } from './layouts/plain';
import { squareTransactions } from './layouts/square';
import { toastOrders, toastOrderTotals, toastPayments } from './layouts/toast';

/** Where one layout needs all the columns of another, it comes first. */
const LAYOUTS = [
  toastPayments,
  toastOrders,
  toastOrderTotals,
  squareTransactions,
  cloverOrders,
  plainWithIds,
  plain,
];

/** Exports that a manager may pick by mistake. */
const WRONG_EXPORTS: [columns: string[], advice: string][] = [
  [
    ['Check Id', 'Check #', 'Opened Date', 'Total'],
    'This is Toast’s Check Details, whose totals include tips. Export Payment Details instead.',
  ],
  [
    ['Order Id', 'Menu Item', 'Qty'],
    'This is Toast’s list of line items, not of checks. Export Payment Details instead.',
  ],
  [
    ['Item', 'Qty', 'Transaction ID'],
    'This is Square’s list of line items, not of checks. Export Transactions instead.',
  ],
];

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN = { bytes: 64 * 1024, rows: 50 };

export const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

export const headerKey = (header: string): string =>
  header.toLowerCase().replace(/[^\p{L}\d#]/gu, '');

export interface Header {
  layout: Layout;
  delimiter: string;
  row: number;
  keys: string[];
}

function firstRows(bytes: Buffer, delimiter: string): string[][] {
  const rows: string[][] = [];
  try {
    parse(bytes.subarray(0, HEADER_WITHIN.bytes), {
      ...CSV_OPTIONS,
      delimiter,
      to: HEADER_WITHIN.rows,
      on_record: (cells: string[]) => void rows.push(cells),
    });
  } catch (error) {
    // The sample may end inside a quoted cell.
    if (!(error instanceof CsvError)) throw error;
  }
  return rows;
}

const missingFrom = (keys: string[], columns: string[]) =>
  columns.filter((column) => !keys.includes(headerKey(column)));

function explainUnknown(bytes: Buffer, rows: string[][]): string {
  // The marks that begin a zip (.xlsx, .numbers, .ods) and an .xls.
  if (['504b0304', 'd0cf11e0'].includes(bytes.toString('hex', 0, 4))) {
    return 'This is a workbook or a zip file. Open it and save the sheet as CSV.';
  }
  if (rows.every((keys) => keys.join('') === '')) return 'The file is empty.';
  for (const [columns, advice] of WRONG_EXPORTS) {
    if (rows.some((keys) => missingFrom(keys, columns).length === 0)) return advice;
  }
  for (const { name, required } of LAYOUTS) {
    const missing = rows.map((keys) => missingFrom(keys, required)).find((m) => m.length === 1);
    if (missing) return `This looks like ${name}, but its "${missing[0]}" column is missing.`;
  }
  return (
    'No row names the columns of a known export. Use Toast Payment Details or Order Details, ' +
    'Square Transactions, Clover Orders, or a CSV file with the columns "check number", ' +
    '"closed at" and "total".'
  );
}

export function recognise(bytes: Buffer): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    firstRows(bytes, delimiter).map((cells, index) => ({
      delimiter,
      row: index + 1,
      keys: cells.map(headerKey),
    })),
  );
  for (const candidate of candidates) {
    const layout = LAYOUTS.find(({ required }) => !missingFrom(candidate.keys, required).length);
    if (layout) return { ...candidate, layout };
  }
  const rows = candidates.map(({ keys }) => keys);
  throw refuseFile(explainUnknown(bytes, rows));
}
