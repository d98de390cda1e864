// A check as the sum of its payments, for a register that exports them a day at a time.
import type { VenueTime } from '../venue-time';
import type { CheckRecord, Payment } from './record';

type Heading = Pick<CheckRecord, 'id' | 'number'> & { openedAt?: number };

const isVoid = ({ voidedAt }: Payment) => voidedAt !== undefined;
const changedAt = ({ paidAt, voidedAt }: Payment) => voidedAt ?? paidAt;

/** If every payment was voided, the check is too, and shows the last one's amount. */
export function sumPayments({ id, number, openedAt }: Heading, payments: Payment[]): CheckRecord {
  const standing = payments.filter((payment) => !isVoid(payment));
  const counted = standing.length > 0 ? standing : payments.slice(-1);
  const sum = (part: 'cents' | 'tipCents' | 'refundedCents') =>
    counted.reduce((total, payment) => total + payment[part], 0);
  const closedAt = counted.reduce((at, { paidAt }) => Math.max(at, paidAt), 0);
  return {
    id,
    number,
    status: standing.length > 0 ? 'closed' : 'voided',
    openedAt: openedAt ?? closedAt,
    closedAt,
    updatedAt: payments.reduce((at, payment) => Math.max(at, changedAt(payment)), closedAt),
    totalCents: sum('cents'),
    tipCents: sum('tipCents'),
    refundedCents: sum('refundedCents'),
    // Without ids, a payment in another file cannot be told from one of these.
    payments: payments.every((payment) => payment.id) ? payments : undefined,
  };
}

/** A check's payments, from what earlier files showed and what this one does. Oldest first. */
export function mergePayments(time: VenueTime, kept: Payment[], shown: Payment[]): Payment[] {
  const lastOfDay = new Map<string, number>();
  for (const { paidAt } of shown) {
    const day = time.businessDay(paidAt);
    lastOfDay.set(day, Math.max(paidAt, lastOfDay.get(day) ?? 0));
  }
  // A file that shows a later payment of the same day would show this one, had it not been moved.
  const isGone = ({ paidAt }: Payment) => paidAt <= (lastOfDay.get(time.businessDay(paidAt)) ?? 0);

  const keptById = new Map(kept.map((payment) => [payment.id, payment]));
  const merged = new Map([...keptById].filter(([, payment]) => !isGone(payment)));
  for (const payment of shown) {
    // An old file undoes neither a void nor a refund.
    const before = keptById.get(payment.id);
    merged.set(payment.id, {
      ...payment,
      voidedAt: payment.voidedAt ?? before?.voidedAt,
      refundedCents: Math.max(payment.refundedCents, before?.refundedCents ?? 0),
    });
  }
  return [...merged.values()].sort((a, b) => a.paidAt - b.paidAt);
}
