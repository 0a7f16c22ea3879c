// Worklets: gestures call these on the UI thread. Each has to come before those that use it.
import { midpoint } from '@flatleaf/engine/geometry/drawing';
import type { Point } from '@flatleaf/engine/model/plane';

/** What one or two fingers did: where their middle went, how they spread and how they turned. */
export interface Motion {
  from: Point;
  to: Point;
  scale: number;
  /** Degrees clockwise. */
  twist: number;
}

export function way(from: Point, to: Point): Point {
  'worklet';
  return { x: to.x - from.x, y: to.y - from.y };
}

export function along(start: Point, step: Point, times = 1): Point {
  'worklet';
  return { x: start.x + step.x * times, y: start.y + step.y * times };
}

/** Turns a point clockwise about the origin. */
export function swing({ x, y }: Point, degrees: number): Point {
  'worklet';
  const angle = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

export function bearing(from: Point, to: Point): number {
  'worklet';
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

export function reach(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function between(low: number, value: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

export function motionOf(before: Point[], after: Point[]): Motion {
  'worklet';
  if (before.length < 2) return { from: before[0], to: after[0], scale: 1, twist: 0 };
  const spread = reach(before[0], before[1]);
  return {
    from: midpoint(before[0], before[1]),
    to: midpoint(after[0], after[1]),
    scale: spread > 0 ? reach(after[0], after[1]) / spread : 1,
    twist: bearing(after[0], after[1]) - bearing(before[0], before[1]),
  };
}

/** Where a point goes that sticks to the fingers. */
export function carry(point: Point, { from, to, scale, twist }: Motion): Point {
  'worklet';
  return along(to, swing(way(from, point), twist), scale);
}
