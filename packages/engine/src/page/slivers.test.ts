import { expect, test } from 'vitest';

import { type Area, drawnPage, fill, levelOf, PAGE } from '../../../../test/support/rasters';
import { type ColourRaster, luminance, pixelsOf } from '../image/raster';
import { removeSlivers } from './slivers';

function cleaned(page: ColourRaster) {
  removeSlivers(pixelsOf(page), page, luminance);
  return page;
}

test.each([
  ['a dark desk beside paper', '#dcdcdc', '#403020', 0xdc],
  ['a white desk beside a dark card', '#303030', '#f0f0f0', 0x30],
])('%s is painted out', (_, paper, desk, level) => {
  const page = drawnPage(paper, (surface) => {
    fill(surface, desk, [0, 0, 840, 4]);
    surface.ellipse(840, 600, 14, 500, 0, 0, 2 * Math.PI);
    surface.fill();
  });
  expect(levelOf(cleaned(page), PAGE)).toBeCloseTo(level, 2);
});

test('print that touches the edge, or runs beside it, stays', () => {
  const printed: Area[] = [
    [0, 100, 12, 14],
    [0, 300, 840, 2],
    [0, 800, 840, 200],
    [100, 12, 600, 2],
  ];
  const page = drawnPage('#dcdcdc', (surface) =>
    printed.forEach((area) => fill(surface, '#000000', area)),
  );
  expect(levelOf(cleaned(page), ...printed)).toBe(0);
});
