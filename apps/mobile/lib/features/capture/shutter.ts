import {
  distance,
  FULL_FRAME,
  mapQuad,
  overlapArea,
  scaleQuad,
} from '@flatleaf/engine/geometry/quad';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { isSamePage } from '@flatleaf/engine/model/fingerprint';
import type { FrameHint, FrameReading } from '@flatleaf/engine/model/frame';
import type { Quad, Size } from '@flatleaf/engine/model/plane';

const SMALLEST_AREA = 0.2;
/** In diagonals of the frame. */
const MOST_MOVEMENT = 0.02;
const STEADY_MS = 1000;

/** An outline is lost once frames this far apart, and all between them, have shown none. */
const LOST_AFTER_MS = 400;
/** Between searches of the whole frame the engine only follows the outline, which is far cheaper. */
const SEARCH_EVERY_MS = 1000;
/** The time in which the drawn outline closes about two thirds of a small gap to the found one. */
const GLIDE_MS = 90;

export type Guidance =
  'looking' | 'moveCloser' | 'holdStill' | 'tooDark' | 'outOfFocus' | 'turnPage';

interface Sighting {
  time: number;
  corners: Quad;
}

interface Memory {
  /** The sightings since the page last moved, back to the newest that is `STEADY_MS` old. */
  steady: Sighting[];
  /** The fingerprints of the page in view and of the page last shot. */
  inView: Bytes | null;
  shot: Bytes | null;
  missingSince: number | null;
  searchedAt: number;
}

export interface Shutter {
  /** The outline to draw, in fractions of the frame. A corner may lie outside it. */
  outline: Quad | null;
  guidance: Guidance;
  /** Runs from 0 to 1 while the page is held still. */
  countdown: number;
  /** Whether this frame should be shot. It stays true until `disarmShutter`. */
  fire: boolean;
  /** Goes to the engine with the next frame. */
  hint: FrameHint;
  memory: Memory;
}

export const IDLE_SHUTTER: Shutter = {
  outline: null,
  guidance: 'looking',
  countdown: 0,
  fire: false,
  hint: { previous: null },
  memory: { steady: [], inView: null, shot: null, missingSince: null, searchedAt: 0 },
};

/** The farthest that any corner moved, in diagonals of the frame. */
function movement(from: Quad, to: Quad, frame: Size): number {
  const [before, after] = [scaleQuad(from, frame), scaleQuad(to, frame)];
  const farthest = Math.max(...before.map((corner, i) => distance(corner, after[i])));
  return farthest / Math.hypot(frame.width, frame.height);
}

function keepSteady(earlier: Sighting[], now: Sighting, frame: Size): Sighting[] {
  const steady = [now];
  for (const sighting of [...earlier].reverse()) {
    if (movement(sighting.corners, now.corners, frame) >= MOST_MOVEMENT) break;
    steady.unshift(sighting);
    if (now.time - sighting.time >= STEADY_MS) break;
  }
  return steady;
}

function glide({ outline, memory }: Shutter, { time, corners }: Sighting): Quad {
  const last = memory.steady.at(-1);
  if (!outline || !last) return corners;
  const lag = Math.exp((last.time - time) / GLIDE_MS);
  return mapQuad(corners, ({ x, y }, i) => ({
    x: x + (outline[i].x - x) * lag,
    y: y + (outline[i].y - y) * lag,
  }));
}

function withoutOutline(shutter: Shutter, { dark }: FrameReading, time: number): Shutter {
  const missingSince = shutter.memory.missingSince ?? time;
  if (shutter.outline && time - missingSince < LOST_AFTER_MS) {
    return { ...shutter, fire: false, memory: { ...shutter.memory, missingSince } };
  }
  return { ...IDLE_SHUTTER, guidance: dark ? 'tooDark' : 'looking' };
}

function guide(reading: FrameReading, corners: Quad, shot: Bytes | null): Guidance {
  if (shot && isSamePage(shot, reading.fingerprint)) return 'turnPage';
  if (reading.dark) return 'tooDark';
  if (overlapArea(corners, FULL_FRAME) < SMALLEST_AREA) return 'moveCloser';
  return reading.sharp ? 'holdStill' : 'outOfFocus';
}

/** The shutter after one more frame, which was taken at `time` milliseconds. */
export function advanceShutter(shutter: Shutter, reading: FrameReading, time: number): Shutter {
  const { corners, fingerprint, size } = reading;
  if (!corners) return withoutOutline(shutter, reading, time);

  const { hint, memory } = shutter;
  const guidance = guide(reading, corners, memory.shot);
  const turned = memory.inView !== null && !isSamePage(memory.inView, fingerprint);
  const counting = (state: Guidance): boolean => state === 'holdStill' || state === 'outOfFocus';
  const goesOn = counting(shutter.guidance) && counting(guidance) && !turned;
  const steady = keepSteady(goesOn ? memory.steady : [], { time, corners }, size);
  const countdown = guidance === 'holdStill' ? Math.min(1, (time - steady[0].time) / STEADY_MS) : 0;
  const searchedAt = hint.afresh || !hint.previous ? time : memory.searchedAt;
  const nextFrameAt = 2 * time - (memory.steady.at(-1)?.time ?? time);
  return {
    outline: glide(shutter, { time, corners }),
    guidance,
    countdown,
    fire: countdown === 1,
    hint: { previous: corners, afresh: nextFrameAt - searchedAt >= SEARCH_EVERY_MS },
    memory: { steady, inView: fingerprint, shot: memory.shot, missingSince: null, searchedAt },
  };
}

/** After any shot, automatic or manual: the page in view is not shot again. */
export function disarmShutter(shutter: Shutter): Shutter {
  const { memory } = shutter;
  if (!memory.inView) return shutter;
  return {
    ...shutter,
    guidance: 'turnPage',
    countdown: 0,
    fire: false,
    memory: { ...memory, shot: memory.inView },
  };
}
