import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Mark, Placement, Redaction } from '../model/marks';
import type { Box, Point, Quad } from '../model/plane';
import type { Word } from '../model/words';
import { project, squareToQuad } from './homography';
import { visibleWords } from './marks';
import { boxCorners, distance, FULL_FRAME, isConvex, mapQuad } from './quad';
import { type Cut, recropMarks, recropWords } from './recrop';

const SEEDED = { seed: 6, numRuns: 200 };
const size = { width: 600, height: 800 };
const ids = { id: 'mark', pageId: 'page' };
const WHOLE = { x: 0, y: 0, w: 1, h: 1 };
const CARD = [0.28, 0.53].map((y) => ({ x: 0.3, y, w: 0.4, h: 0.19 }));

const share = (min: number, max: number) => fc.integer({ min, max }).map((n) => n / 100);
const point = fc.record({ x: share(10, 80), y: share(10, 80) });
/** A skewed outline that starts at any of its corners. */
const outline = fc
  .tuple(fc.array(share(0, 12), { minLength: 8, maxLength: 8 }), fc.nat(3))
  .map(([insets, turn]) => {
    const quad = mapQuad(FULL_FRAME, ({ x, y }, i) => ({
      x: Math.abs(x - insets[i]),
      y: Math.abs(y - insets[i + 4]),
    }));
    return mapQuad(quad, (_, i) => quad[(i + turn) % 4]);
  });

const pageCut = (corners: Quad, shape = size): Cut => ({
  sides: [{ corners, box: WHOLE }],
  size: shape,
});
const cardCut = (...outlines: Quad[]): Cut => ({
  sides: outlines.map((corners, i) => ({ corners, box: CARD[i] })),
  size,
});
const redaction = (box: Box): Redaction => ({
  ...ids,
  kind: 'redaction',
  corners: boxCorners(box),
});
const word = (text: string, box: Box, after: Word['after'] = ' '): Word => ({
  text,
  box,
  turn: 0,
  after,
});
const tick = (at: Point): Placement => ({
  ...ids,
  ...at,
  kind: 'tick',
  width: 0.1,
  aspect: 1,
  rotation: 20,
  colour: '#000000',
  path: '',
});
const pointsOf = (mark: Mark): Point[] =>
  'points' in mark ? mark.points : 'corners' in mark ? mark.corners : [mark];

test('every kind of mark stays on its spot of the original through any re-crop', () => {
  fc.assert(
    fc.property(outline, outline, point, (from, to, at) => {
      const marks: Mark[] = [
        tick(at),
        redaction({ ...at, w: 0.15, h: 0.05 }),
        {
          ...ids,
          kind: 'highlight',
          colour: '#ff0',
          width: 0.02,
          points: [at, { x: 0.5, y: 0.5 }],
        },
      ];
      const moved = recropMarks(marks, pageCut(from), pageCut(to));
      const before = marks.flatMap(pointsOf).map((each) => project(squareToQuad(from), each));
      const after = moved.flatMap(pointsOf).map((each) => project(squareToQuad(to), each));
      expect(Math.max(...before.map((each, i) => distance(each, after[i])))).toBeLessThan(1e-9);
      expect(isConvex((moved[1] as Redaction).corners)).toBe(true);
    }),
    SEEDED,
  );
});

test('a placement keeps its size and slant on the paper when the page changes shape', () => {
  const leftHalf = pageCut(boxCorners({ ...WHOLE, w: 0.5 }), { width: 750, height: 2000 });
  const [moved] = recropMarks([tick({ x: 0.2, y: 0.3 })], pageCut(FULL_FRAME), leftHalf);
  expect(moved).toMatchObject({
    x: expect.closeTo(0.4),
    y: expect.closeTo(0.3),
    width: expect.closeTo(0.2),
    rotation: expect.closeTo(20),
  });
});

test('a box across both sides of a card hides the same words however each side is re-cropped', () => {
  const cut = fc.tuple(outline, outline).map((outlines) => cardCut(...outlines));
  fc.assert(
    fc.property(cut, cut, cut, (...cuts) => {
      let marks: Mark[] = [redaction({ x: 0.38, y: 0.35, w: 0.11, h: 0.3 })];
      let words = [0.37, 0.62].flatMap((y) => [
        word('secret', { x: 0.4, y, w: 0.07, h: 0.01 }),
        word('open', { x: 0.54, y, w: 0.05, h: 0.01 }),
      ]);
      for (const i of [1, 2]) {
        marks = recropMarks(marks, cuts[i - 1], cuts[i]);
        words = recropWords(words, cuts[i - 1], cuts[i]);
        expect(words).toHaveLength(4);
        expect(visibleWords(words, marks).map(({ text }) => text)).not.toContain('secret');
      }
      expect(new Set(marks.map(({ id }) => id)).size).toBe(marks.length);
    }),
    SEEDED,
  );
});

test('a box that is cropped off the front of a card comes back with the paper that it hid', () => {
  const whole = cardCut(FULL_FRAME, FULL_FRAME);
  const tight = cardCut(boxCorners({ ...WHOLE, h: 0.5 }), FULL_FRAME);
  const box = { x: 0.4, y: 0.43, w: 0.1, h: 0.02 };
  const back = recropMarks(recropMarks([redaction(box)], whole, tight), tight, whole);
  expect(visibleWords([word('secret', box)], back)).toEqual([]);
});

test('words that are cropped away are dropped', () => {
  const words = [
    word('kept', { x: 0.1, y: 0.1, w: 0.1, h: 0.02 }),
    word('gone', { x: 0.7, y: 0.1, w: 0.1, h: 0.02 }),
  ];
  const left = recropWords(words, pageCut(FULL_FRAME), pageCut(boxCorners({ ...WHOLE, w: 0.5 })));
  expect(left).toMatchObject([
    { text: 'kept', box: { x: expect.closeTo(0.2), w: expect.closeTo(0.2) } },
  ]);
});

test('a redaction takes a word of which it covers one letter, and leaves its line end', () => {
  const words = [
    word('PIN', { x: 0.1, y: 0.1, w: 0.06, h: 0.02 }),
    word('4711', { x: 0.2, y: 0.1, w: 0.08, h: 0.02 }, '\n'),
  ];
  const lastFigure = redaction({ x: 0.26, y: 0.09, w: 0.05, h: 0.04 });
  expect(visibleWords(words, [lastFigure])).toMatchObject([{ text: 'PIN', after: '\n' }]);
});
