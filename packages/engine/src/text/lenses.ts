import { clamp, FULL_FRAME, scaleQuad } from '../geometry/quad';
import { quantile } from '../image/grid';
import { createGrey, type GreyRaster, inRows } from '../image/raster';
import { warpGrey } from '../image/warp';
import { joinRuns } from './spacing';
import { bestOf } from './statistics';
import type { Strip } from './strips';
import type { LineReader, Reading } from './tesseract';

/** A way to show a strip to the reader, whose mistakes differ from one to the next. */
export interface Lens {
  /** From the stretch that the strip asks for to the one that it gets. */
  stretch: (asked: number) => number;
  /** White above and below, in heights of the strip. */
  margin: number;
  /** Above 1 thickens strokes. */
  gamma: number;
}

type Span = Pick<Reading, 'left' | 'right'>;

// In heights of the strip. Tesseract sees quotation marks in a blank start, and misses a last stop
// that nothing follows.
const MARGIN_BEFORE = 0.05;
const MARGIN_AFTER = 0.15;

/** The runs of columns with no ink in them, the side margins included. */
function gapsIn({ width, data }: GreyRaster): Span[] {
  const darkest = new Uint8Array(width).fill(255);
  for (let row = 0; row < data.length; row += width) {
    for (let x = 0; x < width; x++) darkest[x] = Math.min(darkest[x], data[row + x]);
  }
  const blank = 255 - (255 - quantile(darkest, 0.1)) / 3;
  const gaps: Span[] = [{ left: -Infinity, right: 0 }];
  darkest.forEach((level, x) => {
    const gap = gaps.at(-1);
    if (level < blank) return;
    if (gap?.right === x) gap.right++;
    else gaps.push({ left: x, right: x + 1 });
  });
  return gaps;
}

/** Tesseract knows roughly where each word starts, but often lets it run to the end of the line. */
function fitToInk(words: Reading[], line: GreyRaster): Reading[] {
  const gaps = gapsIn(line);
  const gapAt = (x: number): Span =>
    bestOf(gaps, ({ left, right }) => {
      const distance = Math.max(0, left - x, x - right);
      return line.height / 4 + 2 * Math.min(right - left, line.height / 8) - distance;
    }) ?? { left: x, right: x };
  const spaces = [...words.map(({ left }) => gapAt(left)), gapAt(line.width)];
  return words.map((word, i) => {
    const left = spaces[i].right;
    return { ...word, left, right: Math.max(left + 1, spaces[i + 1].left) };
  });
}

/** Reads part of a strip. Words come back in the strip's own columns. */
export function readThrough(
  lens: Lens,
  strip: Strip,
  { left, right }: Span,
  read: LineReader,
): Reading[] {
  const [above, before, after] = [lens.margin, MARGIN_BEFORE, MARGIN_AFTER].map((m) =>
    Math.ceil(m * strip.height),
  );
  const line = createGrey({
    width: before + right - left + after,
    height: strip.height + 2 * above,
  });
  const paper = quantile(strip.data, 0.65);
  const tones = new Uint8ClampedArray(256).map((_, level) => 255 * (level / paper) ** lens.gamma);
  line.data.fill(255);
  for (let y = 0; y < strip.height; y++) {
    const row = (y + above) * line.width + before - left;
    for (let x = left; x < right; x++) line.data[row + x] = tones[strip.data[y * strip.width + x]];
  }

  const stretch = lens.stretch(strip.stretch);
  const size = { width: Math.round(line.width * stretch), height: line.height };
  const words = read(warpGrey(inRows(line), scaleQuad(FULL_FRAME, line), size));
  const unstretched = words.map((word) => ({ ...word, left: Math.round(word.left / stretch) }));
  const toStrip = (x: number): number => clamp(x - before + left, left, right);
  return joinRuns(fitToInk(unstretched, line), strip.height).map((word) => ({
    ...word,
    left: toStrip(word.left),
    right: toStrip(word.right),
  }));
}
