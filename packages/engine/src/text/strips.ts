import { createGrey, type GreyRaster } from '../image/raster';
import { type Bounds, enclose, heightOf, widthOf } from './bounds';
import type { Blot } from './ink';
import type { Phrase } from './phrases';
import { medianOf } from './statistics';

/** One line cut out of a level page, straightened, on a white margin. */
export interface Strip {
  picture: GreyRaster;
  /** Where the text between two of the picture's columns lies on the level page. */
  locate: (left: number, right: number) => Bounds;
}

// In heights of the line.
const MARGIN_ABOVE = 0.15;
const MARGIN_BESIDE = 0.4;

const FEWEST_LETTERS_FOR_SLOPE = 10;

/** The slope left in a line by perspective or curl. The median ignores letters that hang below. */
function slopeOf(letters: Blot[]): number {
  if (letters.length < FEWEST_LETTERS_FOR_SLOPE) return 0;
  const half = letters.length >> 1;
  const pairs = letters.slice(half).map((letter, i) => [letters[i], letter]);
  return medianOf(pairs, ([a, b]) => (b.bottom - a.bottom) / Math.max(1, b.left - a.left));
}

export function cutStrip(page: GreyRaster, phrases: Phrase[]): Strip {
  const letters = phrases.flatMap((phrase) => phrase.letters);
  const slope = slopeOf(letters);
  const dropAt = (x: number): number => Math.round(slope * (x - letters[0].left));
  const line = enclose(
    [...letters, ...phrases.flatMap(({ marks }) => marks)].map(({ left, top, right, bottom }) => {
      const drop = dropAt((left + right) / 2);
      return { left: left - 1, right: right + 1, top: top - drop - 1, bottom: bottom - drop + 1 };
    }),
  );
  const above = Math.round(MARGIN_ABOVE * heightOf(line));
  const beside = Math.round(MARGIN_BESIDE * heightOf(line));
  const width = widthOf(line) + 2 * beside;
  const picture = createGrey({ width, height: heightOf(line) + 2 * above });
  picture.data.fill(255);
  for (let x = Math.max(0, line.left); x < Math.min(page.width, line.right); x++) {
    const top = line.top + dropAt(x);
    const bottom = Math.min(page.height, top + heightOf(line));
    for (let y = Math.max(0, top); y < bottom; y++) {
      picture.data[(y - top + above) * width + x - line.left + beside] =
        page.data[y * page.width + x];
    }
  }
  return {
    picture,
    locate(from, to) {
      const [left, right] = [from, to].map((x) => x - beside + line.left);
      const drop = dropAt((left + right) / 2);
      return { left, right, top: line.top + drop, bottom: line.bottom + drop };
    },
  };
}
