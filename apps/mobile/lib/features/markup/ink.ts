import { drawingOf, roundedLoop } from '@flatleaf/engine/geometry/drawing';
import { distance } from '@flatleaf/engine/geometry/quad';
import type { Drawing } from '@flatleaf/engine/model/marks';
import type { Point } from '@flatleaf/engine/model/plane';
import { getStroke } from 'perfect-freehand';

export interface InkPoint extends Point {
  /** In milliseconds. */
  time: number;
  pressure: number;
}

const NIB = {
  size: 4.5,
  thinning: 0.45,
  smoothing: 0.5,
  streamline: 0.3,
  simulatePressure: false,
  last: true,
};
/** At this many points a millisecond the line is at its thinnest. */
const FLOURISH_SPEED = 2;
const RUN_LENGTH = 40;
const RUN_OVERLAP = 4;

/** Adds a point to a stroke. Like a pen's, the line thins as it speeds up. */
export function extendStroke(stroke: InkPoint[], { x, y }: Point, time: number): InkPoint[] {
  const last = stroke.at(-1);
  if (!last) return [{ x, y, time, pressure: 0.7 }];
  const speed = distance(last, { x, y }) / Math.max(4, time - last.time);
  if (speed === 0) return stroke;
  const wanted = 0.8 - 0.6 * Math.min(1, speed / FLOURISH_SPEED);
  return [...stroke, { x, y, time, pressure: last.pressure + (wanted - last.pressure) / 4 }];
}

function outlineOf(stroke: InkPoint[]): Point[] {
  return getStroke(stroke, NIB).map(([x, y]) => ({ x, y }));
}

export function inkPath(stroke: InkPoint[]): string {
  return roundedLoop(outlineOf(stroke));
}

/**
 * Cuts a stroke that is being drawn into short, overlapping runs. Only the last one changes, so a
 * new point costs the same however long the stroke is, which matters without a JIT.
 */
export function runsOf(stroke: InkPoint[]): InkPoint[][] {
  return Array.from({ length: Math.ceil(stroke.length / RUN_LENGTH) }, (_, i) =>
    stroke.slice(Math.max(0, i * RUN_LENGTH - RUN_OVERLAP), (i + 1) * RUN_LENGTH),
  );
}

export function inkDrawing(strokes: InkPoint[][]): Drawing {
  const { path, aspect } = drawingOf(strokes.map(outlineOf), roundedLoop);
  return { path, aspect };
}
