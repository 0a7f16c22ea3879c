// Worklets, like motion.ts.
import type { Point, Rotation, Size } from '@flatleaf/engine/model/plane';

import { along, between, carry, type Motion, swing, way } from './motion';

/** How a page lies on the board before any zoom. */
export interface Lie {
  /** The middle of the board. */
  centre: Point;
  /** The space for the page. */
  room: Size;
  /** The page, turned and fitted into that space. */
  shown: Size;
  /** The same, unrotated: marks are edited in its points. */
  size: Size;
  rotation: Rotation;
}

/** The zoom, and how far the page's middle is from the board's. */
export interface Lens extends Point {
  zoom: number;
}

export const WHOLE_PAGE: Lens = { x: 0, y: 0, zoom: 1 };
const MOST_ZOOM = 5;

/** From a point of the board to the point of the unrotated page under it. */
export function pagePointOf(point: Point, lens: Lens, { centre, size, rotation }: Lie): Point {
  'worklet';
  const fromMiddle = swing(way(along(centre, lens), point), -rotation);
  return along({ x: size.width / 2, y: size.height / 2 }, fromMiddle, 1 / lens.zoom);
}

export function isOnPage({ x, y }: Point, page: Size): boolean {
  'worklet';
  return x >= 0 && y >= 0 && x <= page.width && y <= page.height;
}

function confine({ x, y, zoom }: Lens, { shown, room }: Lie): Lens {
  'worklet';
  const playX = Math.max(0, shown.width * zoom - room.width) / 2;
  const playY = Math.max(0, shown.height * zoom - room.height) / 2;
  return { x: between(-playX, x, playX), y: between(-playY, y, playY), zoom };
}

export function moveLens(lens: Lens, motion: Motion, lie: Lie): Lens {
  'worklet';
  const zoom = between(1, lens.zoom * motion.scale, MOST_ZOOM);
  const middle = carry(along(lie.centre, lens), { ...motion, scale: zoom / lens.zoom, twist: 0 });
  return confine({ ...way(lie.centre, middle), zoom }, lie);
}

/** Brings a point of the page as near to the board's middle as it can come. */
export function lensOn(point: Point, zoom: number, lie: Lie): Lens {
  const { size, rotation } = lie;
  const { x, y } = swing(way(point, { x: size.width / 2, y: size.height / 2 }), rotation);
  return confine({ x: x * zoom, y: y * zoom, zoom }, lie);
}
