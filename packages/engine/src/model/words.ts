import { z } from 'zod';

import { boxSchema, rotationSchema } from './plane';

/** A word on a page. A page's words are kept in reading order. */
export const wordSchema = z.object({
  text: z.string(),
  /** In fractions of the corrected, unrotated page. */
  box: boxSchema,
  /** The turn of the unrotated page that sets this word upright. */
  turn: rotationSchema,
  /** What follows the word: nothing (Japanese, Chinese), a space, a line end or a paragraph end. */
  after: z.enum(['', ' ', '\n', '\n\n']),
});
export type Word = z.infer<typeof wordSchema>;

export function joinWords(words: Word[]): string {
  return words
    .map(({ text, after }) => text + after)
    .join('')
    .trim();
}
