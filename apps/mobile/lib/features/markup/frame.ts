// Worklets, like motion.ts. Lengths are in points of the unrotated page, before any zoom.
import type { Point, Size } from '@flatleaf/engine/model/plane';

import { along, bearing, between, carry, type Motion, reach, swing, way } from './motion';

/** The turned rectangle around a mark, by its centre. */
export interface Frame extends Point, Size {
  id: string;
  rotation: number;
  /** Whether its width and height change apart. */
  stretchy: boolean;
}

/** A frame, and the part of it that a finger holds. */
export interface Grip {
  frame: Frame;
  part: 'body' | 'resize' | 'turn';
}

/** How far outside a mark its outline and handles lie, on screen. */
export const FRAME_MARGIN = 9;
/** Half a thumb, on screen. */
const THUMB = 22;
const SMALLEST_SIDE = 3;
/** A mark turned less than this many degrees off square is set square. */
const LEVEL_WITHIN = 3;

/** A corner, or with 0 the middle of a side: -1 is left or top, and 1 right or bottom. */
export function cornerOf(frame: Frame, across: number, down: number, margin = 0): Point {
  'worklet';
  const offset = { x: across * (frame.width / 2 + margin), y: down * (frame.height / 2 + margin) };
  return along(frame, swing(offset, frame.rotation));
}

function gapTo(frame: Frame, point: Point): number {
  'worklet';
  const { x, y } = swing(way(frame, point), -frame.rotation);
  return Math.hypot(
    Math.max(0, Math.abs(x) - frame.width / 2),
    Math.max(0, Math.abs(y) - frame.height / 2),
  );
}

/** What a finger takes hold of: the nearest mark or handle in reach, and of several the topmost. */
export function gripAt(
  point: Point,
  frames: Frame[],
  selectedId: string | null,
  zoom: number,
): Grip | null {
  'worklet';
  let nearest: Grip | null = null;
  let least = THUMB / zoom;
  for (const frame of frames) {
    const selected = frame.id === selectedId;
    const gaps: [Grip['part'], number][] = selected
      ? [
          ['turn', reach(point, cornerOf(frame, -1, -1, FRAME_MARGIN / zoom))],
          ['resize', reach(point, cornerOf(frame, 1, 1, FRAME_MARGIN / zoom))],
          ['body', gapTo(frame, point)],
        ]
      : // Other marks reach less far, so that the next box of a form can still be tapped.
        [['body', 2 * gapTo(frame, point)]];
    for (const [part, gap] of gaps) {
      if (gap > least) continue;
      least = gap;
      nearest = { frame, part };
    }
  }
  return nearest;
}

/** Whether a tap was meant for the mark, and not for the paper beside it. */
export function isOn(frame: Frame, point: Point, zoom: number): boolean {
  'worklet';
  return gapTo(frame, point) * zoom <= FRAME_MARGIN / 2;
}

/** As much of `scale` as leaves a length large enough to see and no longer than the page. */
function allowed(scale: number, length: number, page: Size): number {
  'worklet';
  return between(SMALLEST_SIDE, length * scale, Math.hypot(page.width, page.height)) / length;
}

export function moveFrame(frame: Frame, motion: Motion, page: Size): Frame {
  'worklet';
  const scale = allowed(motion.scale, Math.max(frame.width, frame.height), page);
  return {
    ...frame,
    ...carry(frame, { ...motion, scale }),
    width: frame.width * scale,
    height: frame.height * scale,
    rotation: frame.rotation + motion.twist,
  };
}

/** Gives a frame another size, leaving its top left corner where it is. */
export function resizeFrame(frame: Frame, { width, height }: Size): Frame {
  'worklet';
  const growth = swing({ x: width - frame.width, y: height - frame.height }, frame.rotation);
  return { ...frame, ...along(frame, growth, 0.5), width, height };
}

function pullCorner(frame: Frame, { from, to }: Motion, page: Size): Frame {
  'worklet';
  const { width, height, stretchy } = frame;
  const { x, y } = swing(way(from, to), -frame.rotation);
  const diagonal = 1 + (x * width + y * height) / (width ** 2 + height ** 2);
  const even = allowed(diagonal, Math.max(width, height), page);
  return resizeFrame(frame, {
    width: width * (stretchy ? allowed(1 + x / width, width, page) : even),
    height: height * (stretchy ? allowed(1 + y / height, height, page) : even),
  });
}

export function pull({ frame, part }: Grip, motion: Motion, page: Size): Frame {
  'worklet';
  if (part === 'body') return moveFrame(frame, motion, page);
  if (part === 'resize') return pullCorner(frame, motion, page);
  const twist = bearing(frame, motion.to) - bearing(frame, motion.from);
  return { ...frame, rotation: frame.rotation + twist };
}

/** Where a frame comes to rest: with its centre on the page, and square if it nearly is. */
export function settle(frame: Frame, page: Size): Frame {
  'worklet';
  const square = Math.round(frame.rotation / 90) * 90;
  return {
    ...frame,
    x: between(0, frame.x, page.width),
    y: between(0, frame.y, page.height),
    rotation: (Math.abs(frame.rotation - square) < LEVEL_WITHIN ? square : frame.rotation) % 360,
  };
}
