import type { GreyRaster } from '../image/raster';

const TILE = 48;
const STEP = 3;
/** Tiles that vary less hold no print. */
const LEAST_DEVIATION = 12;

/** Print is the rarer tone, so it skews the brightness around it towards itself. */
function isLightOnDark({ width, height, data }: GreyRaster): boolean {
  const count = (TILE / STEP) ** 2;
  let [light, dark] = [0, 0];
  for (let top = 0; top + TILE <= height; top += TILE) {
    for (let left = 0; left + TILE <= width; left += TILE) {
      let [sum, squares, cubes] = [0, 0, 0];
      for (let y = top; y < top + TILE; y += STEP) {
        for (let x = left; x < left + TILE; x += STEP) {
          const value = data[y * width + x];
          sum += value;
          squares += value * value;
          cubes += value * value * value;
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

/** The page, or its negative if it is printed in white on black. */
export function darkOnLight(page: GreyRaster): GreyRaster {
  return isLightOnDark(page) ? { ...page, data: page.data.map((value) => 255 - value) } : page;
}
