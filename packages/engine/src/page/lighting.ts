import { createGrey, type GreyRaster, longEdgeOf } from '../image/raster';

/** Divides a page by the brightness of its paper, so that shadows go and paper is white. */
export function evenLighting(page: GreyRaster): GreyRaster {
  const { width, height, data } = page;
  const cell = Math.ceil(longEdgeOf(page) / 40);
  const columns = Math.ceil(width / cell) + 2;
  const paper = new Uint8Array(columns * (Math.ceil(height / cell) + 2)).fill(96);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const at = Math.round(y / cell) * columns + Math.round(x / cell);
      paper[at] = Math.max(paper[at], data[i]);
    }
  }
  const even = createGrey(page);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const at = Math.floor(y / cell) * columns + Math.floor(x / cell);
      const [u, v] = [(x % cell) / cell, (y % cell) / cell];
      const above = paper[at] * (1 - u) + paper[at + 1] * u;
      const below = paper[at + columns] * (1 - u) + paper[at + columns + 1] * u;
      even.data[i] = Math.min(255, (data[i] * 270) / (above * (1 - v) + below * v));
    }
  }
  return even;
}
