// Three digits after a comma make it a thousands separator. One or two make it the decimal mark,
// which is all that the keypad of a phone set to many regions offers.
const GROUPED = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;

/** Cents from dollars as a person types them; undefined where the text is not an amount. */
export function parseTypedCents(text: string): number | undefined {
  const amount = text.trim().replace(/^\$\s*/, '');
  const [, dollars = '', fraction = ''] = GROUPED.exec(amount) ?? PLAIN.exec(amount) ?? [];
  if (!dollars && !fraction) return undefined;
  const cents = Number(dollars.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : undefined;
}
