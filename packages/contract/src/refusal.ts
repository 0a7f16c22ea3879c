import { z } from 'zod';

/** The body of every 4xx and 5xx answer. */
export const refusalSchema = z.object({
  /** One of `RefusalCode`. Read as any string, so that an older app understands a newer server. */
  code: z.string(),
  /** A sentence that the app can show as it is. */
  errorMessage: z.string(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

export const REFUSAL_STATUS = {
  'invalid-request': 400,
  'not-found': 404,
  'too-large': 413,
  'not-multipart': 415,
  'not-a-pdf': 422,
  'encrypted-pdf': 422,
  'too-complex': 422,
  'too-many-pages': 422,
  'not-allowed': 422,
  'key-reused': 422,
  'rate-limited': 429,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;
