// Square's payment webhooks. Each payment has a receipt of its own, so each is a check for its own
// amount, and the cards that share an order earn no more than the order between them.
import { checkSchema, type Check } from '@loyalty/domain/api/check';
import { z } from 'zod';
import { isSignature, noticeTime } from './notice';

/** Square signs the address that it was told to call, followed by the body. */
export const isFromSquare = (body: string, signature: unknown, key: string, url: string) =>
  isSignature(signature, key, url + body);

export const receiptNumberOf = (paymentId: string): string => paymentId.slice(0, 4);

const money = z.object({ amount: z.int().default(0) });

const squarePayment = z.object({
  id: z.string(),
  status: z.string(),
  receipt_number: z.string().nullish(),
  created_at: noticeTime,
  updated_at: noticeTime.nullish(),
  amount_money: money,
  tip_money: money.nullish(),
  refunded_money: money.nullish(),
});

const STATUSES = new Map<string, Check['status']>([
  // A card stays APPROVED, for up to 36 hours, until its tip is entered.
  ['APPROVED', 'closed'],
  ['COMPLETED', 'closed'],
  ['CANCELED', 'voided'],
  ['FAILED', 'voided'],
]);

function checkOf(payment: z.output<typeof squarePayment>): Check {
  const status = STATUSES.get(payment.status) ?? 'open';
  const totalCents = payment.amount_money.amount;
  return {
    id: payment.id,
    number: payment.receipt_number || receiptNumberOf(payment.id),
    status,
    openedAt: payment.created_at,
    closedAt: status === 'closed' ? payment.created_at : null,
    updatedAt: payment.updated_at ?? payment.created_at,
    totalCents,
    tipCents: payment.tip_money?.amount,
    // A full refund returns the tip too.
    refundedCents: Math.min(totalCents, payment.refunded_money?.amount ?? 0),
  };
}

/** A notice, as the checks in it. One about anything but a payment holds none. */
export const squareNotice = z
  .object({
    data: z.object({ object: z.object({ payment: squarePayment.optional() }).nullish() }).nullish(),
  })
  .transform(({ data }) => (data?.object?.payment ? [checkOf(data.object.payment)] : []))
  .pipe(z.array(checkSchema));
