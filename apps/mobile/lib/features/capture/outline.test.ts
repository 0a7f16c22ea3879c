import { FULL_FRAME, isConvex, turnBy } from '@flatleaf/engine/geometry/quad';
import type { Quad, Rotation } from '@flatleaf/engine/model/plane';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldTurn, moveHandle, turnOutline, unfoldTurn } from './outline';

const TILTED: Quad = [
  { x: 0.25, y: 0.25 },
  { x: 0.75, y: 0.25 },
  { x: 0.875, y: 0.75 },
  { x: 0.125, y: 0.75 },
];

test('no run of drags crosses the outline or takes it off the photo', () => {
  const reach = fc.double({ min: -1.5, max: 1.5, noNaN: true });
  const drag = fc.record({
    kind: fc.constantFrom('corner', 'edge'),
    index: fc.nat(3),
    x: reach,
    y: reach,
  });
  fc.assert(
    fc.property(fc.array(drag, { minLength: 8 }), (drags) => {
      const outline = drags.reduce((quad, each) => moveHandle(quad, each, each), FULL_FRAME);
      return (
        isConvex(outline) && outline.every(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1)
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('an edge slides along the sides next to it, which keeps the perspective', () => {
  const moved = moveHandle(TILTED, { kind: 'edge', index: 0 }, { x: 0.3, y: 0.25 });
  expect(moved).toEqual([{ x: 0.1875, y: 0.5 }, { x: 0.8125, y: 0.5 }, TILTED[2], TILTED[3]]);
});

test.each<Rotation>([0, 90, 180, 270])('a turn of %i° can be undone', (rotation) => {
  const crop = { corners: TILTED, rotation };
  expect(turnOutline({ corners: turnOutline(crop), rotation: turnBy(0, -rotation) })).toEqual(
    TILTED,
  );
  expect(unfoldTurn(foldTurn(crop))).toEqual(crop);
});
