import { pixelsOf, type ColourRaster } from '../image/raster';
import type { Quad } from '../model/plane';
import type { Cues } from './cues';
import type { Evidence } from './evidence';
import { depthInside, sidesOf } from './line';
import { PRINT_CELL } from './print';

/** The sine of the most that a flatbed skews a page. */
const SQUARE = 0.04;

/** A lens never gives this share of a picture exactly one colour. */
const FLAT_SHARE = 0.25;
const SAMPLE_EVERY = 97;

function hasFlatColour(picture: ColourRaster): boolean {
  const pixels = pixelsOf(picture);
  const counts = new Map<number, number>();
  for (let i = 0; i < pixels.length; i += SAMPLE_EVERY) {
    counts.set(pixels[i], (counts.get(pixels[i]) ?? 0) + 1);
  }
  return Math.max(...counts.values()) * SAMPLE_EVERY > FLAT_SHARE * pixels.length;
}

/**
 * Whether an outline is only a picture, table or panel in a scan or a screenshot: it sits square on
 * flat colour, and is not a light sheet with a bare desk all round it.
 */
export function isPartOfFlatImage(
  picture: ColourRaster,
  { print }: Evidence,
  corners: Quad,
  { borders, lighter }: Cues,
): boolean {
  const sides = sidesOf(corners);
  if (sides.some(({ dx, dy }) => Math.abs(dx * dy) > SQUARE)) return false;
  const bareDesk = print.every((spot) => depthInside(sides, spot) > -PRINT_CELL);
  return !(bareDesk && borders === 0 && lighter > 0) && hasFlatColour(picture);
}
