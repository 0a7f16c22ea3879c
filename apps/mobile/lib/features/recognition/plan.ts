import { z } from 'zod';

import type { Page } from '../documents/types';

/** A run that has begun and not ended, because it was cancelled, failed or killed. */
export const openRunSchema = z.object({
  /** The `stateOf` each of its pages, from before it began. */
  pages: z.array(z.string()),
  /** Whether it has found text, and so has been counted. */
  counted: z.boolean(),
});
export type OpenRun = z.infer<typeof openRunSchema>;

export interface Plan {
  kind: 'first' | 'rest' | 'again';
  pages: Page[];
  /** It finishes a run that has been counted, so it costs nothing. */
  counted: boolean;
}

/** A name that changes when the page is read or retaken, and with that the page leaves its run. */
export function stateOf({ textPath, originalPath }: Page): string {
  return textPath ?? originalPath;
}

export function hasSavedText(pages: Page[]): boolean {
  return pages.some(({ textPath }) => textPath !== null);
}

/** The pages that the next run would read, or null if none needs it. */
export function planRun(
  all: Page[],
  open: OpenRun | undefined,
  { again, premium }: { again: boolean; premium: boolean },
): Plan | null {
  const readable = all.filter(({ status }) => status !== 'failed');
  const begun = new Set(open?.pages);
  const left = readable.filter((page) => begun.has(stateOf(page)));
  if (open?.counted && left.length > 0 && !again && !premium) {
    return { kind: 'rest', pages: left, counted: true };
  }
  const pages = readable.filter((page) => again || !page.textPath || begun.has(stateOf(page)));
  if (pages.length === 0) return null;
  const later = again ? 'again' : 'rest';
  return { kind: hasSavedText(all) ? later : 'first', pages, counted: false };
}
