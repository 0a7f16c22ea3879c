import { boundingBox, clamp, FULL_FRAME, mapQuad, scaleQuad } from '../geometry/quad';
import { withRows } from '../image/read';
import {
  type ColourRaster,
  fillWithGrey,
  type GreyRaster,
  longEdgeOf,
  luminance,
  pixelsOf,
  type RowSource,
} from '../image/raster';
import { warpColour, warpGrey } from '../image/warp';
import type { Quad, Size } from '../model/plane';
import type { Photo } from './layout';
import { naturalSize } from './proportions';
import { removeSlivers } from './slivers';

/** Sampling can shrink by this much before thin lines flicker. */
const SAFE_SHRINK = 1.25;

/** Reads only the part of the photo that the outline covers, and stretches it over `size`. */
function straighten<Pixels, Raster>(
  { bitmap, corners, lastUse }: Photo,
  size: Size,
  fillRow: (to: Pixels, row: Int32Array) => void,
  warp: (source: RowSource<Pixels>, outline: Quad, size: Size) => Raster,
): Raster {
  const outline = scaleQuad(corners, bitmap);
  const bounds = boundingBox(outline);
  const x = clamp(Math.floor(bounds.x) - 1, 0, bitmap.width - 1);
  const y = clamp(Math.floor(bounds.y) - 1, 0, bitmap.height - 1);
  const w = Math.min(Math.ceil(bounds.w) + 3, bitmap.width - x);
  const h = Math.min(Math.ceil(bounds.h) + 3, bitmap.height - y);

  const excess = longEdgeOf(naturalSize(bitmap, corners)) / longEdgeOf(size);
  const shrink = excess > SAFE_SHRINK ? excess : 1;
  // Sampling needs two pixels each way.
  const [width, height] = [w, h].map((side) => Math.max(2, Math.round(side / shrink)));
  const inPart = mapQuad(outline, (p) => ({
    x: ((p.x - x) * width) / w,
    y: ((p.y - y) * height) / h,
  }));
  const page = withRows(bitmap, { x, y, w, h }, { width, height }, (rows) =>
    warp({ width, height, copyRow: (row, to) => fillRow(to, rows(row)) }, inPart, size),
  );
  if (lastUse) bitmap.close();
  return page;
}

/** A full frame, whichever way it is turned, has no desk around it. */
function isCropped(corners: Quad): boolean {
  return !corners.every(({ x, y }) =>
    FULL_FRAME.some((corner) => corner.x === x && corner.y === y),
  );
}

/** The paper in a photo, as if seen from straight above. */
export function correctColour(photo: Photo, size: Size): ColourRaster {
  const page = cropOnly(photo, size);
  if (isCropped(photo.corners)) removeSlivers(pixelsOf(page), page, luminance);
  return page;
}

export function correctGrey(photo: Photo, size: Size): GreyRaster {
  const page = straighten(photo, size, fillWithGrey, warpGrey);
  if (isCropped(photo.corners)) removeSlivers(page.data, page, Number);
  return page;
}

/** The same with no pixel cleaned. */
export function cropOnly(photo: Photo, size: Size): ColourRaster {
  return straighten(photo, size, (to: Int32Array, row) => to.set(row), warpColour);
}
