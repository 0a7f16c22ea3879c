import { quantile } from '../image/grid';
import { createGrey, type GreyRaster } from '../image/raster';
import { areaOf, type Bounds, enclose, heightOf, widthOf } from './bounds';
import { type Blot, findBlots, type InkMask } from './ink';
import { sumOf } from './statistics';

const TILE = 48;
const STEP = 3;
/** Tiles that vary less hold no print. */
const LEAST_DEVIATION = 12;
const SMALLEST_BANNER_AREA = 1500;
const EDGE = 2;

/** Print is the rarer tone, so it skews the brightness around it towards itself. */
function isLightOnDark({ width, height, data }: GreyRaster): boolean {
  const count = (TILE / STEP) ** 2;
  let [light, dark] = [0, 0];
  for (let top = 0; top + TILE <= height; top += TILE) {
    for (let left = 0; left + TILE <= width; left += TILE) {
      let [sum, squares, cubes] = [0, 0, 0];
      for (let y = top; y < top + TILE; y += STEP) {
        for (let x = left; x < left + TILE; x += STEP) {
          const level = data[y * width + x];
          sum += level;
          squares += level * level;
          cubes += level * level * level;
        }
      }
      const mean = sum / count;
      const variance = squares / count - mean ** 2;
      if (variance < LEAST_DEVIATION ** 2) continue;
      if (cubes / count - 3 * mean * variance - mean ** 3 > 0) light++;
      else dark++;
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
