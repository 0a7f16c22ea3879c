import { longEdgeOf } from '../image/raster';
import type { Point } from '../model/plane';
import { areaOf, heightOf, widthOf } from './bounds';
import type { Blot, InkMask } from './ink';
import { bestOf, medianOf, sumOf } from './statistics';

/** How the text lies on a page. It cannot tell up from down. */
export interface Survey {
  letters: Blot[];
  /** Pixels across a line that a typical letter takes. */
  letterHeight: number;
  /** Whether the lines run down the page. */
  sideways: boolean;
  /** Degrees clockwise, within 45, by which the lines miss the page's axis. */
  skew: number;
}

const SMALLEST_LETTER = 5;
/** The dots of a printed picture fill more of their box than this, and letters seldom do. */
const SOLID = 0.72;
const SAMPLES = 8000;

const sizeOf = (blot: Blot): number => Math.max(widthOf(blot), heightOf(blot));
const thicknessOf = (blot: Blot): number => Math.min(widthOf(blot), heightOf(blot));
/** Neither a crowd of specks nor one large drawing must pass for the text. */
const weightOf = (blot: Blot): number => Math.min(thicknessOf(blot), 30);

/** Counted from the middle of the page. */
function sampleInk({ width, height, data }: InkMask, letters: Blot[]): Point[] {
  const step = Math.ceil(sumOf(letters, ({ area }) => area) / SAMPLES);
  const points: Point[] = [];
  let seen = 0;
  for (const { left, top, right, bottom } of letters) {
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        if (data[y * width + x] && seen++ % step === 0) {
          points.push({ x: x - (width >> 1), y: y - (height >> 1) });
        }
      }
    }
  }
  return points;
}

/**
 * Scores an angle by how sharply ink and gaps alternate across it. Counting in bands only `reach`
 * letters long keeps a tall receipt's columns from outweighing its short rows.
 */
function stripiness(
  points: Point[],
  radius: number,
  letterSize: number,
  reach: number,
): (degrees: number) => number {
  const [bin, band, lag] = [letterSize / 4, letterSize * reach, 4];
  const bins = Math.ceil((2 * radius) / bin) + lag;
  const counts = new Uint16Array(bins * Math.ceil((2 * radius) / band));
  return (degrees) => {
    const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
    counts.fill(0);
    for (const { x, y } of points) {
      const along = Math.floor((radius + x * cos + y * sin) / band);
      counts[along * bins + Math.floor((radius - x * sin + y * cos) / bin)]++;
    }
    let score = 0;
    for (let i = lag; i < counts.length; i++) score += (counts[i] - counts[i - lag]) ** 2;
    return score;
  };
}

function around(centre: number, step: number, count: number): number[] {
  return Array.from({ length: 2 * count }, (_, i) => centre + (i - count) * step);
}

/** Null when no blot could be a letter. */
export function surveyInk(ink: InkMask, blots: Blot[]): Survey | null {
  const candidates = blots.filter(
    (blot) =>
      sizeOf(blot) >= SMALLEST_LETTER &&
      blot.area < SOLID * areaOf(blot) &&
      sizeOf(blot) < Math.min(longEdgeOf(ink) / 3, 12 * thicknessOf(blot)),
  );
  const size = medianOf(candidates, sizeOf, weightOf);
  const letters = candidates.filter((blot) => sizeOf(blot) > size / 4);
  if (letters.length === 0) return null;

  const typical = letters.filter((blot) => sizeOf(blot) < 4 * size);
  const points = sampleInk(ink, typical);
  const radius = Math.hypot(ink.width, ink.height) / 2 + 1;
  const rough = bestOf(around(45, 3, 30), stripiness(points, radius, size, 10)) ?? 0;
  const score = stripiness(points, radius, size, 40);
  const fine = bestOf(around(rough, 0.2, 15), score) ?? 0;
  // The shapes in a word or two can suggest a slope that is not there.
  const axis = 90 * Math.round(fine / 90);
  const angle = score(fine) > (1 + 2 / typical.length) * score(axis) ? fine : axis;
  const sideways = angle > 45;
  return {
    letters,
    letterHeight: medianOf(typical, sideways ? widthOf : heightOf, weightOf),
    sideways,
    skew: sideways ? angle - 90 : angle,
  };
}
