import { createCanvas, Path2D } from '@napi-rs/canvas';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { strokeThrough } from '../../../../../test/support/marks';
import { inkDrawing, inkPath, runsOf } from './ink';

test('any strokes, a single dot too, make a drawing with a size', () => {
  const point = fc.record({ x: fc.nat(350), y: fc.nat(260) });
  const stroke = fc.array(point, { minLength: 1 }).map(strokeThrough);
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 1, maxLength: 3 }), (strokes) => {
      const { path, aspect } = inkDrawing(strokes);
      expect(path).toMatch(/^M[\d. MQZ]+Z$/);
      expect(aspect).toBeGreaterThan(0);
      expect(aspect).toBeLessThan(200);
    }),
    { seed: 6, examples: [[[strokeThrough([{ x: 9, y: 9 }])]]] },
  );
});

test('where strokes cross, or a dot lies on one, the ink has no hole', () => {
  const line = (dx: number, dy: number) =>
    strokeThrough([-3, -2, -1, 0, 1, 2, 3].map((i) => ({ x: 50 + i * dx, y: 50 + i * dy })));
  for (const second of [
    line(0, 10),
    line(0, -10),
    line(-10, 0),
    strokeThrough([{ x: 50, y: 50 }]),
  ]) {
    const surface = createCanvas(100, 100).getContext('2d');
    surface.fill(new Path2D(inkPath(line(10, 0)) + inkPath(second)));
    expect(surface.getImageData(50, 50, 1, 1).data[3]).toBe(255);
  }
});

test('a new point redraws only a short run, however long the stroke is', () => {
  const stroke = strokeThrough(Array.from({ length: 1010 }, (_, x) => ({ x, y: x % 7 })));
  const runs = runsOf(stroke);
  expect(runs.slice(0, -1)).toEqual(runsOf(stroke.slice(0, -1)).slice(0, -1));
  expect(Math.max(...runs.map(({ length }) => length))).toBeLessThan(50);
  expect(new Set(runs.flat()).size).toBe(stroke.length);
});
