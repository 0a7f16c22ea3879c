import { squareToQuad } from '../geometry/homography';
import { clamp } from '../geometry/quad';
import type { Quad, Size } from '../model/plane';
import {
  type ColourRaster,
  createColour,
  createGrey,
  type GreyRaster,
  OPAQUE,
  pixelsOf,
} from './raster';

/** Over so few pixels perspective is as good as linear, which spares a division for each. */
const SPAN = 32;
/** Positions are whole numbers of 65,536ths of a pixel. */
const UNIT = 0x10000;
const MARGIN = 0.001;

/**
 * Fills `to` from `start` up to `end`, sampling along a line. `x` and `y` count from the source
 * pixel at index `origin`, so that they fit in 32 bits however large the source is.
 */
type SpanFiller<Pixels> = (
  from: Pixels,
  stride: number,
  origin: number,
  x: number,
  y: number,
  dx: number,
  dy: number,
  to: Pixels,
  start: number,
  end: number,
) => void;

const fillGrey: SpanFiller<Uint8Array> = (from, stride, origin, x, y, dx, dy, to, start, end) => {
  for (let i = start; i < end; i++, x = (x + dx) | 0, y = (y + dy) | 0) {
    const at = (origin + Math.imul(y >> 16, stride) + (x >> 16)) | 0;
    const across = (x >> 8) & 255;
    const a = from[at];
    const c = from[(at + stride) | 0];
    const above = ((a << 8) + Math.imul(from[(at + 1) | 0] - a, across)) | 0;
    const below = ((c << 8) + Math.imul(from[(at + stride + 1) | 0] - c, across)) | 0;
    to[i] = ((above << 8) + Math.imul(below - above, (y >> 8) & 255) + 0x8000) >> 16;
  }
};

/** Red and blue lie far enough apart in a pixel to share one multiplication. */
function mix(a: number, b: number, share: number): number {
  const redBlue = Math.imul(a & 0xff00ff, 256 - share) + Math.imul(b & 0xff00ff, share) + 0x800080;
  const green = Math.imul(a & 0xff00, 256 - share) + Math.imul(b & 0xff00, share) + 0x8000;
  return ((redBlue >> 8) & 0xff00ff) | ((green >> 8) & 0xff00);
}

const fillColour: SpanFiller<Int32Array> = (from, stride, origin, x, y, dx, dy, to, start, end) => {
  for (let i = start; i < end; i++, x = (x + dx) | 0, y = (y + dy) | 0) {
    const at = (origin + Math.imul(y >> 16, stride) + (x >> 16)) | 0;
    const across = (x >> 8) & 255;
    const above = mix(from[at], from[(at + 1) | 0], across);
    const below = mix(from[(at + stride) | 0], from[(at + stride + 1) | 0], across);
    to[i] = OPAQUE | mix(above, below, (y >> 8) & 255);
  }
};

function warp<Pixels>(
  from: Pixels,
  source: Size,
  outline: Quad,
  to: Pixels,
  { width, height }: Size,
  fill: SpanFiller<Pixels>,
): void {
  const [a, b, c, d, e, f, g, h] = squareToQuad(outline);
  const stride = source.width;
  // Samples stop just short of the last row and column, so that each has four neighbours.
  const [lastX, lastY] = [source.width - 1 - MARGIN, source.height - 1 - MARGIN];
  const isInside = (x: number, y: number): boolean =>
    x > MARGIN && x < lastX && y > MARGIN && y < lastY;
  const fillFrom = (
    x: number,
    y: number,
    dx: number,
    dy: number,
    start: number,
    end: number,
  ): void =>
    fill(
      from,
      stride,
      (y | 0) * stride + (x | 0),
      (x * UNIT) & 0xffff,
      (y * UNIT) & 0xffff,
      (dx * UNIT) | 0,
      (dy * UNIT) | 0,
      to,
      start,
      end,
    );

  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    const [rowX, rowY, rowW] = [b * v + c, e * v + f, h * v + 1];
    for (let column = 0; column < width;) {
      const u = (column + 0.5) / width;
      const far = u + SPAN / width;
      const w = 1 / (g * u + rowW);
      const farW = 1 / (g * far + rowW);
      const x = (a * u + rowX) * w - 0.5;
      const y = (d * u + rowY) * w - 0.5;
      const farX = (a * far + rowX) * farW - 0.5;
      const farY = (d * far + rowY) * farW - 0.5;
      const length = isInside(x, y) && isInside(farX, farY) && column + SPAN <= width ? SPAN : 1;
      const start = row * width + column;
      fillFrom(
        clamp(x, 0, lastX),
        clamp(y, 0, lastY),
        (farX - x) / SPAN,
        (farY - y) / SPAN,
        start,
        start + length,
      );
      column += length;
    }
  }
}

/** Stretches an outline, in pixels of `source`, over a raster. Past its edge, the edge repeats. */
export function warpColour(source: ColourRaster, outline: Quad, size: Size): ColourRaster {
  const result = createColour(size);
  warp(pixelsOf(source), source, outline, pixelsOf(result), size, fillColour);
  return result;
}

export function warpGrey(source: GreyRaster, outline: Quad, size: Size): GreyRaster {
  const result = createGrey(size);
  warp(source.data, source, outline, result.data, size, fillGrey);
  return result;
}
