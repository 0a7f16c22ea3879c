import { quantile } from '../image/grid';
import { createGrey, type GreyRaster } from '../image/raster';
import { areaOf, type Bounds, enclose, heightOf, widthOf } from './bounds';
import { type Blot, findBlots, type InkMask } from './ink';
import { sumOf } from './statistics';

const TILE = 48;
const STEP = 3;
const LEAST_CONTRAST = 40;
const SMALLEST_BANNER_AREA = 1500;
const EDGE = 2;

/**
 * 1 for light print, -1 for dark: print is the rarer tone, so it skews a tile's brightness towards
 * itself. 0 unless the tone changes and changes back, which at a mere edge it does not.
 */
function printInTile({ width, data }: GreyRaster, corner: number): number {
  let [sum, squares, cubes, hasStrokes] = [0, 0, 0, false];
  for (let row = corner; row < corner + TILE * width; row += STEP * width) {
    let [low, high, travel] = [255, 0, 0];
    for (let i = row; i < row + TILE; i += STEP) {
      const level = data[i];
      sum += level;
      squares += level * level;
      cubes += level * level * level;
      low = Math.min(low, level);
      high = Math.max(high, level);
      if (i > row) travel += Math.abs(level - data[i - STEP]);
    }
    hasStrokes ||= high - low > LEAST_CONTRAST && travel > 1.8 * (high - low);
  }
  const count = (TILE / STEP) ** 2;
  const mean = sum / count;
  return hasStrokes ? Math.sign(cubes / count - (3 * mean * squares) / count + 2 * mean ** 3) : 0;
}

function isLightOnDark(page: GreyRaster): boolean {
  let [light, dark] = [0, 0];
  for (let top = 0; top + TILE <= page.height; top += TILE) {
    for (let left = 0; left + TILE <= page.width; left += TILE) {
      const print = printInTile(page, top * page.width + left);
      if (print > 0) light++;
      if (print < 0) dark++;
    }
  }
  return light > 2 * dark;
}

/** A copy of the page, in negative if it is printed in white on black. */
export function darkOnLight(page: GreyRaster): GreyRaster {
  const data = isLightOnDark(page) ? page.data.map((level) => 255 - level) : page.data.slice();
  return { ...page, data };
}

function rowsOf({ width, data }: GreyRaster, box: Bounds): Uint8Array[] {
  return Array.from({ length: heightOf(box) }, (_, y) =>
    data.subarray((box.top + y) * width + box.left, (box.top + y) * width + box.right),
  );
}

/** Whether a blot is as thick all along, even if it slopes. A bold word's outline is ragged. */
function isBar(blot: Blot, { width, data }: InkMask): boolean {
  const thicknesses = Array.from({ length: widthOf(blot) }, (_, i) => {
    let [top, bottom] = [blot.top, blot.bottom - 1];
    while (!data[top * width + blot.left + i]) top++;
    while (!data[bottom * width + blot.left + i]) bottom--;
    return bottom - top;
  });
  return quantile(thicknesses, 0.12) > 0.9 * quantile(thicknesses, 0.88);
}

/** The text on a blot that is a solid bar with spindly holes. The holes in letters are round. */
function letteringOn(blot: Blot, ink: InkMask): Bounds | null {
  if (blot.area < Math.max(SMALLEST_BANNER_AREA, 0.55 * areaOf(blot)) || !isBar(blot, ink))
    return null;
  const gaps = createGrey({ width: widthOf(blot), height: heightOf(blot) });
  rowsOf(ink, blot).forEach((row, y) => gaps.data.set(row, y * gaps.width));
  const holes = findBlots({ ...gaps, data: gaps.data.map((inked) => 1 - inked) }).filter(
    ({ left, top, right, bottom, area }) =>
      area > 15 && left > 0 && top > 0 && right < gaps.width && bottom < gaps.height,
  );
  const spindly = sumOf(holes, ({ area }) => area) < 0.62 * sumOf(holes, areaOf);
  return holes.length >= 3 && spindly ? enclose(holes) : null;
}

/** Makes white-on-dark headings dark on white, in place. Tells whether there were any. */
export function invertBanners(page: GreyRaster, ink: InkMask, blots: Blot[]): boolean {
  let found = false;
  for (const blot of blots) {
    const text = letteringOn(blot, ink);
    if (!text) continue;
    found = true;
    const [rows, masks] = [rowsOf(page, blot), rowsOf(ink, blot)];
    const depth = 255 - quantile(rows[rows.length >> 1], 0.3);
    rows.forEach((row, y) => {
      // The bar's soft edge would come out as a frame.
      const [first, last] = [masks[y].indexOf(1), masks[y].lastIndexOf(1)];
      const hasText = y >= text.top - EDGE && y < text.bottom + EDGE;
      for (let x = first; x <= last; x++) {
        const inside = hasText && x > first + EDGE && x < last - EDGE;
        row[x] = inside ? Math.min(255, (255 * (255 - row[x])) / depth) : 255;
      }
    });
  }
  return found;
}
