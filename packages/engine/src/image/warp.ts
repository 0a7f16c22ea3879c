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

/** Positions are whole numbers of 65,536ths of a pixel. */
const UNIT = 0x10000;
const MARGIN = 0.001;

/**
 * Fills `to` from `start` up to `end`, sampling along a line. `x` and `y` count from the source
 * pixel at index `origin`, so that they fit in 32 bits however large the source is.
 */
type SpanFiller<Pixels> = (
  from: DataView,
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

/** The low byte of each half of a number. In a colour pixel those are red and blue. */
const HALVES = 0xff00ff;

/** 256 times the point that lies `share` 256ths of the way from `a` to `b`. */
function blend(a: number, b: number, share: number): number {
  return ((a << 8) + Math.imul(b - a, share)) | 0;
}

const fillGrey: SpanFiller<Uint8Array> = (from, stride, origin, x, y, dx, dy, to, start, end) => {
  for (let i = start; i < end; i++, x = (x + dx) | 0, y = (y + dy) | 0) {
    const at = (origin + Math.imul(y >> 16, stride) + (x >> 16)) | 0;
    // The rows above and below lie in the two halves of a number, and share one multiplication.
    const square = from.getUint16(at, true) | (from.getUint16((at + stride) | 0, true) << 16);
    const rows = blend(square & HALVES, (square >> 8) & HALVES, (x >> 8) & 255);
    to[i] = (blend(rows & 0xffff, rows >>> 16, (y >> 8) & 255) + 0x8000) >> 16;
  }
};

function mix(a: number, b: number, share: number): number {
  const redBlue = blend(a & HALVES, b & HALVES, share) + 0x800080;
  const green = blend(a & 0xff00, b & 0xff00, share) + 0x8000;
  return ((redBlue >> 8) & HALVES) | ((green >> 8) & 0xff00);
}

const fillColour: SpanFiller<Int32Array> = (from, stride, origin, x, y, dx, dy, to, start, end) => {
  for (let i = start; i < end; i++, x = (x + dx) | 0, y = (y + dy) | 0) {
    const at = (origin + Math.imul(y >> 16, stride) + (x >> 16)) << 2;
    const under = (at + (stride << 2)) | 0;
    const across = (x >> 8) & 255;
    const above = mix(from.getInt32(at, true), from.getInt32((at + 4) | 0, true), across);
    const below = mix(from.getInt32(under, true), from.getInt32((under + 4) | 0, true), across);
    to[i] = OPAQUE | mix(above, below, (y >> 8) & 255);
  }
};

function fraction(position: number): number {
  return (position * UNIT) & (UNIT - 1);
}

function warp<Pixels>(
  source: GreyRaster | ColourRaster,
  outline: Quad,
  to: Pixels,
  { width, height }: Size,
  fill: SpanFiller<Pixels>,
): void {
  const [a, b, c, d, e, f, g, h] = squareToQuad(outline);
  const from = new DataView(source.data.buffer, source.data.byteOffset);
  const stride = source.width;
  // Over so few pixels perspective is as good as linear, which spares a division for each.
  const span = Math.ceil(Math.sqrt(width));
  // Samples stop just short of the last row and column, so that each has four neighbours.
  const [lastX, lastY] = [source.width - 1 - MARGIN, source.height - 1 - MARGIN];
  const isInside = (x: number, y: number): boolean =>
    x > MARGIN && x < lastX && y > MARGIN && y < lastY;

  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    const [rowX, rowY, rowW] = [b * v + c, e * v + f, h * v + 1];
    for (let column = 0; column < width;) {
      const u = (column + 0.5) / width;
      const far = u + span / width;
      const w = 1 / (g * u + rowW);
      const farW = 1 / (g * far + rowW);
      const x = (a * u + rowX) * w - 0.5;
      const y = (d * u + rowY) * w - 0.5;
      const farX = (a * far + rowX) * farW - 0.5;
      const farY = (d * far + rowY) * farW - 0.5;
      const length = isInside(x, y) && isInside(farX, farY) ? Math.min(span, width - column) : 1;
      const atX = clamp(x, 0, lastX);
      const atY = clamp(y, 0, lastY);
      const origin = (atY | 0) * stride + (atX | 0);
      const dx = (((farX - x) * UNIT) / span) | 0;
      const dy = (((farY - y) * UNIT) / span) | 0;
      const start = row * width + column;
      fill(from, stride, origin, fraction(atX), fraction(atY), dx, dy, to, start, start + length);
      column += length;
    }
  }
}

/** Stretches an outline, in pixels of `source`, over a raster. Past its edge, the edge repeats. */
export function warpColour(source: ColourRaster, outline: Quad, size: Size): ColourRaster {
  const result = createColour(size);
  warp(source, outline, pixelsOf(result), size, fillColour);
  return result;
}

export function warpGrey(source: GreyRaster, outline: Quad, size: Size): GreyRaster {
  const result = createGrey(size);
  warp(source, outline, result.data, size, fillGrey);
  return result;
}
