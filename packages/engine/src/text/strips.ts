import { clamp } from '../geometry/quad';
import { createGrey, type GreyRaster } from '../image/raster';
import { type Bounds, centreOf, enclose, heightOf, widthOf } from './bounds';
import type { Blot } from './ink';
import { leftToRight, type Phrase } from './phrases';
import { medianOf } from './statistics';
import type { Reading } from './tesseract';

/** One line cut out of a level page and straightened. */
export interface Strip extends GreyRaster {
  /** What its width must be multiplied by for its letters to have ordinary proportions. */
  stretch: number;
  /** Where a word of the strip lies on the level page. */
  locate: (word: Reading) => Bounds;
}

const FEWEST_LETTERS_TO_BEND = 10;
const LETTERS_PER_BEND = 16;
/** Width over height. Receipts' type is far narrower, and loses its spaces unless widened. */
const ORDINARY_LETTER = 0.65;

/** Follows the slope and curl that are left in a line. Medians ignore letters that hang below it. */
function baselineOf(letters: Blot[]): (x: number) => number {
  const footOf = (group: Blot[]): number => medianOf(group, ({ bottom }) => bottom, widthOf);
  if (letters.length < FEWEST_LETTERS_TO_BEND) {
    const foot = footOf(letters);
    return () => foot;
  }
  const count = Math.max(2, Math.round(letters.length / LETTERS_PER_BEND));
  const knots = Array.from({ length: count }, (_, i) => {
    const group = letters.slice((i * letters.length) / count, ((i + 1) * letters.length) / count);
    return { x: medianOf(group, centreOf), y: footOf(group) };
  });
  return (x) => {
    const i = clamp(
      knots.findLastIndex((knot) => knot.x <= x),
      0,
      count - 2,
    );
    const [from, to] = [knots[i], knots[i + 1]];
    const slope = clamp((to.y - from.y) / Math.max(1, to.x - from.x), -0.2, 0.2);
    return Math.round(from.y + slope * (x - from.x));
  };
}

/** Heights count from the baseline. What reaches further than any letter can is cut off. */
function extentOf(phrases: Phrase[], baseline: (x: number) => number): Bounds {
  const size = Math.max(...phrases.map(({ size }) => size));
  const shapes = phrases.flatMap(({ letters, marks }) => [...letters, ...marks]);
  const { left, top, right, bottom } = enclose(
    shapes.map((shape) => {
      const foot = baseline(centreOf(shape));
      return { ...shape, top: shape.top - foot, bottom: shape.bottom - foot };
    }),
  );
  return {
    left: left - 1,
    right: right + 1,
    top: Math.round(clamp(top, -1.6 * size, 0)) - 1,
    bottom: Math.round(clamp(bottom, 0, 0.45 * size)) + 1,
  };
}

export function cutStrip(page: GreyRaster, phrases: Phrase[]): Strip {
  const letters = phrases.flatMap((phrase) => phrase.letters).sort(leftToRight);
  const baseline = baselineOf(letters);
  const line = extentOf(phrases, baseline);
  const { width, height, data } = createGrey({ width: widthOf(line), height: heightOf(line) });
  for (let x = 0; x < width; x++) {
    const start = (baseline(line.left + x) + line.top) * page.width + line.left + x;
    for (let y = 0; y < height; y++) data[y * width + x] = page.data[start + y * page.width] ?? 255;
  }

  const shape = medianOf(letters, (letter) => widthOf(letter) / heightOf(letter), widthOf);
  return {
    width,
    height,
    data,
    stretch: clamp(ORDINARY_LETTER / shape, 0.8, letters.length > 2 ? 2 : 1.2),
    locate(word) {
      const [left, right] = [line.left + word.left, line.left + word.right];
      const foot = baseline((left + right) / 2);
      return { left, right, top: foot + line.top, bottom: foot + line.bottom };
    },
  };
}
