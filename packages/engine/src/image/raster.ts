import { fitInside } from '../geometry/quad';
import type { Size } from '../model/plane';

/** Four bytes a pixel, as in `ImageData`. */
export interface ColourRaster extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** One byte a pixel; 0 is black. */
export interface GreyRaster extends Size {
  data: Uint8Array<ArrayBuffer>;
}

/** One bit a pixel, leftmost first; 1 is white. Each row takes `bits.length / height` bytes. */
export interface BitRaster extends Size {
  bits: Uint8Array<ArrayBuffer>;
}

/** A picture that gives its rows one by one, from the top down, and need never be whole. */
export interface RowSource<Pixels> extends Size {
  copyRow: (y: number, to: Pixels) => void;
}

export function inRows({ width, height, data }: GreyRaster): RowSource<Uint8Array> {
  return { width, height, copyRow: (y, to) => to.set(data.subarray(y * width, (y + 1) * width)) };
}

export function createGrey({ width, height }: Size): GreyRaster {
  return { width, height, data: new Uint8Array(width * height) };
}

export function createColour({ width, height }: Size): ColourRaster {
  return { width, height, data: new Uint8ClampedArray(width * height * 4) };
}

/** All white. */
export function createBits({ width, height }: Size): BitRaster {
  return { width, height, bits: new Uint8Array(Math.ceil(width / 8) * height).fill(255) };
}

/** Each pixel as one number, with red in its lowest byte. */
export function pixelsOf({ data }: ColourRaster): Int32Array<ArrayBuffer> {
  return new Int32Array(data.buffer, data.byteOffset, data.length / 4);
}

export const OPAQUE = 0xff << 24;

/** (77 red + 150 green + 29 blue) / 256, with one multiplication for red and blue together. */
export function luminance(pixel: number): number {
  return (
    (Math.imul(pixel & 0xff00ff, (77 << 16) | 29) + Math.imul(pixel & 0xff00, 150 << 8)) >>> 24
  );
}

export function fillWithGrey(levels: Uint8Array, pixels: Int32Array): void {
  for (let i = 0; i < pixels.length; i++) levels[i] = luminance(pixels[i]);
}

export function toGrey(colour: ColourRaster): GreyRaster {
  const grey = createGrey(colour);
  fillWithGrey(grey.data, pixelsOf(colour));
  return grey;
}

export function desaturate(colour: ColourRaster): ColourRaster {
  const pixels = pixelsOf(colour);
  for (let i = 0; i < pixels.length; i++) pixels[i] = OPAQUE | (luminance(pixels[i]) * 0x010101);
  return colour;
}

export function toColour(grey: GreyRaster): ColourRaster {
  const colour = createColour(grey);
  const [from, to] = [grey.data, pixelsOf(colour)];
  for (let i = 0; i < to.length; i++) to[i] = OPAQUE | (from[i] * 0x010101);
  return colour;
}

export function unpackBits({ width, height, bits }: BitRaster): GreyRaster {
  const grey = createGrey({ width, height });
  const { data } = grey;
  const stride = bits.length / height;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      data[i++] = (bits[y * stride + (x >> 3)] << (24 + (x & 7))) >> 31;
  }
  return grey;
}

/** Whole pixels in the proportions of `shape`, with exactly this long edge. */
export function withLongEdge(shape: Size, longEdge: number): Size {
  const { width, height } = fitInside(shape, { width: longEdge, height: longEdge });
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

/** The scale, 1 at most, at which a size has no more than so many pixels. */
export function scaleWithin({ width, height }: Size, pixels: number): number {
  return Math.min(1, Math.sqrt(pixels / (width * height)));
}

export function longEdgeOf({ width, height }: Size): number {
  return Math.max(width, height);
}

/** `Math.min` for whole numbers, without the branch that grain makes unpredictable. */
export function lesser(a: number, b: number): number {
  return (b + ((a - b) & ((a - b) >> 31))) | 0;
}

export function greater(a: number, b: number): number {
  return (a - ((a - b) & ((a - b) >> 31))) | 0;
}
