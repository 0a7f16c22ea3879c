import { clamp } from '../geometry/quad';
import { quantile } from '../image/grid';
import { greater, type ColourRaster } from '../image/raster';
import type { Point, Size } from '../model/plane';
import { soften } from './soften';

/** A picture at half size and standard exposure, taken apart for the search for a page. */
export interface Scene extends Size {
  /** Brightness, print and all. */
  grey: Int16Array;
  /** Brightness, redness and blueness once print is wiped away, leaving bare surfaces. */
  bare: Int16Array[];
  /** How much brighter this is than the picture. */
  gain: number;
}

/** A scene counts in sixteenths of a picture's levels: whole numbers are quicker than fractions. */
export const LEVEL = 16;

/** A scene's brightest surface. */
export const WHITE = 220 * LEVEL;
const MOST_GAIN = 3;

/** Tint counts double: it tells paper from a pale desk, and shadows leave it alone. */
const TINT_WEIGHT = 2;

/** Where a point, or the nearest one in view, is in a scene's planes. */
export function placeOf({ width, height }: Size, { x, y }: Point): number {
  return clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1);
}

/**
 * Each pixel becomes the greatest of five in its row, or the least if `flip` is all ones. Rows
 * become columns, so that a second call does the other direction.
 */
function extremeOfFive(from: Int32Array, to: Int32Array, length: number, flip: number): void {
  const rows = from.length / length;
  for (let row = 0; row < rows; row++) {
    const start = row * length;
    let a = from[start] ^ flip;
    let b = a;
    let c = a;
    let d = from[start + 1] ^ flip;
    for (let x = 0; x < length; x++) {
      const e = x + 2 < length ? from[start + x + 2] ^ flip : d;
      to[x * rows + row] = greater(greater(greater(a, b), greater(c, d)), e) ^ flip;
      a = b;
      b = c;
      c = d;
      d = e;
    }
  }
}

/** Ten bits each of brightness, redness and blueness: ranking by the first carries the others. */
function packHalved({ data, width }: ColourRaster, half: Size): Int32Array {
  const packed = new Int32Array(half.width * half.height);
  for (let y = 0, i = 0; y < half.height; y++) {
    for (let x = 0, p = y * width * 8; x < half.width; x++, p += 8) {
      const q = p + width * 4;
      const r = data[p] + data[p + 4] + data[q] + data[q + 4];
      const g = data[p + 1] + data[p + 5] + data[q + 1] + data[q + 5];
      const b = data[p + 2] + data[p + 6] + data[q + 2] + data[q + 6];
      const brightness = (r + 2 * g + b) >> 2;
      packed[i++] = (brightness << 20) | (((r - g + 1024) >> 1) << 10) | ((b - g + 1024) >> 1);
    }
  }
  return packed;
}

/** A closing: light surfaces grow over thin dark marks, then shrink back to their own borders. */
function wipePrint(packed: Int32Array, { width, height }: Size): Int32Array {
  const [wiped, turned] = [packed.slice(), new Int32Array(packed.length)];
  for (const flip of [0, ~0]) {
    extremeOfFive(wiped, turned, width, flip);
    extremeOfFive(turned, wiped, height, flip);
  }
  return wiped;
}

function unpack(packed: Int32Array, shift: number, zero: number, scale: number): Int16Array {
  const plane = new Int16Array(packed.length);
  const factor = (scale * LEVEL * 256) | 0;
  for (let i = 0; i < plane.length; i++) {
    plane[i] = Math.imul(((packed[i] >> shift) & 1023) - zero, factor) >> 8;
  }
  return plane;
}

export function readScene(picture: ColourRaster): Scene {
  const size = { width: picture.width >> 1, height: picture.height >> 1 };
  const packed = packHalved(picture, size);
  const wiped = wipePrint(packed, size);
  const gain = Math.min(MOST_GAIN, WHITE / LEVEL / (quantile(wiped, 0.97) >> 22));
  const [grey, light] = [packed, wiped].map((pixels) => unpack(pixels, 20, 0, gain / 4));
  const tints = [10, 0].map((shift) => unpack(wiped, shift, 512, (gain * TINT_WEIGHT) / 2));
  // Tint is the noisier, so it is softened twice.
  for (const plane of [grey, light, ...tints, ...tints]) soften(plane, size.width);
  return { width: size.width, height: size.height, grey, bare: [light, ...tints], gain };
}
