import { readFrame } from '@flatleaf/engine/detect/watch';
import { mapQuad } from '@flatleaf/engine/geometry/quad';
import { describe, expect, test } from 'vitest';

import { deskFrame } from '../../../../../test/support/photos';
import { advanceShutter, disarmShutter, IDLE_SHUTTER } from './shutter';

/** Real readings of a scene, as a hand holds the phone: shaking, noisy and drifting in exposure. */
function filmed(scene = {}, takes = 4) {
  const readings = Array.from({ length: takes }, (_, take) => {
    const shift = { x: Math.sin(take * 2) / 200, y: Math.cos(take * 3) / 200 };
    const pose = { ...scene.pose, shift, turn: take / 5 };
    const frame = deskFrame({ noise: 0.25, noiseSeed: take, dimness: take / 12, ...scene, pose });
    return readFrame(frame, { previous: null });
  });
  let shown = 0;
  return () => readings[shown++ % takes];
}

/** Shows a frame every `gap` milliseconds and shoots whenever the shutter says so. */
function watch(readingAt, gap, duration, shutter = IDLE_SHUTTER) {
  const [shots, states] = [[], []];
  for (let time = 0; time <= duration; time += gap) {
    shutter = advanceShutter(shutter, readingAt(time), time);
    states.push(shutter);
    if (!shutter.fire) continue;
    shots.push(time);
    shutter = disarmShutter(shutter);
  }
  return { shots, states, guidance: shutter.guidance };
}

function moved(reading, pixels) {
  const corners = mapQuad(reading.corners, ({ x, y }) => ({ x: x + pixels / 480, y }));
  return { ...reading, corners };
}

const pagesOf = (kind) => [1, 2, 3, 4, 5].map((number) => filmed({ page: { kind, number } }, 2));
const stacks = { letter: pagesOf('letter'), invoice: pagesOf('invoice') };
const page = filmed();
const still = page();
const blurred = filmed({ blur: 3 });
const emptyDesk = filmed({ page: null }, 1);
const underThumb = filmed({ hand: true, shadow: 0.5 }, 2);

describe.each([33, 700, 2500])('with a frame every %i ms', (gap) => {
  const oneSecond = Math.ceil(1000 / gap) * gap;

  test('a page left lying is shot once, on the first frame after a second', () => {
    expect(watch(page, gap, 10_000)).toMatchObject({ shots: [oneSecond], guidance: 'turnPage' });
  });

  test.each(['letter', 'invoice'])(
    'each similar %s is shot though no frame shows the turn',
    (kind) => {
      const { shots } = watch((time) => stacks[kind][Math.floor(time / 7500)](), gap, 37_000);
      expect(shots.map((time) => Math.floor(time / 7500))).toEqual([0, 1, 2, 3, 4]);
      expect(Math.min(...shots.map((time) => time % 7500))).toBeGreaterThanOrEqual(1000);
    },
  );

  test('steady but blurred frames are never shot', () => {
    expect(watch(blurred, gap, 10_000)).toMatchObject({ shots: [], guidance: 'outOfFocus' });
  });

  test.each([
    ['refocusing', blurred, 1],
    ['a thumb and its shadow', underThumb, 1],
    ['being taken away', emptyDesk, 2],
  ])('the same page after %s', (_, interlude, count) => {
    const readingAt = (time) => (time > 4000 && time < 9000 ? interlude() : page());
    expect(watch(readingAt, gap, 15_000).shots).toHaveLength(count);
  });

  test('one dropped frame neither hides the outline nor re-arms the shutter', () => {
    const readingAt = (time) => (time === 2 * oneSecond ? emptyDesk() : page());
    const { shots, states } = watch(readingAt, gap, 15_000);
    expect(shots).toHaveLength(1);
    expect(states.every(({ outline }) => outline)).toBe(true);
  });
});

// The frame's diagonal is 800 pixels, so 2% is 16.
test.each([
  [15, 1],
  [17, 0],
])('a page drifting %i pixels a second is shot %i times', (speed, count) => {
  expect(watch((time) => moved(still, (speed * time) / 1000), 50, 3000).shots).toHaveLength(count);
});

test('a jolt starts the second again, even if the page comes back', () => {
  expect(watch((time) => moved(still, time === 500 ? 30 : 0), 50, 3000).shots).toEqual([1550]);
});

test('the countdown runs with the time', () => {
  expect(watch(page, 250, 1000).states.map(({ countdown }) => countdown)).toEqual([
    0, 0.25, 0.5, 0.75, 1,
  ]);
});

test.each([
  ['moveCloser', { pose: { fill: 0.44 } }],
  ['tooDark', { dimness: 0.87, noise: 0.1 }],
])('an outlined page waits with the guidance %s', (guidance, scene) => {
  const { shots, states } = watch(filmed(scene, 1), 100, 3000);
  expect(shots).toEqual([]);
  expect(states.at(-1)).toMatchObject({ guidance, outline: expect.any(Array), countdown: 0 });
});

test('a manual shot disarms the shutter', () => {
  const afterShot = disarmShutter(advanceShutter(IDLE_SHUTTER, page(), -100));
  expect(watch(page, 100, 5000, afterShot)).toMatchObject({ shots: [], guidance: 'turnPage' });
});

test('the drawn outline damps jitter and settles on the page', () => {
  const jitter = (time) => moved(still, time < 1000 && time % 100 ? 4 : 0);
  const drawn = watch(jitter, 50, 2000).states.map(({ outline }) => outline[0].x * 480);
  expect(Math.abs(drawn[11] - drawn[10])).toBeLessThan(1.5);
  expect(drawn.at(-1)).toBeCloseTo(still.corners[0].x * 480);
});

test('the engine is asked to search the whole frame once a second', () => {
  expect(watch(page, 50, 5000).states.filter(({ hint }) => hint.afresh)).toHaveLength(5);
});
