import type { ColourRaster } from '../image/raster';
import type { Point, Size } from '../model/plane';
import { LEVEL, type Scene } from './scene';

/** The side of the squares that are tested for print, in pixels of the scene. */
export const PRINT_CELL = 6;

/** The least fine detail in print, as a share of the brightness. Light print must be bolder. */
const FAINTEST_DARK = 0.017;
const FAINTEST_LIGHT = 0.09;

/** The least share of a square's slope that lies in its calmest direction. */
const LEAST_SPREAD = 0.25;

/** Ink is a minority on its paper, which skews the levels. Noise and grain do not. */
const LEAST_SKEW = 0.45;

/** The key print fits the bits of one number. */
export const KEY_SPOTS = 32;

/** How uneven a square's surface is once its print is wiped away. */
function roughness({ bare: [light], width, gain }: Scene, left: number, top: number): number {
  let sum = 0;
  for (let y = top; y < top + PRINT_CELL; y++) {
    for (let i = y * width + left, end = i + PRINT_CELL; i < end; i++) {
      sum += Math.abs(light[i + 1] - light[i]) + Math.abs(light[i + width] - light[i]);
    }
  }
  return sum / PRINT_CELL ** 2 / gain / LEVEL;
}

/** How much wiping the print away has lightened a square, as a share of its brightness. */
function inkIn({ bare: [light], grey, width }: Scene, left: number, top: number): number {
  let before = 0;
  let after = 1;
  for (let y = top; y < top + PRINT_CELL; y++) {
    for (let i = y * width + left, end = i + PRINT_CELL; i < end; i++) {
      before += grey[i];
      after += light[i];
    }
  }
  return 1 - before / after;
}

function isPrinted(picture: ColourRaster, scene: Scene, left: number, top: number): boolean {
  if (inkIn(scene, left, top) < FAINTEST_DARK / 2) return false;
  const { data, width } = picture;
  const side = PRINT_CELL * 2;
  let xx = 0;
  let xy = 0;
  let yy = 0;
  let sum = 0;
  let squares = 0;
  let cubes = 0;
  for (let y = top * 2; y < top * 2 + side; y++) {
    for (let p = (y * width + left * 2) * 4 + 1, end = p + side * 4; p < end; p += 4) {
      const green = data[p];
      // The two diagonals share a centre, so a slanted line shows no slope along itself.
      const dx = data[p + width * 4 + 4] - green;
      const dy = data[p + width * 4] - data[p + 4];
      xx += dx * dx;
      xy += dx * dy;
      yy += dy * dy;
      sum += green;
      squares += green * green;
      cubes += green * green * green;
    }
  }
  const count = side * side;
  const mean = sum / count;
  // The slope in the direction where it is least: letters have it every way, a crack or an edge not.
  const detail = Math.sqrt((xx + yy - Math.sqrt((xx - yy) ** 2 + 4 * xy * xy)) / 4 / count);
  const contrast = detail / (mean + 40 / scene.gain);
  if (contrast < FAINTEST_DARK || detail < LEAST_SPREAD * Math.sqrt((xx + yy) / 2 / count))
    return false;
  const variance = squares / count - mean * mean;
  const skew = (cubes / count - 3 * mean * variance - mean ** 3) / variance ** 1.5;
  if (skew > 2 * LEAST_SKEW) return contrast > FAINTEST_LIGHT;
  return skew < -LEAST_SKEW && detail > 1.5 * roughness(scene, left, top);
}

/** The middles of the squares that hold print. A lone square is a speck, and is left out. */
export function findPrint(picture: ColourRaster, scene: Scene): Point[] {
  const printed = new Map<number, Point>();
  for (let top = 0; top + PRINT_CELL < scene.height; top += PRINT_CELL) {
    for (let left = 0; left + PRINT_CELL < scene.width; left += PRINT_CELL) {
      if (!isPrinted(picture, scene, left, top)) continue;
      printed.set(top * scene.width + left, { x: left + PRINT_CELL / 2, y: top + PRINT_CELL / 2 });
    }
  }
  const beside = [-1, 1, -scene.width, scene.width];
  return [...printed]
    .filter(([place]) => beside.some((step) => printed.has(place + step * PRINT_CELL)))
    .map(([, spot]) => spot);
}

/**
 * A sample of the print that favours the middle of the picture, where people aim. It has all of
 * `KEY_SPOTS` unless there is hardly any print.
 */
export function sampleKeyPrint(print: Point[], { width, height }: Size): Point[] {
  const aims = print.map(
    ({ x, y }) => (Math.sin((Math.PI * x) / width) * Math.sin((Math.PI * y) / height)) ** 2,
  );
  const total = aims.reduce((sum, aim) => sum + aim, 0);
  const spacing = Math.max(total / KEY_SPOTS, 0.5);
  const sample: Point[] = [];
  let due = spacing / 2;
  print.forEach((spot, i) => {
    for (due += aims[i]; due >= spacing; due -= spacing) sample.push(spot);
  });
  return sample;
}
