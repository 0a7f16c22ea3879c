import type { Candidate } from './candidates';
import { edgeCues, type EdgeCues } from './cues/edges';
import { printCues, type PrintCues } from './cues/print';
import { shapeCues, type ShapeCues } from './cues/shape';
import { surfaceCues, type SurfaceCues } from './cues/surface';
import type { Evidence } from './evidence';

/** What speaks for or against an outline being a page's. Most run from 0 to 1. */
export type Cues = EdgeCues & SurfaceCues & PrintCues & ShapeCues;

/**
 * Each cue's weight in `rank` and in `likeness`, as logarithms of odds. They are rounded from
 * logistic fits to labelled photos, distorted copies of them, and generated pages and rooms.
 */
const WEIGHTS: Record<keyof Cues, [rank: number, likeness: number]> = {
  borders: [-6.5, -1.5],
  edge: [7, 0],
  step: [0, 2.5],
  weakestStep: [5, 0],
  meeting: [12.5, 0],
  overrun: [-11, -5.5],
  stripe: [-2.5, 0],
  seamsInside: [0, -2.5],
  seamsOutside: [-4, -1],
  lighter: [0, 1],
  contrast: [0, 7.5],
  weakestContrast: [6, 0],
  framed: [0, -3.5],
  paperMargin: [7.5, 0],
  inkedMargin: [-4.5, -5],
  illustration: [-2, -8],
  keyPrint: [11, 2],
  density: [0, 4.5],
  cutPrint: [-3, -2],
  crossedPrint: [0, -3.5],
  aligned: [12, 0],
  skew: [-3.5, 0],
  standardShape: [3, 1.5],
  offCentre: [-10, -14],
};
const LEAST_LIKENESS = 4;
/** One edge alone may be a banner across the page. */
const MOST_BORDERS = 2;

export interface Verdict {
  cues: Cues;
  /** Among a picture's outlines, the highest is most likely its page. */
  rank: number;
  /** Whether it would pass for a page at all, should it rank highest. */
  isPage: boolean;
}

export function judge(candidate: Candidate, evidence: Evidence): Verdict {
  const cues = Object.assign(
    edgeCues(candidate, evidence),
    surfaceCues(candidate, evidence),
    printCues(candidate, evidence),
    shapeCues(candidate, evidence),
  );
  let [rank, likeness] = [0, 0];
  for (const cue of Object.keys(WEIGHTS) as (keyof Cues)[]) {
    rank += WEIGHTS[cue][0] * cues[cue];
    likeness += WEIGHTS[cue][1] * cues[cue];
  }
  return { cues, rank, isPage: likeness >= LEAST_LIKENESS && cues.borders <= MOST_BORDERS };
}
