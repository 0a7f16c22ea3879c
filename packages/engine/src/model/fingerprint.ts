import type { Bytes } from './bytes';

/** A fingerprint is this many cells each way. */
export const FINGERPRINT_CELLS = 64;

/** The value of a cell that is as bright as its surroundings. */
export const PLAIN_PAPER = 128;

/** Fingerprints are compared in square patches of this many cells, inside a blank margin. */
const PATCH = 10;
const MARGIN = 2;

/** The mean squared departure from plain paper above which a patch holds print and not noise. */
const PRINTED = 40;

/** The correlation from which two patches show the same words. */
const SAME_WORDS = 0.85;

/** The share of its printed patches that a thumb or a glint may change on the same page. */
const MOST_CHANGED = 0.25;

/** The two cells, as offsets, whose mean lies a whole or half number of cells away. */
type Slide = [number, number];

/** Outlines are inexact, so each patch may slide a little to find its match. Nearest first. */
const STEPS = [0, -0.5, 0.5, -1, 1, -1.5, 1.5];
const SLIDES = STEPS.flatMap((down) =>
  STEPS.map((across): Slide => [
    Math.floor(down) * FINGERPRINT_CELLS + Math.floor(across),
    Math.ceil(down) * FINGERPRINT_CELLS + Math.ceil(across),
  ]),
);

function comparePatch(
  a: Bytes,
  b: Bytes,
  start: number,
  [near, far]: Slide,
): { print: number; correlation: number } {
  let [aa, ab, bb] = [0, 0, 0];
  for (let row = 0; row < PATCH; row++) {
    for (let i = start + row * FINGERPRINT_CELLS, end = i + PATCH; i < end; i++) {
      const here = a[i] - PLAIN_PAPER;
      const there = (b[i + near] + b[i + far]) / 2 - PLAIN_PAPER;
      aa += here * here;
      ab += here * there;
      bb += there * there;
    }
  }
  return { print: Math.max(aa, bb) / PATCH ** 2, correlation: ab / Math.sqrt(aa * bb + 1) };
}

export function isSamePage(a: Bytes, b: Bytes): boolean {
  let [printed, changed] = [0, 0];
  for (let top = MARGIN; top + PATCH < FINGERPRINT_CELLS; top += PATCH) {
    for (let left = MARGIN; left + PATCH < FINGERPRINT_CELLS; left += PATCH) {
      const start = top * FINGERPRINT_CELLS + left;
      if (comparePatch(a, b, start, SLIDES[0]).print < PRINTED) continue;
      printed++;
      const matches = (slide: Slide): boolean =>
        comparePatch(a, b, start, slide).correlation > SAME_WORDS;
      if (!SLIDES.some(matches)) changed++;
    }
  }
  return changed <= printed * MOST_CHANGED;
}
