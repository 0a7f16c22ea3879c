import { type Homography, project, squareToQuad } from '../geometry/homography';
import { boundingBox, boxCorners, clamp } from '../geometry/quad';
import type { Box, Quad, Size } from '../model/plane';
import {
  type ColourRaster,
  createColour,
  createGrey,
  type GreyRaster,
  OPAQUE,
  pixelsOf,
  type RowSource,
} from './raster';
import { release } from './release';

/** Positions are whole numbers of 65,536ths of a pixel. */
const UNIT = 0x10000;
const MARGIN = 0.001;
/** How many tiles high the band of source rows is. A lower one would be moved more often. */
const BAND_TILES = 3;

/** A square of the result, and the source's rows that it samples, from `top` up to `bottom`. */
interface Tile extends Box {
  top: number;
  bottom: number;
}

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

/** In the order in which the source's rows reach them. */
function tilesOf(map: Homography, source: Size, { width, height }: Size): Tile[] {
  // Over so few pixels perspective is as good as linear, which spares a division for each.
  const side = Math.ceil(Math.sqrt(width));
  const tiles: Tile[] = [];
  for (let y = 0; y < height; y += side) {
    for (let x = 0; x < width; x += side) {
      const [w, h] = [Math.min(side, width - x), Math.min(side, height - y)];
      const reach = boundingBox(
        boxCorners({ x, y, w, h }).map((corner) =>
          project(map, { x: (corner.x + 0.5) / width, y: (corner.y + 0.5) / height }),
        ),
      );
      const top = clamp(Math.floor(reach.y) - 1, 0, source.height - 2);
      tiles.push({
        x,
        y,
        w,
        h,
        top,
        bottom: clamp(Math.ceil(reach.y + reach.h) + 2, 2, source.height),
      });
    }
  }
  return tiles.sort((one, other) => one.top - other.top);
}

/** Holds only a band of the source, which moves down as the tiles that need it are filled. */
function warp<Pixels extends Uint8Array<ArrayBuffer> | Int32Array<ArrayBuffer>>(
  source: RowSource<Pixels>,
  outline: Quad,
  to: Pixels,
  size: Size,
  Band: new (length: number) => Pixels,
  fill: SpanFiller<Pixels>,
): void {
  const { width, height } = size;
  const map = squareToQuad(outline);
  const [a, b, c, d, e, f, g, h] = map;
  const tiles = tilesOf(map, source, size);
  const tallest = tiles.reduce((most, { top, bottom }) => Math.max(most, bottom - top), 0);
  const rowsHeld = Math.min(source.height, BAND_TILES * tallest);
  const stride = source.width;
  const band = new Band(rowsHeld * stride);
  const from = new DataView(band.buffer);
  // Samples stop just short of the last row and column, so that each has four neighbours.
  const [lastX, lastY] = [source.width - 1 - MARGIN, source.height - 1 - MARGIN];
  const isInside = (x: number, y: number): boolean =>
    x > MARGIN && x < lastX && y > MARGIN && y < lastY;

  function fillRow(row: number, left: number, right: number, bandTop: number): void {
    const v = (row + 0.5) / height;
    const [rowX, rowY, rowW] = [b * v + c, e * v + f, h * v + 1];
    for (let column = left; column < right;) {
      const span = right - column;
      const u = (column + 0.5) / width;
      const far = (right + 0.5) / width;
      const w = 1 / (g * u + rowW);
      const farW = 1 / (g * far + rowW);
      const x = (a * u + rowX) * w - 0.5;
      const y = (d * u + rowY) * w - 0.5;
      const farX = (a * far + rowX) * farW - 0.5;
      const farY = (d * far + rowY) * farW - 0.5;
      const length = isInside(x, y) && isInside(farX, farY) ? span : 1;
      const atX = clamp(x, 0, lastX);
      const atY = clamp(y, 0, lastY);
      const origin = ((atY | 0) - bandTop) * stride + (atX | 0);
      const dx = (((farX - x) * UNIT) / span) | 0;
      const dy = (((farY - y) * UNIT) / span) | 0;
      const start = row * width + column;
      fill(from, stride, origin, fraction(atX), fraction(atY), dx, dy, to, start, start + length);
      column += length;
    }
  }

  let bandTop = 0;
  let unread = 0;
  for (const tile of tiles) {
    if (tile.bottom > bandTop + rowsHeld) {
      band.copyWithin(0, (tile.top - bandTop) * stride);
      bandTop = tile.top;
    }
    for (unread = Math.max(unread, bandTop); unread < tile.bottom; unread++) {
      source.copyRow(unread, band.subarray((unread - bandTop) * stride) as Pixels);
    }
    for (let row = tile.y; row < tile.y + tile.h; row++)
      fillRow(row, tile.x, tile.x + tile.w, bandTop);
  }
  release(band);
}

/** Stretches an outline, in pixels of `source`, over a raster. Past its edge, the edge repeats. */
export function warpColour(source: RowSource<Int32Array>, outline: Quad, size: Size): ColourRaster {
  const result = createColour(size);
  warp(source, outline, pixelsOf(result), size, Int32Array, fillColour);
  return result;
}

export function warpGrey(source: RowSource<Uint8Array>, outline: Quad, size: Size): GreyRaster {
  const result = createGrey(size);
  warp(source, outline, result.data, size, Uint8Array, fillGrey);
  return result;
}
