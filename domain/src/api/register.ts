import { z } from 'zod';
import { checkRoutes } from './check';
import { id, instant, localTime, text } from './fields';
import { route } from './route';

export const MAX_EXPORT_BYTES = 64 * 1024 * 1024;
export const MAX_EXPORT_ROWS = 250_000;
export const EXPORT_TOO_LARGE =
  'The file is over the limit of 64 MB or 250,000 rows. Export fewer days at a time.';

/** How long the venue can be open without a check before a manager is warned. */
export const QUIET_AFTER_MINUTES = 60;

export const registerStatusSchema = z.object({
  /** Quiet: nothing has arrived for an hour, and the venue has been open all that time. */
  state: z.enum(['never', 'quiet', 'ok']),
  lastArrival: z.object({ source: z.string(), at: instant, atLocal: localTime }).nullable(),
  /** The live sources that the server's settings turn on. */
  connections: z.array(z.enum(['toast', 'square', 'webhook', 'lookup'])),
});
export type RegisterStatus = z.infer<typeof registerStatusSchema>;

export const dateOrderSchema = z.enum(['month-first', 'day-first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;
/** The code of the refusal that a `dateOrder` answers. */
export const AMBIGUOUS_DATES = 'ambiguous_dates';

const skipSchema = z.object({ row: z.int(), reason: z.string() });
export type Skip = z.infer<typeof skipSchema>;

export const importReportSchema = z.object({
  source: z.string(),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** The file's checks, by status. */
  closed: z.int(),
  open: z.int(),
  voided: z.int(),
  /** Of the closed checks, without tips and before refunds. */
  totalCents: z.int(),
  refundedCents: z.int(),
  /** Business days. */
  days: z.object({ first: z.string(), last: z.string() }).nullable(),
  skipped: z.int(),
  /** The API lists the first 1,000. */
  skips: z.array(skipSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const checkImportSchema = z.object({
  id,
  fileName: z.string(),
  /** Null when the command ran it. */
  managerName: z.string().nullable(),
  status: z.enum(['running', 'done', 'interrupted']),
  startedAt: instant,
  startedAtLocal: localTime,
  /** How many of the file's `total` checks are saved. */
  saved: z.int(),
  total: z.int(),
  report: importReportSchema.nullable(),
});
export type CheckImport = z.infer<typeof checkImportSchema>;

export const registerRoutes = {
  status: route({
    method: 'GET',
    path: '/manage/register',
    access: 'manager',
    summary: 'When a check last arrived and by which way',
    response: registerStatusSchema,
  }),
  startImport: route({
    method: 'POST',
    path: '/manage/register/imports',
    access: 'manager',
    summary: "Import a register's export: the body is the file. A long one answers while running",
    query: z.object({
      fileName: text(255, 'Name the file.').default('Upload'),
      dateOrder: dateOrderSchema.optional(),
    }),
    response: checkImportSchema,
  }),
  latestImport: route({
    method: 'GET',
    path: '/manage/register/imports/latest',
    access: 'manager',
    summary: 'The progress or the report of the latest import',
    response: z.object({ latest: checkImportSchema.nullable() }),
  }),
  toastNotice: route({
    method: 'POST',
    path: '/pos/toast',
    access: 'signed',
    summary: "Toast's orders webhook, signed in Toast-Signature",
    response: checkRoutes.receive.response,
  }),
  squareNotice: route({
    method: 'POST',
    path: '/pos/square',
    access: 'signed',
    summary: "Square's payment webhooks, signed in x-square-hmacsha256-signature",
    response: checkRoutes.receive.response,
  }),
};
