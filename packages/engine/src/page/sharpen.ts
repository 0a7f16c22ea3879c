import {
  type ColourRaster,
  greater,
  lesser,
  longEdgeOf,
  OPAQUE,
  pixelsOf,
  toGrey,
} from '../image/raster';
import { release } from '../image/release';

/** About the width of a pen's line, as a share of the long edge. */
const REACH = 0.0012;
/** Differences of fewer levels are grain. */
const GRAIN = 6;

/** Darkens thin strokes, in place. Nothing is lightened, so no halo forms. */
export function sharpen(page: ColourRaster): ColourRaster {
  const { width, height, data } = toGrey(page);
  const pixels = pixelsOf(page);
  const across = Math.ceil(REACH * longEdgeOf(page));
  const down = across * width;
  for (let y = across; y < height - across; y++) {
    for (let i = y * width + across, end = (y + 1) * width - across; i < end; i++) {
      const sides = lesser(data[i - across], data[i + across]);
      const dip = greater(sides, lesser(data[i - down], data[i + down])) - data[i] - GRAIN;
      if (dip <= 0) continue;
      const kept = 256 - ((3 * dip) >> 2);
      const redBlue = (Math.imul(pixels[i] & 0xff00ff, kept) >> 8) & 0xff00ff;
      pixels[i] = OPAQUE | redBlue | ((Math.imul(pixels[i] & 0xff00, kept) >> 8) & 0xff00);
    }
  }
  release(data);
  return page;
}
