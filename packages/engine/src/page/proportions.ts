import { type Homography, squareToQuad } from '../geometry/homography';
import { distance, mapQuad, scaleQuad } from '../geometry/quad';
import { PAPERS } from '../model/pdf';
import type { Quad, Size } from '../model/plane';

/** An ID card in millimetres, by ISO/IEC 7810. */
export const CARD: Size = { width: 85.6, height: 54 };

export const STANDARD_RATIOS = [PAPERS.a4, PAPERS.letter, CARD].flatMap(({ width, height }) => [
  width / height,
  height / width,
]);
/** An outline is no more exact than this, so a page this close to a standard shape has it. */
const SNAP = 0.018;

/** A phone's main camera, in long edges of its picture: 26 mm on film. */
export const USUAL_FOCAL_LENGTH = 0.76;
/** How far most lenses stray from that, as a logarithm. A few stray much further. */
const LENS_SPREAD = 0.1;
/** How far corners stray from the truth, in long edges of the picture. */
const CORNER_SPREAD = 0.001;
/** Most pages have a standard shape, so a lens that gives one may cost this much more. */
const STANDARD_CREDIT = 1.4;

/** The cosine of the angle between the page's sides, and their ratio, if the lens was this one. */
export function shapeSeen(
  [a, b, , d, e, , g, h]: Homography,
  focal: number,
): { skew: number; ratio: number } {
  const across = Math.sqrt(a * a + d * d + (g * focal) ** 2);
  const down = Math.sqrt(b * b + e * e + (h * focal) ** 2);
  return { skew: (a * b + d * e + g * h * focal ** 2) / (across * down), ratio: across / down };
}

/** How much skew the corners' inexactness alone explains. On a narrow receipt it is a lot. */
function skewSpread(outline: Quad): number {
  const skewOf = (quad: Quad): number => shapeSeen(squareToQuad(quad), USUAL_FOCAL_LENGTH).skew;
  const changes = outline.flatMap(({ x, y }, moved) =>
    [
      { x: x + CORNER_SPREAD, y },
      { x, y: y + CORNER_SPREAD },
    ].map(
      (nudged) =>
        skewOf(mapQuad(outline, (corner, i) => (i === moved ? nudged : corner))) - skewOf(outline),
    ),
  );
  return Math.hypot(...changes);
}

/**
 * Width over height of the rectangle that looks like this outline, measured from the picture's
 * centre. The lens is the one that best squares its corners. A tilt about one axis squares them
 * under any lens, and then the most usual one that gives a standard shape wins.
 */
function trueRatio(outline: Quad): number {
  const view = squareToQuad(outline);
  const spread = skewSpread(outline);
  const guesses = Array.from({ length: 260 }, (_, i) => {
    const zoom = (i - 80) / 100;
    const { skew, ratio } = shapeSeen(view, USUAL_FOCAL_LENGTH * Math.exp(zoom));
    return { ratio, cost: (skew / spread) ** 2 + 3 * Math.log1p((zoom / LENS_SPREAD) ** 2) };
  }).sort((a, b) => a.cost - b.cost);
  const [best] = guesses;
  // With no perspective at all it is a scan or a plain crop, whose shape is exact already.
  if (Math.hypot(view[6], view[7]) < 1e-9) return best.ratio;
  const standards = guesses
    .filter(({ cost }) => cost < best.cost + STANDARD_CREDIT)
    .flatMap(({ ratio }) =>
      STANDARD_RATIOS.filter((standard) => Math.abs(ratio / standard - 1) < SNAP),
    );
  return standards[0] ?? best.ratio;
}

/** The page's true proportions, at the size that keeps all the detail that the photo has. */
export function naturalSize(photo: Size, corners: Quad): Size {
  const outline = scaleQuad(corners, photo);
  const unit = Math.max(photo.width, photo.height);
  const ratio = trueRatio(
    mapQuad(outline, ({ x, y }) => ({
      x: (x - photo.width / 2) / unit,
      y: (y - photo.height / 2) / unit,
    })),
  );
  const [top, right, bottom, left] = outline.map((p, i) => distance(p, outline[(i + 1) % 4]));
  const height = Math.max(left, right, top / ratio, bottom / ratio);
  return { width: height * ratio, height };
}
