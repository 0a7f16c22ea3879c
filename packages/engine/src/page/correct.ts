import { boundingBox, clamp, FULL_FRAME, mapQuad, scaleQuad } from '../geometry/quad';
import { paint, readPixels } from '../image/codec';
import {
  type ColourRaster,
  type GreyRaster,
  longEdgeOf,
  luminance,
  pixelsOf,
  toGrey,
} from '../image/raster';
import { warpColour, warpGrey } from '../image/warp';
import type { Quad, Size } from '../model/plane';
import type { Photo } from './layout';
import { naturalSize } from './proportions';
import { removeSlivers } from './slivers';

/** Sampling can shrink by this much before thin lines flicker. */
const SAFE_SHRINK = 1.25;

/** The part of the photo that the outline covers, shrunk first if sampling alone would alias. */
function readOutline(
  { bitmap, corners }: Photo,
  size: Size,
): { source: ColourRaster; outline: Quad } {
  const shrink = longEdgeOf(naturalSize(bitmap, corners)) / longEdgeOf(size);
  const scale = shrink > SAFE_SHRINK ? 1 / shrink : 1;
  const whole = {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  };
  const outline = scaleQuad(corners, whole);
  const bounds = boundingBox(outline);
  const x = clamp(Math.floor(bounds.x) - 1, 0, whole.width - 1);
  const y = clamp(Math.floor(bounds.y) - 1, 0, whole.height - 1);
  const w = Math.min(Math.ceil(bounds.w) + 3, whole.width - x);
  const h = Math.min(Math.ceil(bounds.h) + 3, whole.height - y);
  return {
    source: readPixels(paint(bitmap, whole, { x, y, w, h })),
    outline: mapQuad(outline, (corner) => ({ x: corner.x - x, y: corner.y - y })),
  };
}

/** A full frame, whichever way it is turned, has no desk around it. */
function isCropped(corners: Quad): boolean {
  return !corners.every(({ x, y }) =>
    FULL_FRAME.some((corner) => corner.x === x && corner.y === y),
  );
}

/** The paper in a photo, as if seen from straight above. */
export function correctColour(photo: Photo, size: Size): ColourRaster {
  const { source, outline } = readOutline(photo, size);
  const page = warpColour(source, outline, size);
  if (isCropped(photo.corners)) removeSlivers(pixelsOf(page), page, luminance);
  return page;
}

export function correctGrey(photo: Photo, size: Size): GreyRaster {
  const { source, outline } = readOutline(photo, size);
  const page = warpGrey(toGrey(source), outline, size);
  if (isCropped(photo.corners)) removeSlivers(page.data, page, Number);
  return page;
}

/** The same with no pixel cleaned. */
export function cropOnly(photo: Photo, size: Size): ColourRaster {
  const { source, outline } = readOutline(photo, size);
  return warpColour(source, outline, size);
}
