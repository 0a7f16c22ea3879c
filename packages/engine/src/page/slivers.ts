import { createGrid, dilate, erode } from '../image/grid';
import type { Size } from '../model/plane';

/** The widest sliver, as a share of the page's mean side: 5 mm on A4. */
const WIDEST = 0.02;
/** A level that differs from the margin's by this share is not the page. */
const DIFFERENT = 0.07;

/** One side of a page, as steps through its pixels. */
interface Side {
  start: number;
  along: number;
  inward: number;
  length: number;
}

function cleanSide(
  pixels: Uint8Array | Int32Array,
  levelOf: (pixel: number) => number,
  { start, along, inward, length }: Side,
  reach: number,
): void {
  const step = Math.ceil(reach / 8);
  const probes = Array.from(
    { length: Math.ceil(length / step) },
    (_, i) => start + i * step * along,
  );
  const inner = probes.map((at) => pixels[at + reach * inward]);
  const margins = inner.map((_, i) => {
    const near = inner.slice(Math.max(0, i - 8), i + 9).sort((a, b) => levelOf(a) - levelOf(b));
    return near[near.length >> 1];
  });

  const depths = createGrid({ width: probes.length, height: 1 });
  probes.forEach((at, i) => {
    const margin = levelOf(margins[i]);
    // On a pale desk only the paper's own thin shadow differs, a little way in.
    for (let depth = 0; depth < reach && depth < depths.data[i] + 2 * step; depth++) {
      if (Math.abs(levelOf(pixels[at + depth * inward]) - margin) > DIFFERENT * margin)
        depths.data[i] = depth + 1;
    }
  });

  // A sliver is long. Letters and rules that touch the edge are not, and stay.
  dilate(erode(depths, 6), 7).data.forEach((depth, i) => {
    const end = depth === 0 ? 0 : depth + step / 2;
    for (let position = i * step; position < Math.min((i + 1) * step, length); position++) {
      for (let d = 0; d < end; d++) pixels[start + position * along + d * inward] = margins[i];
    }
  });
}

/** Paints the margin's colour over what desk shows along the edges of a page that is not flat. */
export function removeSlivers(
  pixels: Uint8Array | Int32Array,
  { width, height }: Size,
  levelOf: (pixel: number) => number,
): void {
  const reach = Math.floor(Math.min(WIDEST * Math.sqrt(width * height), width / 8, height / 8));
  if (reach === 0) return;
  const sides: Side[] = [
    { start: 0, along: 1, inward: width, length: width },
    { start: (height - 1) * width, along: 1, inward: -width, length: width },
    { start: 0, along: width, inward: 1, length: height },
    { start: width - 1, along: width, inward: -1, length: height },
  ];
  for (const side of sides) cleanSide(pixels, levelOf, side, reach);
}
