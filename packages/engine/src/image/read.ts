import type { Box, Size } from '../model/plane';
import { blankSurface, moveToSurface, paint, readPixels, type Surface } from './codec';
import { type ColourRaster, createColour, fillWithGrey, pixelsOf, type RowSource } from './raster';
import { release } from './release';
import { type Rows, shrinkRows } from './shrink';

/** A strip stays in the processor's cache, where a whole photo would take two copies of 48 MB. */
const STRIP = 32;

function rowsOf(picture: CanvasImageSource, { x, y, w, h }: Box, size: Size): Rows {
  let top = 0;
  let strip: ColourRaster | undefined;
  const rows: Rows = (row) => {
    if (!strip || row >= top + STRIP) {
      if (strip) release(strip.data);
      top = row;
      const surface = blankSurface({ width: w, height: STRIP });
      surface.drawImage(picture, x, y + top, w, STRIP, 0, 0, w, STRIP);
      strip = readPixels(surface);
      // A canvas keeps alive what was drawn on it, even a bitmap that has been closed.
      release(surface);
    }
    return pixelsOf(strip).subarray((row - top) * w, (row - top + 1) * w);
  };
  return shrinkRows(rows, { width: w, height: h }, size);
}

/** A part of a picture, given in whole pixels, at its own size or a smaller one. */
export function readColour(
  picture: CanvasImageSource,
  part: Box,
  size: Size,
): RowSource<Int32Array> {
  const rows = rowsOf(picture, part, size);
  return { ...size, copyRow: (y, to) => to.set(rows(y)) };
}

export function readGrey(picture: CanvasImageSource, part: Box, size: Size): RowSource<Uint8Array> {
  const rows = rowsOf(picture, part, size);
  return { ...size, copyRow: (y, to) => fillWithGrey(to, rows(y)) };
}

/** A copy of a whole picture, at its own size or a smaller one. */
export function shrunk(picture: ImageBitmap | OffscreenCanvas, size: Size): Surface {
  const { width: w, height: h } = picture;
  if (w === size.width && h === size.height) return paint(picture, size);
  const copy = createColour(size);
  const [rows, pixels] = [rowsOf(picture, { x: 0, y: 0, w, h }, size), pixelsOf(copy)];
  for (let y = 0; y < size.height; y++) pixels.set(rows(y), y * size.width);
  return moveToSurface(copy);
}
