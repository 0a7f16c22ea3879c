import { FULL_FRAME, mapQuad, overlapArea, polygonArea, scaleQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Point, Quad } from '../model/plane';
import { proposeOutlines } from './candidates';
import { gatherEvidence } from './evidence';
import { isPartOfFlatImage } from './flat';
import { judge } from './judge';
import { sidesOf } from './line';
import type { Scene } from './scene';
import { snapOutline } from './snap';

/** The long edge of the pictures that are searched. */
export const SEARCH_EDGE = 640;

const SNAP_REACH = 6;

/** The head start of the outline already on screen, so that a near tie does not make it jump. */
const LOYALTY = 30;
const SAME_OUTLINE = 0.85;

/** Intersection over union. */
export function agreement(a: Quad, b: Quad): number {
  const shared = overlapArea(a, b);
  return shared / (polygonArea(a) + polygonArea(b) - shared);
}

/** The same outline, starting from the corner that makes it most like `model`. */
function startLike(corners: Quad, model: Quad, picture: ColourRaster): Quad {
  const [sides, wanted] = [corners, model].map((quad) => sidesOf(scaleQuad(quad, picture)));
  const likeness = sides.map((_, start) =>
    wanted.reduce((sum, { dx, dy }, i) => {
      const side = sides[(start + i) % 4];
      return sum + side.dx * dx + side.dy * dy;
    }, 0),
  );
  const start = likeness.indexOf(Math.max(...likeness));
  return mapQuad(corners, (_, i) => corners[(start + i) % 4]);
}

/** A page and its print, in fractions of the picture. A corner may lie out of view. */
export interface FoundPage {
  corners: Quad;
  print: Point[];
  /** What it was found in. */
  scene: Scene;
}

/** Looks for a page in a picture whose long edge is `SEARCH_EDGE`. */
export function searchPage(picture: ColourRaster, previous: Quad | null = null): FoundPage | null {
  const evidence = gatherEvidence(picture);
  const { width, height } = evidence.scene;
  const toFraction = ({ x, y }: Point): Point => ({ x: x / width, y: y / height });
  const loyalty = (corners: Quad): number =>
    previous
      ? LOYALTY *
        Math.max(0, agreement(corners, scaleQuad(previous, evidence.scene)) - SAME_OUTLINE)
      : 0;
  const [best] = proposeOutlines(evidence)
    .map((candidate) => {
      const { cues, rank, isPage } = judge(candidate, evidence);
      return { corners: candidate.corners, cues, isPage, rank: rank + loyalty(candidate.corners) };
    })
    .sort((a, b) => b.rank - a.rank);
  if (!best?.isPage) return null;
  if (isPartOfFlatImage(picture, evidence, best.corners, best.cues)) return null;
  const { corners } = snapOutline(picture, mapQuad(best.corners, toFraction), SNAP_REACH);
  return {
    corners: startLike(corners, previous ?? FULL_FRAME, picture),
    print: evidence.print.map(toFraction),
    scene: evidence.scene,
  };
}
