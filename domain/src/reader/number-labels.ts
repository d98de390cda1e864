// The words that registers print before a check number, and before numbers that are not one.
import { garbled, pattern, spelled } from './spelling';

export interface NumberLabel {
  /** Matches the label and whatever stands between it and its number. */
  expression: RegExp;
  score: number;
  /** The score when what follows holds letters, which after "Order" is mostly a table's name. */
  letteredScore: number;
}

const MARK = `(?:${spelled('number, num, nbr, no, id')}(?![a-z]{2})|[ #:;.=*>°-]){0,8}`;

const label = (source: string, score: number, letteredScore: number): NumberLabel => ({
  expression: new RegExp(`(${source})(${MARK})`, 'gi'),
  score,
  letteredScore,
});

const startsWord = (source: string) => `(?<![a-z])${source}`;

export const COMMON_LABELS = [
  label(`${spelled('check, chk, cheque')}|${startsWord(spelled('chck, chek, cuenta'))}`, 10, 7),
  label(
    startsWord(`(?:${garbled('check')}|c[hn]k|[g(]hk|ch[a-z](?= ?#?\\d{3})|ck(?= ?#))`),
    8.5,
    3,
  ),
  label(
    `${spelled('order, orden')}|${startsWord(`(?:${garbled('order')}|${spelled('ord')})`)}`,
    9,
    4,
  ),
  label(`${garbled('ticket')}|${startsWord(spelled('tkt, tckt'))}`, 8, 3),
  label(startsWord(spelled('bill')), 7.5, 4),
  label(`${garbled('receipt, invoice')}|${startsWord(spelled('rcpt, inv, folio'))}`, 7, 6.5),
  label(`${garbled('transaction')}|${startsWord(spelled('trans, tran, trn, trx, txn'))}`, 7, 4),
  label(
    startsWord(
      `${spelled('dine in, to go, take out, carry out, drive thru, pick up, delivery, sale')}(?= {0,2}#)`,
    ),
    6,
    2,
  ),
  label(startsWord(spelled('tab, sequence, seq')), 3, 1),
];

export const venueLabel = (printed: string): NumberLabel[] =>
  /[\p{L}\d]/u.test(printed)
    ? [label(startsWord(spelled(printed.replace(/,/g, ' '))), 20, 20)]
    : [];

const DECOYS =
  'table, tbl, tab, guest, guests, gst, cust, customer, cover, covers, party, person, seat, store, ' +
  'restaurant, unit, suite, ste, location, shop, station, terminal, term, register, reg, drawer, lane, ' +
  'server, svr, svrck, waiter, cashier, host, employee, emp, clerk, reprint, copy, phone, tel, ph, fax, ' +
  'auth, authorization, approval, appr, code, batch, merchant, mid, tid, aid, card, acct, account, visa, ' +
  'mastercard, amex, discover, member, item, items, count, qty, tax, room, stall, tray, box, pin, ref, reference, trace';

/** Matches text that ends by announcing some other number. */
export const DECOY_BEFORE = pattern(
  `(?:${startsWord(spelled(DECOYS))}|${garbled('table, guests, server, station')})${MARK}$`,
);
