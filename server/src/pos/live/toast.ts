// Toast's orders webhook: a whole order, sent on every change to it.
import { checkSchema, type Check } from '@loyalty/domain/api/check';
import { z } from 'zod';
import { isSignature, noticeTime } from './notice';

/** Toast signs the body followed by the `timestamp` inside it. */
export function isFromToast(body: string, signature: unknown, secret: string): boolean {
  try {
    return isSignature(signature, secret, body + JSON.parse(body).timestamp);
  } catch {
    return false;
  }
}

const dollars = z
  .number()
  .nullish()
  .transform((amount) => Math.round((amount ?? 0) * 100));
const flag = z.boolean().nullish();
const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

const toastCheck = z.object({
  guid: z.string(),
  displayNumber: z.string().nullish(),
  paymentStatus: z.string(),
  voided: flag,
  deleted: flag,
  paidDate: noticeTime.nullish(),
  closedDate: noticeTime.nullish(),
  amount: dollars,
  taxAmount: dollars,
  appliedServiceCharges: listOf(z.object({ gratuity: flag, chargeAmount: dollars })),
  payments: listOf(
    z.object({
      paymentStatus: z.string().nullish(),
      tipAmount: dollars,
      refund: z.object({ refundAmount: dollars }).nullish(),
    }),
  ),
});

const toastOrder = z.object({
  openedDate: noticeTime.nullish(),
  voided: flag,
  deleted: flag,
  createdInTestMode: flag,
  excessFood: flag,
  checks: z.array(toastCheck).max(1000),
});

const UNPAID = /VOID|DENIED|CANCELLED|ERROR/;
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

function checksOf(order: z.output<typeof toastOrder>, updatedAt: string): Check[] {
  if (order.createdInTestMode || order.excessFood) return [];
  return order.checks.flatMap((check) => {
    if (!check.displayNumber) return [];
    const isVoid = order.voided || order.deleted || check.voided || check.deleted;
    // PAID is a card payment whose tip has yet to be entered.
    const isPaid = ['PAID', 'CLOSED'].includes(check.paymentStatus);
    const payments = check.payments.filter(
      ({ paymentStatus }) => !UNPAID.test(paymentStatus ?? ''),
    );
    const gratuities = check.appliedServiceCharges.filter(({ gratuity }) => gratuity);
    return {
      id: check.guid,
      number: check.displayNumber,
      status: isVoid ? 'voided' : isPaid ? 'closed' : 'open',
      openedAt: order.openedDate ?? updatedAt,
      closedAt: isPaid ? (check.paidDate ?? check.closedDate) : null,
      updatedAt,
      // Built from its parts, since Toast does not say whether `totalAmount` holds the tip.
      totalCents: Math.max(
        0,
        sum([check.amount, check.taxAmount, ...gratuities.map((charge) => charge.chargeAmount)]),
      ),
      subtotalCents: Math.max(0, check.amount),
      tipCents: sum(payments.map(({ tipAmount }) => tipAmount)),
      refundedCents: sum(payments.map(({ refund }) => refund?.refundAmount ?? 0)),
    };
  });
}

/** A notice, as the checks in it. One about anything but an order holds none. */
export const toastNotice = z
  .object({
    timestamp: noticeTime,
    details: z.object({ order: toastOrder.optional() }).nullish(),
  })
  .transform(({ timestamp, details }) => (details?.order ? checksOf(details.order, timestamp) : []))
  .pipe(z.array(checkSchema));
