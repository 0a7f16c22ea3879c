import { createGrid, type Grid, inCells, mapGrid, quantile, spreadRow } from '../image/grid';
import { type ColourRaster, lesser, OPAQUE, pixelsOf } from '../image/raster';
import type { Size } from '../model/plane';
import { estimateWhite, grainOf, PAPER_CELLS } from './paper';

/** How a page's levels are stretched once its paper is even. Levels are shares of the paper's. */
export interface Tone {
  /** Anything lighter becomes pure white.  */
  white: number;
  /** The darkest ink becomes black, if it is no lighter than this. */
  black: number;
  /** Above 1 deepens ink and colours. */
  gamma: number;
}

/** Steps of the tone table from black to paper. */
const PAPER = 1024;
const DIMMEST_PAPER = 32;

/** What brings one channel's paper to `PAPER`, and the table that gives the final level. */
interface Correction {
  gains: Grid;
  table: Uint8ClampedArray;
}

function cellSize({ width, height }: Size): number {
  return Math.ceil(Math.sqrt((width * height) / PAPER_CELLS));
}

/** One channel of each cell, from at most 4×4 of its pixels. */
function measureCells(page: ColourRaster, channel: number): { mean: Grid; darkest: Grid } {
  const { width, height, data } = page;
  const cell = cellSize(page);
  const [mean, darkest] = [createGrid(inCells(page, cell)), createGrid(inCells(page, cell))];
  const step = Math.ceil(cell / 4);
  for (let top = 0, i = 0; top < height; top += cell) {
    const bottom = Math.min(top + cell, height);
    for (let left = 0; left < width; left += cell, i++) {
      const right = Math.min(left + cell, width);
      let sum = 0,
        count = 0,
        least = 255;
      for (let y = top; y < bottom; y += step) {
        for (let x = left; x < right; x += step, count++) {
          const level = data[(y * width + x) * 4 + channel];
          sum += level;
          least = lesser(least, level);
        }
      }
      mean.data[i] = sum / count;
      darkest.data[i] = least;
    }
  }
  return { mean, darkest };
}

function planCorrections(page: ColourRaster, tone: Tone): Correction[] {
  const cells = [0, 1, 2].map((channel) => measureCells(page, channel));
  const paper = estimateWhite(cells.map(({ mean }) => mean));
  const darkest = cells.map(
    (measured, c) => mapGrid(measured.darkest, (level, i) => level / paper[c].data[i]).data,
  );
  // Near 1 on a page of text, and far less on a picture, which deepening would only make murky.
  const blankness = Math.min(1, quantile(darkest[1], 0.7));
  const gamma = tone.gamma ** (blankness ** 2);
  return paper.map((levels, c) => {
    const black = Math.min(tone.black, 0.8 * quantile(darkest[c], 0.005));
    const table = new Uint8ClampedArray((PAPER * 256) / DIMMEST_PAPER).fill(255);
    for (let i = 0; i < PAPER; i++) {
      table[i] = 255 * Math.max(0, (i / PAPER - black) / (tone.white - black)) ** gamma;
    }
    // Grain is the same in shadow as in light, so there it reaches a larger share below the paper.
    const grain = 2.5 * grainOf(cells[c].mean, cells[c].darkest);
    const gains = mapGrid(
      levels,
      (level) => (PAPER << 8) / Math.max(level - grain, 0.85 * level, DIMMEST_PAPER),
    );
    return { table, gains };
  });
}

/** Divides each colour by the paper's, in place, so that shadows and the lamp's cast go. */
export function evenColours(page: ColourRaster, tone: Tone): ColourRaster {
  const cell = cellSize(page);
  const corrections = planCorrections(page, tone);
  const [reds, greens, blues] = corrections.map(({ table }) => table);
  const pixels = pixelsOf(page);
  const rows = corrections.map(() => new Int32Array(page.width));
  const [red, green, blue] = rows;
  for (let y = 0, i = 0; y < page.height; y++) {
    // Light changes too slowly for one row to differ from the next.
    if (y % 2 === 0) corrections.forEach(({ gains }, c) => spreadRow(gains, cell, y, rows[c]));
    for (let x = 0; x < red.length; x++, i++) {
      const pixel = pixels[i];
      pixels[i] =
        OPAQUE |
        reds[Math.imul(pixel & 255, red[x]) >> 8] |
        (greens[Math.imul((pixel >> 8) & 255, green[x]) >> 8] << 8) |
        (blues[Math.imul((pixel >> 16) & 255, blue[x]) >> 8] << 16);
    }
  }
  return page;
}
