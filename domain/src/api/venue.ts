import { z } from 'zod';
import { instant, localTime, optionalText } from './fields';
import { route } from './route';

export const venueSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  now: instant,
  nowLocal: localTime,
  /** What the venue's receipts print before the check number, if a manager has said. */
  checkLabel: z.string().nullable(),
});
export type Venue = z.infer<typeof venueSchema>;

export const receiptSettingsSchema = z.object({ checkLabel: optionalText(30) });

export const venueRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: '200 once the database answers',
    response: z.object({ status: z.literal('ok') }),
  }),
  get: route({
    method: 'GET',
    path: '/venue',
    access: 'public',
    summary: "The venue's name, clock and receipt layout",
    response: venueSchema,
  }),
  setReceiptSettings: route({
    method: 'PUT',
    path: '/manage/receipt-settings',
    access: 'manager',
    summary: 'Name the label printed before the check number; empty to clear it',
    body: receiptSettingsSchema,
    response: venueSchema,
  }),
};
