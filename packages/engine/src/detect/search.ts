import { FULL_FRAME, mapQuad, overlapArea, polygonArea, scaleQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Point, Quad } from '../model/plane';
import { proposeOutlines } from './candidates';
import { readCues, type Cues } from './cues';
import { gatherEvidence } from './evidence';
import { isPartOfFlatImage } from './flat';
import { sidesOf } from './line';
import { snapOutline } from './snap';

/** The long edge of the pictures that are searched. */
export const SEARCH_EDGE = 640;

const SNAP_REACH = 6;

type Weights = Partial<Cues>;

/** Which of a picture's outlines is its page. Like the next, it was fitted to labelled photos. */
const RANKING: Weights = {
  borders: -8.5,
  edge: 8.5,
  weakestStep: 6.5,
  meeting: 8.5,
  worstOverrun: -7.5,
  stripe: -4.5,
  lighter: 3.5,
  weakestContrast: 5,
  white: 6,
  keyPrint: 7,
  cutPrint: -7,
  crossedPrint: -2,
  aligned: 12,
  skew: -3.5,
  standardShape: 2.5,
  offCentre: -6,
};

/** Whether the best outline is a page at all: the odds, as a logarithm, are this sum less the bar. */
const LIKENESS: Weights = {
  borders: -2,
  step: 11,
  worstOverrun: -2.5,
  lighter: 1,
  white: 1,
  smooth: 4.5,
  keyPrint: 6,
  density: 1.5,
  cutPrint: -6,
  crossedPrint: -6,
  standardShape: 1.5,
  offCentre: -12,
};
const LIKENESS_BAR = 12.5;

/** The head start of the outline already on screen, so that a near tie does not make it jump. */
const LOYALTY = 30;

function weigh(cues: Cues, weights: Weights): number {
  return Object.entries(weights).reduce(
    (sum, [cue, weight]) => sum + weight * cues[cue as keyof Cues],
    0,
  );
}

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
}

/** Looks for a page in a picture whose long edge is `SEARCH_EDGE`. */
export function searchPage(picture: ColourRaster, previous: Quad | null = null): FoundPage | null {
  const evidence = gatherEvidence(picture);
  const { width, height } = evidence.scene;
  const toFraction = ({ x, y }: Point): Point => ({ x: x / width, y: y / height });
  const loyalty = (corners: Quad): number =>
    previous
      ? LOYALTY * Math.max(0, agreement(corners, scaleQuad(previous, evidence.scene)) - 0.85)
      : 0;
  const [best] = proposeOutlines(evidence)
    .map((candidate) => {
      const cues = readCues(candidate, evidence);
      return {
        corners: candidate.corners,
        cues,
        score: weigh(cues, RANKING) + loyalty(candidate.corners),
      };
    })
    .sort((a, b) => b.score - a.score);
  if (!best || weigh(best.cues, LIKENESS) < LIKENESS_BAR) return null;
  if (isPartOfFlatImage(picture, evidence, best.corners, best.cues)) return null;
  const { corners } = snapOutline(picture, mapQuad(best.corners, toFraction), SNAP_REACH);
  return {
    corners: startLike(corners, previous ?? FULL_FRAME, picture),
    print: evidence.print.map(toFraction),
  };
}
