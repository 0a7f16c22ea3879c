import { FULL_FRAME, scaleQuad } from '../geometry/quad';
import { luminance, pixelsOf, type ColourRaster } from '../image/raster';
import type { Quad } from '../model/plane';
import type { Evidence } from './evidence';
import type { Cues } from './judge';
import { depthInside, sidesOf, type Line } from './line';
import { PRINT_CELL } from './print';

/** The sine of the most that a flatbed skews a page. */
const SQUARE = 0.04;

/** An outline within this many pixels of the border all round is the rim of the image itself. */
const RIM = 4;

/** A camera exposes a white desk as grey. Only a scanner or a screen makes it this bright. */
const PURE_WHITE = 245;
const SAMPLE_EVERY = 97;

function pixelsOutside(picture: ColourRaster, sides: Line[]): number[] {
  const pixels = pixelsOf(picture);
  const outside: number[] = [];
  for (let i = 0; i < pixels.length; i += SAMPLE_EVERY) {
    const inScene = { x: (i % picture.width) / 2, y: i / picture.width / 2 };
    if (depthInside(sides, inScene) < 0) outside.push(pixels[i]);
  }
  return outside;
}

/**
 * Whether an outline is only a picture, table or panel in a scan or a screenshot. Those sit square
 * on pure white, or on a colour flatter than any lens gives that is not just a bare desk.
 */
export function isPartOfFlatImage(
  picture: ColourRaster,
  { scene, print }: Evidence,
  corners: Quad,
  { borders, lighter }: Cues,
): boolean {
  const sides = sidesOf(corners);
  if (sides.some(({ dx, dy }) => Math.abs(dx * dy) > SQUARE)) return false;
  if (scaleQuad(FULL_FRAME, scene).every((corner) => depthInside(sides, corner) > -RIM))
    return true;
  const outside = pixelsOutside(picture, sides).sort((a, b) => a - b);
  const mostly = (test: (pixel: number) => boolean): boolean =>
    outside.filter(test).length > outside.length / 2;
  if (mostly((pixel) => luminance(pixel) >= PURE_WHITE)) return true;
  const isLoneSheet =
    borders < 2 && lighter > 0 && print.every((spot) => depthInside(sides, spot) > -PRINT_CELL);
  return !isLoneSheet && mostly((pixel) => pixel === outside[outside.length >> 1]);
}
