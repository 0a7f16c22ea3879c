import { expect, test } from 'vitest';

import { drawingOf, sharpLoop, tidyStroke } from './drawing';
import { boxCorners } from './quad';

const MARKER = 9;
const stroke = (yAt: (x: number) => number) =>
  Array.from({ length: 51 }, (_, i) => ({ x: 4 * i, y: yAt(4 * i) }));

test('a drawing is trimmed to its ink', () => {
  expect(drawingOf([boxCorners({ x: 30, y: 70, w: 200, h: 50 })], sharpLoop)).toEqual({
    path: 'M0 0L1000 0L1000 250L0 250Z',
    aspect: 0.25,
    span: 200,
  });
});

test('a wobbly stroke along a line becomes straight and level', () => {
  const [start, end, ...more] = tidyStroke(
    stroke((x) => 100 + 3 * Math.sin(x / 15)),
    MARKER,
  );
  expect([start.x, end.x, end.y, more]).toEqual([0, 200, start.y, []]);
});

test('a straight stroke along a slanted line keeps its slant', () => {
  expect(
    tidyStroke(
      stroke((x) => x / 20),
      MARKER,
    ),
  ).toEqual([
    { x: 0, y: 0 },
    { x: 200, y: 10 },
  ]);
});

test('a curve stays a curve, a stroke that doubles back keeps its reach, and a tap stays a dot', () => {
  expect(
    tidyStroke(
      stroke((x) => 40 * Math.sin(x / 60)),
      MARKER,
    ).length,
  ).toBeGreaterThan(8);
  expect(tidyStroke([...stroke(() => 0), { x: 20, y: 0 }], MARKER)).toContainEqual({
    x: 200,
    y: 0,
  });
  const dot = { x: 5, y: 5 };
  expect(tidyStroke([dot], MARKER)).toEqual([dot, dot]);
});
