import { DRAWING_WIDTH, shapesOf } from '@flatleaf/engine/geometry/marks';
import { distance, isConvex, turnPoint, turnSize } from '@flatleaf/engine/geometry/quad';
import type { Redaction } from '@flatleaf/engine/model/marks';
import type { Point, Rotation } from '@flatleaf/engine/model/plane';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cornerOf, type Frame, FRAME_MARGIN, gripAt, pull, settle } from './frame';
import { lensOn, type Lie, moveLens, pagePointOf, WHOLE_PAGE } from './lens';
import { motionOf } from './motion';
import { findRoom, fitToFrame, fractionsOf, frameOf, stepFrame, whollyOnPage } from './placing';
import { frameAt, REDACTION, textProblem, TICK, writtenDate } from './stamps';

const SEEDED = { seed: 6, numRuns: 200 };
const size = { width: 300, height: 400 };

function lieAt(rotation: Rotation): Lie {
  const shown = turnSize(size, rotation);
  return {
    centre: { x: shown.width / 2, y: shown.height / 2 },
    room: shown,
    shown,
    size,
    rotation,
  };
}

const anyLie = fc.constantFrom<Rotation>(0, 90, 180, 270).map(lieAt);
const point = fc.record({
  x: fc.integer({ min: 20, max: 280 }),
  y: fc.integer({ min: 20, max: 280 }),
});
const anyFrame = fc
  .tuple(point, fc.integer({ min: 5, max: 150 }), fc.integer({ min: -179, max: 179 }), fc.boolean())
  .map(([at, width, rotation, stretchy]): Frame => ({
    id: '',
    ...at,
    width,
    height: width * 0.8,
    rotation,
    stretchy,
  }));
const expectSame = (a: Point, b: Point) => expect(distance(a, b)).toBeLessThan(1e-6);

test('a placement is drawn exactly into the frame that it was given', () => {
  fc.assert(
    fc.property(anyFrame, (frame) => {
      const [a, b, c, d, x, y] = shapesOf([fitToFrame(TICK.mark, frame, size)], size).fills[0]
        .matrix;
      const [w, h] = [DRAWING_WIDTH, DRAWING_WIDTH * 0.8];
      expectSame({ x, y }, cornerOf(frame, -1, -1));
      expectSame({ x: x + a * w + c * h, y: y + b * w + d * h }, cornerOf(frame, 1, 1));
    }),
    SEEDED,
  );
});

test('however its handle is pulled, a box keeps its far corner and never turns inside out', () => {
  fc.assert(
    fc.property(anyFrame, point, point, (frame, from, to) => {
      const pulled = pull({ frame, part: 'resize' }, motionOf([from], [to]), size);
      const box = fitToFrame(REDACTION.mark, pulled, size) as Redaction;
      expect(isConvex(box.corners)).toBe(true);
      expectSame(cornerOf(frameOf(box, size), -1, -1), cornerOf(frame, -1, -1));
    }),
    SEEDED,
  );
});

test('two corners stay under the two fingers that hold them', () => {
  fc.assert(
    fc.property(anyFrame, point, point, (frame, one, other) => {
      fc.pre(distance(one, other) > 10);
      const held = [cornerOf(frame, -1, -1), cornerOf(frame, 1, 1)];
      const pinched = pull({ frame, part: 'body' }, motionOf(held, [one, other]), size);
      expectSame(cornerOf(pinched, -1, -1), one);
      expectSame(cornerOf(pinched, 1, 1), other);
    }),
    SEEDED,
  );
});

test('at any rotation a touch finds the paper under it, which stays there while zooming', () => {
  fc.assert(
    fc.property(anyLie, point, (lie, at) => {
      const under = pagePointOf(at, WHOLE_PAGE, lie);
      expectSame(turnPoint(fractionsOf(under, size), lie.rotation), fractionsOf(at, lie.shown));
      const zoomed = moveLens(WHOLE_PAGE, { from: at, to: at, scale: 3, twist: 40 }, lie);
      expectSame(pagePointOf(at, zoomed, lie), under);
      expectSame(pagePointOf(lie.centre, lensOn(at, 20, lie), lie), at);
    }),
    SEEDED,
  );
});

test('at any rotation a new mark stands upright, and the arrow keys move it as the screen shows', () => {
  fc.assert(
    fc.property(anyLie, point, (lie, at) => {
      const shown = (each: Point) => turnPoint(fractionsOf(each, size), lie.rotation);
      const frame = frameAt(at, TICK, lie);
      for (const further of [cornerOf(frame, 1, 0), stepFrame(frame, 'right', lie)]) {
        expect(shown(further).x).toBeGreaterThan(shown(at).x);
        expect(shown(further).y).toBeCloseTo(shown(at).y, 6);
      }
    }),
    SEEDED,
  );
});

test('a line too long for the page is shrunk to fit on it', () => {
  const long = { ...TICK, size: { width: 90, height: 1 }, runsOn: true };
  const frame = whollyOnPage(frameAt({ x: 250, y: 50 }, long, lieAt(0)), size);
  expect([frame.x, frame.width]).toEqual([150, 300]);
});

test('a mark cannot be lost off the page, and one that is nearly level is set level', () => {
  const frame = { ...frameAt({ x: -80, y: 900 }, TICK, lieAt(0)), rotation: 2 };
  expect(settle(frame, size)).toMatchObject({ x: 0, y: 400, rotation: 0 });
});

test('a copy goes below its original, and a small mark and its handles can each be held', () => {
  const tick = { ...frameAt({ x: 100, y: 100 }, TICK, lieAt(0)), id: 'tick' };
  expect(findRoom(tick, [tick], lieAt(0)).y).toBeGreaterThan(tick.y + tick.height);
  const spots = [
    tick,
    cornerOf(tick, 1, 1, FRAME_MARGIN),
    cornerOf(tick, -1, -1, FRAME_MARGIN),
    { x: 160, y: 100 },
  ];
  expect(spots.map((at) => gripAt(at, [tick], 'tick', 1)?.part)).toEqual([
    'body',
    'resize',
    'turn',
    undefined,
  ]);
});

test('the date is written as the region writes it, and text must be there and fit a line', () => {
  const day = new Date(2027, 0, 8);
  expect(['en-US', 'de-DE', 'ja-JP'].map((locale) => writtenDate(day, locale))).toEqual([
    '01/08/2027',
    '08.01.2027',
    '2027/01/08',
  ]);
  expect([' ', '𠮷'.repeat(120), 'a'.repeat(121)].map(textProblem)).toEqual([
    'Type some text.',
    null,
    expect.stringContaining('120'),
  ]);
});
