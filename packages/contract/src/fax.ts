import { z } from 'zod';

import { toE164 } from './fax-number';

/** `POST` here to send a fax, and `GET` `/faxes/{serverJobId}` for its status. */
export const FAXES_PATH = '/faxes';

/**
 * A repeated `POST` with the same key and installId gets the first job back and sends nothing.
 * `GET` `/faxes?installId=…` with the key gets that job's receipt, if there is such a job.
 */
export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** The cover sheet is extra to `pages`. */
export const FAX_LIMITS = {
  pages: 50,
  bytes: 20_000_000,
  coverNoteLength: 1000,
  senderNameLength: 80,
  senderNumberLength: 32,
} as const;

const NUMBER_RULE =
  'The fax number must start with + and its country code and have 7 to 15 digits.';

/** Text for the cover sheet. Blank is the same as absent. */
function coverText(
  name: string,
  limit: number,
): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return (
    z
      .string()
      // Forms send every line break as two characters, which must not count against the limit.
      .overwrite((text) => text.replace(/\r\n?/g, '\n'))
      .trim()
      .max(limit, `${name} can have at most ${limit} characters.`)
      .transform((text) => text || undefined)
      .optional()
  );
}

/** The text fields of the multipart `POST`. The PDF is its one file, under any name. */
export const faxRequestSchema = z.object({
  toNumber: z
    .string(NUMBER_RULE)
    .transform((typed) => toE164(typed))
    .pipe(z.string(NUMBER_RULE)),
  installId: z.guid('The installId must be a UUID.').toLowerCase(),
  coverNote: coverText('The cover note', FAX_LIMITS.coverNoteLength),
  senderName: coverText('The sender’s name', FAX_LIMITS.senderNameLength),
  /** Only printed, never dialled, so it stays as it was typed. */
  senderNumber: coverText('The sender’s number', FAX_LIMITS.senderNumberLength),
});
export type FaxRequest = z.infer<typeof faxRequestSchema>;

export const receiptQuerySchema = faxRequestSchema.pick({ installId: true });

export const idempotencyKeySchema = z
  .string()
  .regex(/^[ -~]{1,200}$/, `The ${IDEMPOTENCY_HEADER} must be 1 to 200 ASCII characters.`);

const serverStatusSchema = z.enum(['queued', 'sending', 'delivered', 'failed']);
export type ServerStatus = z.infer<typeof serverStatusSchema>;

/** The answer to `POST`. A repeated request may find its job already delivered or failed. */
export const faxReceiptSchema = z.object({
  serverJobId: z.string().min(1),
  status: serverStatusSchema,
});
export type FaxReceipt = z.infer<typeof faxReceiptSchema>;

/** The answer to `GET`. */
export const faxReportSchema = z.object({
  status: serverStatusSchema,
  errorMessage: z.string().nullable(),
});
export type FaxReport = z.infer<typeof faxReportSchema>;
