import { invert, project, squareToQuad } from '@flatleaf/engine/geometry/homography';
import { clamp } from '@flatleaf/engine/geometry/quad';
import type { Point, Quad } from '@flatleaf/engine/model/plane';

import type { Random, Surface } from './surface';

/** Strengths from 0 to 1. */
export interface Wear {
  crumple?: number;
  /** The ends lift and swing aside, as a till roll's do. The corners stay where they are. */
  curl?: number;
}

/** Folds that cross the page: each bends the paper a little and shades one of its sides. */
function creases(crumple: number, random: Random): (spot: Point) => number {
  const folds = Array.from({ length: crumple > 0 ? 9 : 0 }, () => {
    const angle = random(0, 2 * Math.PI);
    const [x, y, nx, ny] = [random(), random(), Math.cos(angle), Math.sin(angle)];
    return { x, y, nx, ny, pullX: random(-0.1, 0.1), pullY: random(-0.05, 0.05) };
  });
  return (spot) => {
    let light = 1;
    for (const { x, y, nx, ny, pullX, pullY } of folds) {
      const away = (spot.x - x) * nx + (spot.y - y) * ny;
      const lift = Math.max(0, 0.25 - Math.abs(away)) * crumple;
      spot.x += lift * pullX;
      spot.y += lift * pullY;
      if (away > 0) light -= lift * 0.4;
    }
    return light;
  };
}

/** Fills a blank layer with the page in true perspective. The corners are in the layer's pixels. */
export function layPaper(
  layer: Surface,
  page: Surface,
  corners: Quad,
  { crumple = 0, curl = 0 }: Wear,
  random: Random,
): void {
  const { data, width, height } = page.getImageData(0, 0, page.canvas.width, page.canvas.height);
  const laid = layer.createImageData(layer.canvas.width, layer.canvas.height);
  const { data: pixels, width: columns, height: rows } = laid;
  const toPage = invert(squareToQuad(corners));
  const bend = creases(crumple, random);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const spot = project(toPage, { x: column + 0.5, y: row + 0.5 });
      spot.x += curl * spot.y * (1 - spot.y) * (spot.x - 0.25);
      const light = bend(spot);
      const x = spot.x * width - 0.5;
      const y = spot.y * height - 0.5;
      const cover = Math.min(x + 1, y + 1, width - x, height - y);
      if (!(cover > 0)) continue;
      const left = clamp(Math.floor(x), 0, width - 2);
      const top = clamp(Math.floor(y), 0, height - 2);
      const to = (row * columns + column) * 4;
      for (let channel = 0; channel < 3; channel++) {
        const above = (top * width + left) * 4 + channel;
        const below = above + width * 4;
        const upper = data[above] + (data[above + 4] - data[above]) * (x - left);
        const lower = data[below] + (data[below + 4] - data[below]) * (x - left);
        pixels[to + channel] = (upper + (lower - upper) * (y - top)) * light;
      }
      pixels[to + 3] = cover * 255;
    }
  }
  layer.putImageData(laid, 0, 0);
}
