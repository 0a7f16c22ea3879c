import type { Box, Size } from '../model/plane';
import { blankSurface, paint, readPixels, type Surface, toSurface } from './codec';
import {
  type ColourRaster,
  createColour,
  createGrey,
  fillWithGrey,
  type GreyRaster,
  pixelsOf,
} from './raster';
import { type Rows, shrinkRows } from './shrink';

/** A strip stays in the processor's cache, where a whole photo would take two copies of 48 MB. */
const STRIP = 32;

function rowsOf(picture: CanvasImageSource, { x, y, w, h }: Box, size: Size): Rows {
  const surface = blankSurface({ width: w, height: STRIP });
  let top = -STRIP;
  let strip: Int32Array;
  const rows: Rows = (row) => {
    if (row >= top + STRIP) {
      top = row;
      surface.fillRect(0, 0, w, STRIP);
      surface.drawImage(picture, x, y + top, w, STRIP, 0, 0, w, STRIP);
      strip = pixelsOf(readPixels(surface));
    }
    return strip.subarray((row - top) * w, (row - top + 1) * w);
  };
  return shrinkRows(rows, { width: w, height: h }, size);
}

/** A part of a picture, given in whole pixels, at its own size or a smaller one. */
export function readColour(picture: CanvasImageSource, part: Box, size: Size): ColourRaster {
  const colour = createColour(size);
  const [rows, pixels] = [rowsOf(picture, part, size), pixelsOf(colour)];
  for (let y = 0; y < size.height; y++) pixels.set(rows(y), y * size.width);
  return colour;
}

/** A copy of a whole picture, at its own size or a smaller one. */
export function shrunk(picture: ImageBitmap | OffscreenCanvas, size: Size): Surface {
  const { width: w, height: h } = picture;
  if (w === size.width && h === size.height) return paint(picture, size);
  return toSurface(readColour(picture, { x: 0, y: 0, w, h }, size));
}

export function readGrey(picture: CanvasImageSource, part: Box, size: Size): GreyRaster {
  const grey = createGrey(size);
  const rows = rowsOf(picture, part, size);
  for (let y = 0; y < size.height; y++) fillWithGrey(grey.data.subarray(y * size.width), rows(y));
  return grey;
}
