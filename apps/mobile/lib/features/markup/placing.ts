import {
  boundingBox,
  FULL_FRAME,
  mapQuad,
  overlapArea,
  scaleQuad,
} from '@flatleaf/engine/geometry/quad';
import type { Mark, Placement, Redaction } from '@flatleaf/engine/model/marks';
import type { Point, Quad, Size } from '@flatleaf/engine/model/plane';

import { cornerOf, type Frame, moveFrame, settle } from './frame';
import type { Lie } from './lens';
import { along, bearing, between, swing } from './motion';

/** A mark that can be picked up again. */
export type Movable = Placement | Redaction;

/** What a key or a screen reader does to a mark. Directions are the screen's, in points. */
const STEPS = {
  left: { x: -2 },
  right: { x: 2 },
  up: { y: -2 },
  down: { y: 2 },
  smaller: { scale: 1 / 1.1 },
  larger: { scale: 1.1 },
  anticlockwise: { twist: -5 },
  clockwise: { twist: 5 },
};
export type Step = keyof typeof STEPS;

const LINE = 14;

export function isMovable(mark: Mark): mark is Movable {
  return mark.kind !== 'highlight';
}

export function fractionsOf({ x, y }: Point, page: Size): Point {
  return { x: x / page.width, y: y / page.height };
}

export function pointOf({ x, y }: Point, page: Size): Point {
  return { x: x * page.width, y: y * page.height };
}

function cornersOf(frame: Frame): Quad {
  return mapQuad(FULL_FRAME, ({ x, y }) => cornerOf(frame, 2 * x - 1, 2 * y - 1));
}

export function frameOf(mark: Movable, page: Size): Frame {
  const { id } = mark;
  if (mark.kind !== 'redaction') {
    const width = mark.width * page.width;
    const centre = pointOf(mark, page);
    return {
      id,
      ...centre,
      width,
      height: width * mark.aspect,
      rotation: mark.rotation,
      stretchy: false,
    };
  }
  // A new outline can skew a redaction. Its frame holds all of it, so that none is lost in a move.
  const corners = scaleQuad(mark.corners, page);
  const rotation = bearing(corners[0], corners[1]);
  const { x, y, w, h } = boundingBox(corners.map((corner) => swing(corner, -rotation)));
  const centre = swing({ x: x + w / 2, y: y + h / 2 }, rotation);
  return { id, ...centre, width: w, height: h, rotation, stretchy: true };
}

export function fitToFrame(mark: Movable, frame: Frame, page: Size): Movable {
  if (mark.kind !== 'redaction') {
    return {
      ...mark,
      ...fractionsOf(frame, page),
      width: frame.width / page.width,
      rotation: frame.rotation,
    };
  }
  const corners = mapQuad(cornersOf(frame), (corner) => fractionsOf(corner, page));
  return { kind: 'redaction', id: mark.id, pageId: mark.pageId, corners };
}

/** `stride` lengthens a move. */
export function stepFrame(frame: Frame, step: Step, { size, rotation }: Lie, stride = 1): Frame {
  const { scale, twist, ...shift } = { x: 0, y: 0, scale: 1, twist: 0, ...STEPS[step] };
  const to = along(frame, swing(shift, -rotation), stride);
  return settle(moveFrame(frame, { from: frame, to, scale, twist }, size), size);
}

/** Moves a new frame down the screen until it lies on no other. */
export function findRoom(frame: Frame, others: Frame[], lie: Lie): Frame {
  const taken = others.some((other) => overlapArea(cornersOf(frame), cornersOf(other)) > 0);
  const lower = { ...frame, ...along(frame, swing({ x: 0, y: LINE }, -lie.rotation)) };
  return taken ? findRoom(lower, others, lie) : frame;
}

export function whollyOnPage(frame: Frame, page: Size): Frame {
  const { w, h } = boundingBox(cornersOf(frame));
  return {
    ...frame,
    x: between(w / 2, frame.x, page.width - w / 2),
    y: between(h / 2, frame.y, page.height - h / 2),
  };
}
