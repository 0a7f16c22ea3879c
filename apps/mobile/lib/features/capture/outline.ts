import {
  clamp,
  distance,
  isConvex,
  mapQuad,
  polygonArea,
  turnBy,
  turnPoint,
} from '@flatleaf/engine/geometry/quad';
import type { Point, Quad, Rotation, Size } from '@flatleaf/engine/model/plane';

/** Where the paper lies in a photo, and the turn that stands it upright. */
export interface Crop {
  corners: Quad;
  rotation: Rotation;
}

/** A corner, or the edge that runs clockwise from it. */
export interface Handle {
  kind: 'corner' | 'edge';
  index: number;
}

/** How near a corner may come to the line between its neighbours, in fractions of the photo. */
const LEAST_BULGE = 0.02;
const STEPS = 100;

const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
const times = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor });

function isRoomy(quad: Quad): boolean {
  const bulges = quad.map((corner, i) => {
    const [before, after] = [quad[(i + 3) % 4], quad[(i + 1) % 4]];
    return (2 * polygonArea([before, corner, after])) / distance(before, after);
  });
  return isConvex(quad) && Math.min(...bulges) >= LEAST_BULGE;
}

/** An edge stays parallel to itself while its ends slide along the sides next to it. */
function shifted(quad: Quad, { kind, index }: Handle, by: Point): Quad {
  const next = (index + 1) % 4;
  const edge = minus(quad[next], quad[index]);
  return mapQuad(quad, (corner, i) => {
    if (i !== index && (kind === 'corner' || i !== next)) return corner;
    const side = minus(corner, quad[(i + (i === index ? 3 : 1)) % 4]);
    const step = kind === 'corner' ? by : times(side, cross(edge, by) / cross(edge, side));
    return { x: clamp(corner.x + step.x, 0, 1), y: clamp(corner.y + step.y, 0, 1) };
  });
}

/** Moves a handle as far towards `by` as leaves the outline inside the photo and uncrossed. */
export function moveHandle(quad: Quad, handle: Handle, by: Point): Quad {
  for (let step = STEPS; step > 0; step--) {
    const moved = shifted(quad, handle, times(by, step / STEPS));
    if (isRoomy(moved)) return moved;
  }
  return quad;
}

export function placeOf(quad: Quad, { kind, index }: Handle): Point {
  const [from, to] = [quad[index], quad[kind === 'edge' ? (index + 1) % 4 : index]];
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** A card's sides share one page, so each keeps its turn in which of its corners comes first. */
export function foldTurn({ corners, rotation }: Crop): Quad {
  return mapQuad(corners, (_, i) => corners[(i + 4 - rotation / 90) % 4]);
}

export function unfoldTurn(corners: Quad): Crop {
  const reaches = corners.map(({ x, y }) => x + y);
  const rotation = turnBy(0, 90 * reaches.indexOf(Math.min(...reaches)));
  return { corners: foldTurn({ corners, rotation: turnBy(0, -rotation) }), rotation };
}

/** The outline as it lies on the turned photo, still starting at the top left. */
export function turnOutline({ corners, rotation }: Crop): Quad {
  return foldTurn({ corners: mapQuad(corners, (corner) => turnPoint(corner, rotation)), rotation });
}

/** As an SVG path on a picture of this size. */
export function pathOf(corners: Point[], { width, height }: Size): string {
  'worklet';
  return `M${corners.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;
}
