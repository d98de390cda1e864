/** Each captures the dollars and the cents. Three digits after a comma are thousands. */
const WAYS_TO_TYPE = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 48  48.2  48,20  .5
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,048.20
  /^(\d{1,3}(?:\.\d{3})+),(\d{0,2})$/, // 1.048,20
];

/** Dollars as people type them, in whole cents; undefined when it is not an amount. */
export function parseTypedAmount(typed: string): number | undefined {
  const amount = typed.normalize('NFKC').trim().replace(/^\$\s*|\s*\$$/g, '');
  if (!/\d/.test(amount)) return undefined;
  const match = WAYS_TO_TYPE.map((way) => way.exec(amount)).find(Boolean);
  if (!match) return undefined;
  const [, dollars = '', cents = ''] = match;
  return Number(dollars.replace(/\D/g, '') + cents.padEnd(2, '0'));
}

/** 104820 → "1048.20": an amount as it stands in a field. */
export const typedAmountOf = (cents: number): string => (cents / 100).toFixed(2);
