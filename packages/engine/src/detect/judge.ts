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
 * logistic fits to labelled and generated photos.
 */
const WEIGHTS: Record<keyof Cues, [rank: number, likeness: number]> = {
  borders: [-8.5, -2],
  edge: [8.5, 0],
  step: [0, 11],
  weakestStep: [6.5, 0],
  meeting: [8.5, 0],
  worstOverrun: [-7.5, -2.5],
  stripe: [-4.5, -3],
  lighter: [3.5, 1],
  weakestContrast: [5, 0],
  white: [6, 1],
  smooth: [0, 4.5],
  illustration: [-6, -9],
  keyPrint: [7, 6],
  density: [0, 1.5],
  cutPrint: [-7, -6],
  crossedPrint: [-2, -6],
  aligned: [12, 0],
  skew: [-3.5, 0],
  standardShape: [2.5, 1.5],
  offCentre: [-6, -12],
};
const LEAST_LIKENESS = 12.5;

export interface Verdict {
  cues: Cues;
  /** Among a picture's outlines, the highest is most likely its page. */
  rank: number;
  /** Whether it would pass for a page at all, should it rank highest. */
  isPage: boolean;
}

export function judge(candidate: Candidate, evidence: Evidence): Verdict {
  const cues = {
    ...edgeCues(candidate),
    ...surfaceCues(candidate, evidence),
    ...printCues(candidate, evidence),
    ...shapeCues(candidate, evidence),
  };
  let [rank, likeness] = [0, 0];
  for (const cue of Object.keys(WEIGHTS) as (keyof Cues)[]) {
    rank += WEIGHTS[cue][0] * cues[cue];
    likeness += WEIGHTS[cue][1] * cues[cue];
  }
  // One edge alone may be a banner across the page, and a dark band between two a keyboard.
  const mostBorders = cues.lighter > 0 ? 2 : 1;
  return { cues, rank, isPage: likeness >= LEAST_LIKENESS && cues.borders <= mostBorders };
}
