import { expect, test } from 'vitest';

import { gripOf, turnToViewfinder } from './grip';

const [TALL, WIDE] = [
  { width: 3, height: 4 },
  { width: 4, height: 3 },
];

test('a phone held flat over a desk has no grip to tell', () => {
  expect(gripOf({ x: 2, y: -2, z: -9.4 })).toBeNull();
});

test.each([
  ['upright', { x: 0, y: -7, z: -7 }, TALL, 0],
  ['turned clockwise', { x: 7, y: 0, z: -7 }, WIDE, 270],
  ['turned anticlockwise', { x: -7, y: 0, z: -7 }, WIDE, 90],
  ['upside down', { x: 0, y: 7, z: -7 }, TALL, 180],
])('a still from a phone held %s is turned to match the viewfinder', (_, gravity, still, turn) => {
  expect(turnToViewfinder(still, TALL, gripOf(gravity))).toBe(turn);
});
