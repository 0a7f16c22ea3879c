import { distance, FULL_FRAME, mapQuad, scaleQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Quad, Size } from '../model/plane';
import { proposeOutlines } from './candidates';
import { readScene } from './scene';
import { snapOutline } from './snap';

/** The long edge of the pictures that are searched. */
export const SEARCH_EDGE = 640;

export function toFractions(corners: Quad, { width, height }: Size): Quad {
  return scaleQuad(corners, { width: 1 / width, height: 1 / height });
}

/** The same outline, starting from the corner that makes it most like `model`. */
function startLike(corners: Quad, model: Quad): Quad {
  const travel = corners.map((_, start) =>
    model.reduce((sum, corner, i) => sum + distance(corner, corners[(start + i) % 4]) ** 2, 0),
  );
  const start = travel.indexOf(Math.min(...travel));
  return mapQuad(corners, (_, i) => corners[(start + i) % 4]);
}

export function searchOutline(picture: ColourRaster, previous: Quad | null = null): Quad | null {
  const [best] = proposeOutlines(readScene(picture));
  if (!best || best.promise < 2.6) return null;
  const { corners } = snapOutline(picture, scaleQuad(best.corners, { width: 2, height: 2 }), 4);
  return startLike(toFractions(corners, picture), previous ?? FULL_FRAME);
}
