import type { Box, Size } from '../model/plane';
import { blankSurface, moveToSurface, paint, readPixels, type Surface } from './codec';
import { createColour, pixelsOf } from './raster';
import { release } from './release';
import { type Rows, shrinkRows } from './shrink';

/** A strip stays in the processor's cache, where a whole photo would take two copies of 48 MB. */
const STRIP = 64;

/** Lends the rows of a part of a picture, given in whole pixels, at its own size or a smaller one. */
export function withRows<Result>(
  picture: CanvasImageSource,
  { x, y, w, h }: Box,
  size: Size,
  use: (rows: Rows) => Result,
): Result {
  const surface = blankSurface({ width: w, height: STRIP });
  let top = 0;
  let strip: Int32Array<ArrayBuffer> | undefined;
  const rows: Rows = (row) => {
    if (!strip || row >= top + STRIP) {
      if (strip) release(strip);
      top = row;
      surface.fillRect(0, 0, w, STRIP);
      surface.drawImage(picture, x, y + top, w, STRIP, 0, 0, w, STRIP);
      strip = pixelsOf(readPixels(surface));
    }
    return strip.subarray((row - top) * w, (row - top + 1) * w);
  };
  const result = use(shrinkRows(rows, { width: w, height: h }, size));
  // A canvas keeps alive what was drawn on it, even a bitmap that has been closed.
  release(surface);
  return result;
}

/** A copy of a whole picture, at its own size or a smaller one. */
export function shrunk(picture: ImageBitmap | OffscreenCanvas, size: Size): Surface {
  const { width: w, height: h } = picture;
  if (w === size.width && h === size.height) return paint(picture, size);
  const copy = createColour(size);
  const pixels = pixelsOf(copy);
  withRows(picture, { x: 0, y: 0, w, h }, size, (rows) => {
    for (let y = 0; y < size.height; y++) pixels.set(rows(y), y * size.width);
  });
  return moveToSurface(copy);
}
