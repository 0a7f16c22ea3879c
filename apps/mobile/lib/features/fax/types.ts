import { z } from 'zod';

import { idSchema } from '../documents/types';

export const faxJobSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  toNumber: z.string(),
  /** Without the cover sheet. */
  pages: z.int(),
  cover: z.boolean(),
  serverJobId: z.string().nullable(),
  status: z.enum(['queued', 'uploading', 'sending', 'delivered', 'failed']),
  errorMessage: z.string().nullable(),
  createdAt: z.iso.datetime(),
  /** When the status last changed. */
  updatedAt: z.iso.datetime(),
  installId: z.string(),
  /** The server sends one fax for each key, however often it is uploaded. */
  idempotencyKey: z.string(),
  /** An upload has started, and the server has not said that it came to nothing. */
  mayArrive: z.boolean(),
  /** Retry was pressed, and the server has yet to say how the earlier try ended. */
  retrying: z.boolean(),
  /** The frozen upload is still on this device. */
  hasParcel: z.boolean(),
  /** Calls in a row that got no answer. */
  misses: z.int(),
  /** The reason that the server gave when it asked the app to wait until `dueAt`. */
  hold: z.string().nullable(),
  /** The times of the next step and of giving up, in milliseconds. */
  dueAt: z.number(),
  expiresAt: z.number(),
});
export type FaxJob = z.infer<typeof faxJobSchema>;

export interface Miss {
  kind: 'missed';
  hold?: { ms: number; reason: string };
}

/** How a call to the server ended. Only one that was missed is worth making again. */
export type Answer<Body> =
  { kind: 'answered'; body: Body } | { kind: 'refused'; reason: string } | Miss;
