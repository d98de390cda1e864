import { quote, RowFault } from '../faults';
import { layout } from '../layout';

const STATUSES = new Map<string, 'open' | 'closed'>([
  ['paid', 'closed'],
  ['refunded', 'closed'],
  ['partially refunded', 'closed'],
  ['open', 'open'],
  ['partially paid', 'open'],
]);

/** A row for each order. `Order Total` is without the tip. */
export const cloverOrders = layout({
  source: 'file:clover',
  name: 'Clover Orders',
  columns: {
    'Order ID': 'id',
    'Order Number': 'id',
    'Order Payment State': 'text',
    'Order Date': 'time',
    'Order Total': 'money',
    'Tax Amount': 'money',
    'Service Charge': 'money',
    Tip: 'money',
    'Refunds Total': 'money',
  },
  required: ['Order Date', 'Order ID', 'Order Total', 'Order Payment State'],
  read(row) {
    const id = row.identifier('Order ID');
    const state = row.word('Order Payment State').replace('_', ' ');
    const status = STATUSES.get(state);
    if (!status) {
      const shown = quote(row.text('Order Payment State'));
      throw new RowFault(`Order Payment State ${shown} is not that of a sale.`);
    }

    const at = row.time('Order Date');
    const totalCents = row.cents('Order Total');
    const extras =
      (row.optionalCents('Tax Amount') ?? 0) + (row.optionalCents('Service Charge') ?? 0);
    return {
      id,
      number: row.text('Order Number') ? row.identifier('Order Number') : id,
      status,
      openedAt: at,
      closedAt: status === 'closed' ? at : undefined,
      totalCents,
      subtotalCents: Math.max(0, totalCents - extras),
      tipCents: row.optionalCents('Tip'),
      refundedCents:
        state === 'refunded' ? totalCents : Math.abs(row.optionalCents('Refunds Total') ?? 0),
    };
  },
});
