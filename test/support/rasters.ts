import type { ColourRaster } from '@flatleaf/engine/image/raster';

import type { Surface } from '../../dev/scenes/surface';
import { nodeSurface } from './photos';

/** Left, top, width and height, in pixels. */
export type Area = [number, number, number, number];

export const PAGE: Area = [0, 0, 840, 1188];

export function fill(surface: Surface, style: string | CanvasGradient, area: Area): void {
  surface.fillStyle = style;
  surface.fillRect(...area);
}

/** Rows of upright strokes, 3 pixels wide, that stand for print. Returns the strokes. */
export function print(surface: Surface, colour: string, [left, top, width, height]: Area): Area[] {
  const strokes: Area[] = [];
  for (let y = top; y + 16 <= top + height; y += 30) {
    for (let x = left; x < left + width; x += 11) strokes.push([x, y, 3, 16]);
  }
  for (const stroke of strokes) fill(surface, colour, stroke);
  return strokes;
}

/** Halves the light on the lower right of the page, behind an edge of the given width. */
export function castShadow(surface: Surface, softness: number): void {
  const shade = surface.createLinearGradient(400, 600, 400 + softness, 600 + softness / 2);
  shade.addColorStop(0, '#ffffff');
  shade.addColorStop(1, '#80828c');
  surface.globalCompositeOperation = 'multiply';
  fill(surface, shade, PAGE);
}

/** A page of the given paper, as pixels. */
export function drawnPage(paper: string, draw: (surface: Surface) => unknown): ColourRaster {
  const surface = nodeSurface({ width: PAGE[2], height: PAGE[3] });
  fill(surface, paper, PAGE);
  draw(surface);
  const { width, height, data } = surface.getImageData(...PAGE);
  return { width, height, data: new Uint8ClampedArray(data) };
}

/** The mean red, green and blue of some areas. */
export function colourOf(
  { width, data }: { width: number; data: ArrayLike<number> },
  ...areas: Area[]
): number[] {
  const sums = [0, 0, 0];
  let count = 0;
  for (const [left, top, across, down] of areas) {
    for (let y = top; y < top + down; y++) {
      for (let x = left; x < left + across; x++, count++) {
        for (let c = 0; c < 3; c++) sums[c] += data[4 * (y * width + x) + c];
      }
    }
  }
  return sums.map((sum) => sum / count);
}

/** The mean of the darkest channel. */
export function levelOf(...given: Parameters<typeof colourOf>): number {
  return Math.min(...colourOf(...given));
}
