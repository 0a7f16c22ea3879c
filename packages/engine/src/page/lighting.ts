import { clamp } from '../geometry/quad';
import { createGrid, type Grid, inCells, mapGrid, quantile, spreadRow } from '../image/grid';
import {
  type ColourRaster,
  createGrey,
  greater,
  type GreyRaster,
  lesser,
  OPAQUE,
  pixelsOf,
} from '../image/raster';
import { estimateWhite } from './paper';

/** How a page's levels are stretched once its paper is even. Levels are shares of the paper's. */
export interface Tone {
  /** Anything lighter becomes pure white. Grainy paper lowers it. */
  white: number;
  /** The darkest ink becomes black, if it is no lighter than this. */
  black: number;
  /** Above 1 deepens ink and colours. */
  gamma: number;
}

const CELLS = 50_000;
/** Steps of the tone table from black to paper. */
const PAPER = 1024;
const GAIN_BITS = 8;

interface Correction {
  cell: number;
  /** For each channel, what brings paper to `PAPER`. */
  gains: Grid[];
  table: Uint8ClampedArray;
}

/** One channel of each cell, from at most 4×4 of its pixels. */
function measureCells(
  page: GreyRaster | ColourRaster,
  channel: number,
  cell: number,
): { light: Grid; darkest: Grid } {
  const { width, height, data } = page;
  const depth = data.length / (width * height);
  const [light, darkest] = [createGrid(inCells(page, cell)), createGrid(inCells(page, cell))];
  const step = Math.ceil(cell / 4);
  for (let top = 0, i = 0; top < height; top += cell) {
    const bottom = Math.min(top + cell, height);
    for (let left = 0; left < width; left += cell, i++) {
      const right = Math.min(left + cell, width);
      let sum = 0,
        count = 0,
        least = 255,
        most = 0;
      for (let y = top; y < bottom; y += step) {
        for (let x = left; x < right; x += step, count++) {
          const level = data[(y * width + x) * depth + channel];
          sum += level;
          least = lesser(least, level);
          most = greater(most, level);
        }
      }
      // The mean is steady on grainy paper, but amid dense print only the lightest pixel is paper.
      light.data[i] = Math.max(sum / count, 0.96 * most);
      darkest.data[i] = least;
    }
  }
  return { light, darkest };
}

function planCorrection(
  page: GreyRaster | ColourRaster,
  channels: number[],
  tone: Tone,
): Correction {
  const cell = Math.ceil(Math.sqrt((page.width * page.height) / CELLS));
  const cells = channels.map((channel) => measureCells(page, channel, cell));
  const paper = estimateWhite(cells.map(({ light }) => light));
  const green = channels.length >> 1;
  const darkest = mapGrid(cells[green].darkest, (level, i) => level / paper[green].data[i]).data;
  const black = Math.min(tone.black, 0.8 * quantile(darkest, 0.005));
  const white = tone.white * clamp(quantile(darkest, 0.75), 0.92, 1);
  const table = new Uint8ClampedArray(PAPER * 9).fill(255);
  for (let i = 0; i < PAPER; i++)
    table[i] = 255 * Math.max(0, (i / PAPER - black) / (white - black)) ** tone.gamma;
  return {
    cell,
    table,
    gains: paper.map((grid) =>
      mapGrid(grid, (level) => (PAPER << GAIN_BITS) / Math.max(level, 30)),
    ),
  };
}

/** Divides a page by the brightness of its paper, so that shadows go and paper is white. */
export function evenLighting(page: GreyRaster): GreyRaster {
  const { cell, gains, table } = planCorrection(page, [0], { white: 1, black: 0, gamma: 1 });
  const even = createGrey(page);
  const [from, to, gain] = [page.data, even.data, new Int32Array(page.width)];
  for (let y = 0, i = 0; y < page.height; y++) {
    spreadRow(gains[0], cell, y, gain);
    for (let x = 0; x < gain.length; x++, i++)
      to[i] = table[Math.imul(from[i], gain[x]) >> GAIN_BITS];
  }
  return even;
}

/** The same for each colour, which also removes the lamp's cast. Changes the page in place. */
export function evenColours(page: ColourRaster, tone: Tone): ColourRaster {
  const { cell, gains, table } = planCorrection(page, [0, 1, 2], tone);
  const pixels = pixelsOf(page);
  const rows = gains.map(() => new Int32Array(page.width));
  const [red, green, blue] = rows;
  for (let y = 0, i = 0; y < page.height; y++) {
    gains.forEach((gain, c) => spreadRow(gain, cell, y, rows[c]));
    for (let x = 0; x < red.length; x++, i++) {
      const pixel = pixels[i];
      pixels[i] =
        OPAQUE |
        table[Math.imul(pixel & 255, red[x]) >> GAIN_BITS] |
        (table[Math.imul((pixel >> 8) & 255, green[x]) >> GAIN_BITS] << 8) |
        (table[Math.imul((pixel >> 16) & 255, blue[x]) >> GAIN_BITS] << 16);
    }
  }
  return page;
}
