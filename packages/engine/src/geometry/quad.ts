import type { Box, Point, Quad, Rotation, Size } from '../model/plane';

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function mapQuad(quad: Quad, move: (corner: Point, index: number) => Point): Quad {
  return [move(quad[0], 0), move(quad[1], 1), move(quad[2], 2), move(quad[3], 3)];
}

/** From fractions of a size to its pixels. */
export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

export function sameQuad(a: Quad, b: Quad): boolean {
  return a.every(({ x, y }, i) => x === b[i].x && y === b[i].y);
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function polygonArea(corners: Point[]): number {
  const twice = corners.reduce((sum, a, i) => {
    const b = corners[(i + 1) % corners.length];
    return sum + a.x * b.y - b.x * a.y;
  }, 0);
  return Math.abs(twice) / 2;
}

/** Positive when `point` lies to the right of the way from `a` to `b`, with y pointing down. */
function sideOf(a: Point, b: Point, point: Point): number {
  return (b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x);
}

/** The area that a polygon shares with a convex, clockwise outline. */
export function overlapArea(polygon: Point[], outline: Quad): number {
  const shared = outline.reduce<Point[]>((corners, a, i) => {
    const b = outline[(i + 1) % 4];
    return corners.flatMap((from, j) => {
      const to = corners[(j + 1) % corners.length];
      const [here, there] = [sideOf(a, b, from), sideOf(a, b, to)];
      const inside = here >= 0 ? [from] : [];
      if (here >= 0 === there >= 0) return inside;
      const t = here / (here - there);
      return [...inside, { x: from.x + t * (to.x - from.x), y: from.y + t * (to.y - from.y) }];
    });
  }, polygon);
  return polygonArea(shared);
}

export function boxCorners({ x, y, w, h }: Box): Quad {
  return mapQuad(FULL_FRAME, (corner) => ({ x: x + corner.x * w, y: y + corner.y * h }));
}

export function boundingBox(points: Point[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

/** Whether the corners run clockwise with no dent and no crossing. */
export function isConvex(quad: Quad): boolean {
  return quad.every((a, i) => sideOf(a, quad[(i + 1) % 4], quad[(i + 2) % 4]) > 0);
}

/** Adds a multiple of 90 degrees, which may be negative. */
export function turnBy(rotation: Rotation, degrees: number): Rotation {
  return ((((rotation + degrees) % 360) + 360) % 360) as Rotation;
}

export function turnSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a point, in fractions of a page, lies once the page is turned. */
export function turnPoint({ x, y }: Point, rotation: Rotation): Point {
  switch (rotation) {
    case 0:
      return { x, y };
    case 90:
      return { x: 1 - y, y: x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: y, y: 1 - x };
  }
}

/** The largest size of `shape`'s proportions inside `bounds`. */
export function fitInside(shape: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / shape.width, bounds.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}
