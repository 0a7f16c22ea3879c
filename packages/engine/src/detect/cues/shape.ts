import { project, squareToQuad } from '../../geometry/homography';
import { STANDARD_RATIOS } from '../../page/proportions';
import type { Candidate } from '../candidates';
import type { Evidence } from '../evidence';
import { saturate } from '../numbers';

export interface ShapeCues {
  /** How far its corners are from right angles, once perspective is undone. */
  skew: number;
  /** Whether it has the proportions of A4, Letter or an ID card. */
  standardShape: number;
  offCentre: number;
}

export function shapeCues({ corners, sides, shape }: Candidate, { scene }: Evidence): ShapeCues {
  const { x, y } = project(squareToQuad(corners), { x: 0.5, y: 0.5 });
  const offCentre = Math.hypot(x / scene.width - 0.5, y / scene.height - 0.5);
  // A page that is partly out of view can show any shape.
  if (sides.some(({ rail }) => rail.isBorder)) return { skew: 0, standardShape: 0, offCentre };
  const misfit = Math.min(...STANDARD_RATIOS.map((ratio) => Math.abs(shape.ratio / ratio - 1)));
  return {
    skew: saturate(Math.abs(shape.skew), 0.08),
    standardShape: Math.max(0, 1 - misfit / 0.06),
    offCentre,
  };
}
