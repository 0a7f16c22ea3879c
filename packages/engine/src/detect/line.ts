import { FULL_FRAME, mapQuad } from '../geometry/quad';
import type { Point, Quad } from '../model/plane';

/** A point and a unit direction. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

export function lineThrough(a: Point, b: Point): Line {
  const length = Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);
  return { x: a.x, y: a.y, dx: (b.x - a.x) / length, dy: (b.y - a.y) / length };
}

/** The point `along` the line and `aside` to its right, which is inside a clockwise outline. */
export function pointOn({ x, y, dx, dy }: Line, along: number, aside = 0): Point {
  return { x: x + dx * along - dy * aside, y: y + dy * along + dx * aside };
}

/** How far a point lies to the line's right. */
export function offsetFrom(line: Line, { x, y }: Point): number {
  return (y - line.y) * line.dx - (x - line.x) * line.dy;
}

export function sidesOf(outline: Quad): Line[] {
  return outline.map((corner, i) => lineThrough(corner, outline[(i + 1) % 4]));
}

/** How far a point lies inside the nearest of an outline's sides. Negative outside it. */
export function depthInside([a, b, c, d]: Line[], point: Point): number {
  return Math.min(
    offsetFrom(a, point),
    offsetFrom(b, point),
    offsetFrom(c, point),
    offsetFrom(d, point),
  );
}

/** How far along `a` it crosses `b`. Not finite when they are parallel. */
export function crossing(a: Line, b: Line): number {
  return offsetFrom(b, a) / (a.dx * b.dy - a.dy * b.dx);
}

/** Where each of four sides meets the one before it. */
export function cornersOf(sides: Line[]): Quad {
  return mapQuad(FULL_FRAME, (_, i) => pointOn(sides[i], crossing(sides[i], sides[(i + 3) % 4])));
}

/** Gathers weighted points and gives the line nearest to them all. */
export class LineFit {
  weight = 0;
  private x = 0;
  private y = 0;
  private xx = 0;
  private xy = 0;
  private yy = 0;

  add(x: number, y: number, weight: number): void {
    this.weight += weight;
    this.x += weight * x;
    this.y += weight * y;
    this.xx += weight * x * x;
    this.xy += weight * x * y;
    this.yy += weight * y * y;
  }

  line(): Line {
    const [x, y] = [this.x / this.weight, this.y / this.weight];
    const angle =
      Math.atan2(2 * (this.xy - this.x * y), this.xx - this.x * x - (this.yy - this.y * y)) / 2;
    return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
  }
}
