import type { Bytes } from './bytes';

/** A fingerprint is this many cells each way. */
export const FINGERPRINT_CELLS = 64;

/** The value of a cell that is as bright as its surroundings. */
export const PLAIN_PAPER = 128;

/** Fingerprints are compared in square patches of this many cells, inside a margin. */
const PATCH = 9;
const MARGIN = 5;

/** A patch holds print, not noise, above this mean square and this share of the page's mean. */
const PRINTED = 40;
const PRINTED_SHARE = 0.05;

/** The correlation from which two patches show the same words. */
const SAME_WORDS = 0.85;

/** The share of its printed patches that a thumb or a glint may change on the same page. */
const MOST_CHANGED = 0.2;

/** The offsets of the cells in a square grid. */
function grid(first: number, step: number, count: number): number[] {
  const stops = Array.from({ length: count }, (_, i) => first + i * step);
  return stops.flatMap((down) => stops.map((across) => down * FINGERPRINT_CELLS + across));
}

const PATCHES = grid(MARGIN, PATCH, (FINGERPRINT_CELLS - 2 * MARGIN) / PATCH);
const ALL_CELLS = grid(0, 1, PATCH);
const SOME_CELLS = grid(0, 2, Math.ceil(PATCH / 2));
/** Print shifts within an outline that is inexact or cut by the frame, so each patch may slide. */
const SLIDES = grid(1 - MARGIN, 1, 2 * MARGIN - 1);
const NUDGES = grid(-1, 1, 3);

function printIn(cells: Bytes, patch: number): number {
  return ALL_CELLS.reduce((sum, i) => sum + (cells[patch + i] - PLAIN_PAPER) ** 2, 0) / PATCH ** 2;
}

function showsSameWords(a: Bytes, b: Bytes, patch: number): boolean {
  /** `b` is read `slide` away, and from there half-way to `nudge`. */
  function correlation(cells: number[], slide: number, nudge = 0): number {
    let [aa, ab, bb] = [1, 0, 1];
    for (const cell of cells) {
      const i = patch + cell;
      const here = a[i] - PLAIN_PAPER;
      const there = (b[i + slide] + b[i + slide + nudge]) / 2 - PLAIN_PAPER;
      aa += here * here;
      ab += here * there;
      bb += there * there;
    }
    return ab / Math.sqrt(aa * bb);
  }
  const matchesNear = (slide: number): boolean =>
    NUDGES.some((nudge) => correlation(ALL_CELLS, slide, nudge) > SAME_WORDS);

  if (matchesNear(0)) return true;
  const rough = SLIDES.map((slide) => correlation(SOME_CELLS, slide));
  return matchesNear(SLIDES[rough.indexOf(Math.max(...rough))]);
}

export function isSamePage(a: Bytes, b: Bytes): boolean {
  const print = PATCHES.map((patch) => Math.max(printIn(a, patch), printIn(b, patch)));
  const mean = print.reduce((sum, amount) => sum + amount) / print.length;
  const printed = PATCHES.filter((_, i) => print[i] > Math.max(PRINTED, PRINTED_SHARE * mean));
  const changed = printed.filter((patch) => !showsSameWords(a, b, patch));
  return changed.length <= printed.length * MOST_CHANGED;
}
