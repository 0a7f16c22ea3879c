import simplify from 'simplify-js';

import type { Drawing } from '../model/marks';
import type { Point } from '../model/plane';
import { DRAWING_WIDTH } from './marks';
import { boundingBox, boxCorners, distance } from './quad';

/** A stroke that strays from a line by less than this share of its length was meant to be straight. */
const WOBBLE = 0.035;

function spell({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function midpoint(a: Point, b: Point): Point {
  'worklet';
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function sharpLoop(points: Point[]): string {
  return `M${points.map(spell).join('L')}Z`;
}

/** Curves from the middle of each side to the middle of the next. */
export function roundedLoop(points: Point[]): string {
  const middles = points.map((point, i) => spell(midpoint(point, points[(i + 1) % points.length])));
  return `M${middles.at(-1)}${points.map((point, i) => `Q${spell(point)} ${middles[i]}`).join('')}Z`;
}

/** Trims outlines to their ink and scales them into a drawing's box. `span` is their width before. */
export function drawingOf(
  loops: Point[][],
  pathOfLoop: (points: Point[]) => string,
): Drawing & { span: number } {
  const box = boundingBox(loops.flatMap((loop) => boxCorners(boundingBox(loop))));
  const scale = DRAWING_WIDTH / box.w;
  const fit = ({ x, y }: Point): Point => ({ x: (x - box.x) * scale, y: (y - box.y) * scale });
  const path = loops.map((loop) => pathOfLoop(loop.map(fit))).join('');
  return { path, aspect: box.h / box.w, span: box.w };
}

/** Thins out a marker's stroke. One that is nearly straight becomes a line, level if nearly so. */
export function tidyStroke(points: Point[], width: number): Point[] {
  const [start, end] = [points[0], points[points.length - 1]];
  const length = distance(start, end);
  const bends = simplify(points, Math.max(width / 2, length * WOBBLE), true).length > 2;
  if (bends) return simplify(points, width / 30, true);

  const slack = Math.min(width / 2, length / 4);
  const middle = midpoint(start, end);
  return [start, end].map(({ x, y }) => ({
    x: Math.abs(end.x - start.x) < slack ? middle.x : x,
    y: Math.abs(end.y - start.y) < slack ? middle.y : y,
  }));
}
