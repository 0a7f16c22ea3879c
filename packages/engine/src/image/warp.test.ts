import fc from 'fast-check';
import { expect, test } from 'vitest';

import { project, squareToQuad } from '../geometry/homography';
import { clamp, FULL_FRAME, mapQuad } from '../geometry/quad';
import { createColour, inRows, OPAQUE, pixelsOf, toGrey } from './raster';
import { warpColour, warpGrey } from './warp';

/** Red is the column and green the row. */
const source = createColour({ width: 256, height: 256 });
pixelsOf(source).forEach((_, i, pixels) => (pixels[i] = OPAQUE | i));
const rows = {
  ...source,
  copyRow: (y, to) => to.set(pixelsOf(source).subarray(256 * y, 256 * (y + 1))),
};
const size = { width: 301, height: 160 };

test('each pixel comes from where squareToQuad says, or from the nearest edge', () => {
  const shifts = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(shifts, fc.nat(3), (shift, turns) => {
      const outline = mapQuad(FULL_FRAME, (_, i) => ({
        x: 256 * FULL_FRAME[(i + turns) % 4].x + shift[i],
        y: 256 * FULL_FRAME[(i + turns) % 4].y + shift[i + 4],
      }));
      const map = squareToQuad(outline);
      const colour = warpColour(rows, outline, size);
      const [grey, expected] = [
        warpGrey(inRows(toGrey(source)), outline, size).data,
        toGrey(colour).data,
      ];
      let worst = 0;
      for (let i = 0; i < grey.length; i++) {
        const { x, y } = project(map, {
          x: ((i % size.width) + 0.5) / size.width,
          y: (Math.floor(i / size.width) + 0.5) / size.height,
        });
        const errors = [x, y].map((at, c) =>
          Math.abs(colour.data[4 * i + c] - clamp(at - 0.5, 0, 255)),
        );
        worst = Math.max(worst, ...errors, Math.abs(grey[i] - expected[i]));
      }
      expect(worst).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a full frame at its own size is copied exactly', () => {
  const outline = mapQuad(FULL_FRAME, ({ x, y }) => ({ x: 256 * x, y: 256 * y }));
  expect(warpColour(rows, outline, source).data.every((level, i) => level === source.data[i])).toBe(
    true,
  );
});
