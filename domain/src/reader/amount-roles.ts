// What an amount is, going by the words before it.
import { garbled, pattern, spelled, word } from './spelling';

export type Role =
  | 'suggestion'
  | 'subtotal'
  | 'part'
  | 'tax'
  | 'charge'
  | 'tip'
  | 'discount'
  | 'total'
  | 'due'
  | 'cash'
  | 'payment'
  | 'change'
  | 'order type'
  | 'other';

const endsWith = (source: string) => `${source}[^a-z]*(?:s|usd)?[^a-z]*$`;
const TOTAL = `(?:${spelled('total')}|${word('totl, ttl, tot, tl')}|${endsWith(garbled('total'))})`;
const besideTotal = (phrases: string) =>
  `${spelled(phrases)}s?\\W*${TOTAL}|${TOTAL}\\W*(?:of )?${spelled(phrases)}`;

/** The first match wins, so "Total tax" and "Total before tip" are settled before "Total". */
const ROLES: [Role, RegExp][] = [
  ['suggestion', pattern(spelled('suggest, example, guide, if you, per person, each, per guest'))],
  ['subtotal', pattern(spelled('before tax, pre tax, before disc, excl tax, taxable'))],
  [
    'total',
    pattern(`${TOTAL}.*${spelled('before tip, before grat, incl, with tax, w tax, after tax')}`),
  ],
  [
    'suggestion',
    pattern(
      `%.*${TOTAL}(?!.*${spelled('due')})`,
      `${spelled('total')}.*%`,
      '% ?[=(]',
      '^\\W*\\d\\d(?:\\.\\d+)? ?%\\W*S?$',
    ),
  ],
  [
    'subtotal',
    pattern(
      garbled('subtotal'),
      spelled('subtot, sub ttl, subtl, sbtl, net total, net sales'),
      word('sub, net, stl') + '\\W*$',
    ),
  ],
  ['tax', pattern(besideTotal('tax'), word('txtl, tx, gst, hst, pst, vat, iva'), spelled('tax'))],
  [
    'discount',
    pattern(spelled('discount, coupon, promo, saved, saving'), word('disc, comp, comps, off')),
  ],
  [
    'charge',
    pattern(
      spelled('gratuit, service, surcharge, svc, srv ch, serv ch, delivery ch, delivery fee'),
      word('grat, fee, fees'),
      `%.*${spelled('tip')}`,
      `${spelled('tip')}.*%`,
    ),
  ],
  [
    'tip',
    pattern(endsWith(word('tip, tips, tip amount, tip amt, add tip, additional tip, propina'))),
  ],
  [
    'part',
    pattern(
      besideTotal(
        'item, food, bar, beverage, bev, drink, liquor, beer, wine, seat, guest, qty, point, number',
      ),
    ),
  ],
  ['change', pattern(garbled('change'), word('chng, chg, cg, cambio'))],
  [
    'due',
    pattern(
      garbled('balance, amount due'),
      spelled('amt due, total due, please pay, to pay, pay this, amount owed'),
      word('due, bal'),
    ),
  ],
  ['cash', pattern(spelled('tender, received, efectivo'), `${word('cash, tend')}(?!.*${TOTAL})`)],
  ['payment', pattern(spelled('paid, payment'))],
  ['total', pattern(TOTAL)],
  [
    'payment',
    pattern(
      spelled(
        'visa, mastercard, amex, american express, discover, credit, debit, amount, purchase',
      ),
      word('card, mc, master, charge, charged, sale, amt, emv'),
    ),
  ],
  [
    'order type',
    pattern(
      `^\\W*${spelled('drive thru, dine in, eat in, take out, carry out, to go, for here')}\\W*$`,
    ),
  ],
];

export const roleOf = (label: string): Role =>
  ROLES.find(([, words]) => words.test(label))?.[0] ?? 'other';
