import { clamp } from '../geometry/quad';
import {
  blur,
  close,
  dilate,
  type Grid,
  halve,
  mapGrid,
  patchesOf,
  peaks,
  quantile,
  valueAt,
} from '../image/grid';
import { estimateWhite } from './paper';
import type { Survey } from './survey';

// A depth is how much darker than the ground around it something is, from 0 to 1.

/** The side of a neighbourhood, in cells. */
const BLOCK = 5;
/** Even on the dirtiest paper, a mark with this share of the page's full ink is ink. */
const SURELY_INK = 0.55;
/** Next to strong ink, anything under this share of it is glow or show-through. */
const GLOW = 0.27;

/** An area under this share of white may be solid ink, and under the next it always is. */
const MAYBE_SOLID = 0.6;
const ALWAYS_SOLID = 0.15;

interface Limits {
  /** No pixel of less depth is ink. */
  faintest: number;
  /** A stroke reaches this depth and this slope somewhere, which stains and show-through do not. */
  depth: number;
  slope: number;
}

/** Clean paper lets faint pencil through. The more mottled it is, the more is asked of ink. */
function inkLimits(depths: Grid, slopes: Grid, mottle: number): Limits {
  const [fullDepth, fullSlope] = [depths, slopes].map(({ data }) => quantile(data, 0.98));
  const faintest = clamp(3.5 * mottle + 0.1 * fullDepth, 0.06, 0.35);
  const share = Math.min(SURELY_INK, (18 * mottle) / Math.max(fullDepth, faintest));
  return { faintest, depth: Math.max(1.5 * faintest, share * fullDepth), slope: share * fullSlope };
}

/** Cuts each stroke where its edge is steepest, against whatever ground it lies on. */
function strokeThresholds({ mean, darkest, steepest, edge }: Survey): Grid {
  const ground = close(mean, 2);
  const depthOf = (level: number, i: number): number => 1 - (level + 1) / (ground.data[i] + 1);
  const depths = mapGrid(darkest, depthOf);
  const slopes = mapGrid(steepest, (change, i) => Math.min(1.5, change / (ground.data[i] + 1)));
  const mottle = quantile(peaks(mapGrid(mean, depthOf), BLOCK).data, 0.1);
  const limits = inkLimits(depths, slopes, mottle);

  const [depth, slope] = [dilate(depths, 1).data, dilate(slopes, 1).data];
  const nearby = blur(dilate(peaks(depths, BLOCK), 2), 1);
  return mapGrid(ground, (level, i) => {
    if (depth[i] < limits.depth || slope[i] < limits.slope) {
      return level * (1 - Math.max(limits.depth, 1.2 * depth[i]));
    }
    // A crisp stroke is cut a little outside its edge, so that its thin parts hold together.
    const trim = 1.1 - 0.3 * Math.min(1.3, slope[i] / depth[i]);
    const glow =
      GLOW * valueAt(nearby, (i % mean.width) / BLOCK - 0.5, i / mean.width / BLOCK - 0.5);
    return level * (1 - Math.max(limits.faintest, trim * depthOf(edge.data[i], i), glow));
  });
}

/** Fills dark areas, unless they carry still darker print. The result is half the survey's size. */
function solidThresholds(cells: Survey): Grid {
  const [mean, slopes] = [halve(cells.mean), halve(cells.steepest)];
  const edges = halve(mapGrid(cells.edge, (level, i) => level * cells.steepest.data[i]));
  const [white] = estimateWhite([mean]);
  const solids = mapGrid(white, (level) => ALWAYS_SOLID * level);
  const dark = patchesOf(mapGrid(mean, (level, i) => +(level < MAYBE_SOLID * white.data[i])));
  for (const patch of dark.filter(({ length }) => length >= 9)) {
    const body = quantile(
      Float32Array.from(patch, (i) => mean.data[i]),
      0.5,
    );
    let [lighter, darker, sum] = [0, 0, 0];
    for (const i of patch) {
      const [level, weight] = [edges.data[i] / slopes.data[i], slopes.data[i] ** 2];
      if (level < 0.9 * body) darker += weight;
      if (level < 1.15 * body) continue;
      lighter += weight;
      sum += weight * level;
    }
    if (lighter <= 8 * darker) continue;
    for (const i of patch)
      solids.data[i] = Math.min(sum / lighter, 1.1 * MAYBE_SOLID * white.data[i]);
  }
  return dilate(solids, 1);
}

/** For each cell, the level under which a pixel is ink. */
export function chooseThresholds(cells: Survey): Grid {
  const [thresholds, solids] = [strokeThresholds(cells), solidThresholds(cells)];
  const { width, height, data } = thresholds;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      data[i] = Math.max(data[i], solids.data[(y >> 1) * solids.width + (x >> 1)]);
    }
  }
  return thresholds;
}
