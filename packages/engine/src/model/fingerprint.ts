import type { Bytes } from './bytes';

/** A fingerprint is this many cells each way. */
export const FINGERPRINT_CELLS = 64;

/** The value of a cell that is as bright as its surroundings. */
export const PLAIN_PAPER = 128;

/** Patches of cells are matched one by one, each free to slide a little, as outlines are inexact. */
const PATCH = 10;
const SLIDE = 2;

/** The mean squared departure from plain paper above which a patch holds print and not noise. */
const PRINTED = 16;

/** The correlation from which two patches show the same words. */
const SAME_WORDS = 0.7;

/** The share of its printed patches that a thumb or a glint may change on the same page. */
const MOST_CHANGED = 0.25;

function comparePatch(
  a: Bytes,
  b: Bytes,
  start: number,
  slide: number,
): 'blank' | 'same' | 'other' {
  let [aa, ab, bb] = [0, 0, 0];
  for (let row = 0; row < PATCH; row++) {
    for (let i = start + row * FINGERPRINT_CELLS, end = i + PATCH; i < end; i++) {
      const here = a[i] - PLAIN_PAPER;
      const there = b[i + slide] - PLAIN_PAPER;
      aa += here * here;
      ab += here * there;
      bb += there * there;
    }
  }
  if (Math.max(aa, bb) < PRINTED * PATCH ** 2) return 'blank';
  return ab > SAME_WORDS * Math.sqrt(aa * bb) ? 'same' : 'other';
}

const STEPS = [0, -1, 1, -SLIDE, SLIDE];
const SLIDES = STEPS.flatMap((down) => STEPS.map((across) => down * FINGERPRINT_CELLS + across));

export function isSamePage(a: Bytes, b: Bytes): boolean {
  let [printed, changed] = [0, 0];
  for (let top = SLIDE; top + PATCH < FINGERPRINT_CELLS; top += PATCH) {
    for (let left = SLIDE; left + PATCH < FINGERPRINT_CELLS; left += PATCH) {
      const start = top * FINGERPRINT_CELLS + left;
      if (comparePatch(a, b, start, 0) === 'blank') continue;
      printed++;
      if (!SLIDES.some((slide) => comparePatch(a, b, start, slide) === 'same')) changed++;
    }
  }
  return changed <= printed * MOST_CHANGED;
}
