import { clamp } from '../geometry/quad';
import { blur, createGrid, dilate, type Grid, peaks, quantile, valueAt } from '../image/grid';
import { grainOf } from './paper';
import { mayHaveSolids, solidThresholds } from './solids';
import type { Survey } from './survey';

// A depth is how much darker than the ground around it something is, from 0 to 1.

/** The side of a neighbourhood, in cells. */
const BLOCK = 5;
/** Nothing of less depth is ever ink. */
const FAINTEST = 0.08;
/** Even on the dirtiest paper, a mark with this share of the page's usual ink is ink. */
const SURELY_INK = 0.55;
/** Next to strong ink, anything under this share of it is glow or show-through. */
const GLOW = 0.27;

interface Limits {
  /** No pixel of less depth is ink. */
  faintest: number;
  /** A stroke reaches this depth and this slope somewhere, which stains and show-through do not. */
  depth: number;
  slope: number;
}

/** The median peak of the neighbourhoods with ink in them, which a picture cannot sway. */
function usualPeak(grid: Grid): number {
  const { data } = peaks(grid, 2 * BLOCK);
  const blank = 0.25 * quantile(data, 0.99);
  return quantile(
    data.filter((peak) => peak >= blank),
    0.5,
  );
}

/** Clean paper lets faint pencil through. The more mottled it is, the more is asked of ink. */
function inkLimits(depths: Grid, slopes: Grid, dips: Grid): Limits {
  const ink = usualPeak(depths);
  const mottle = quantile(peaks(dips, BLOCK).data, 0.1);
  // On a page full of print the print itself passes for mottle, so the ink bounds each limit.
  const faintest = clamp(3.5 * mottle + 0.1 * ink, FAINTEST, Math.max(FAINTEST, 0.45 * ink));
  const share = Math.min(SURELY_INK, 28 * mottle);
  return {
    faintest,
    depth: Math.max(1.5 * faintest, share * ink),
    slope: share * usualPeak(slopes),
  };
}

/** Cuts each stroke where its edge is steepest, against whatever ground it lies on. */
function strokeThresholds(cells: Survey): Grid {
  const { mean, darkest, steepest, edge } = cells;
  const ground = cells.ground.data;
  const depthOf = (level: number, i: number): number => 1 - (level + 1) / (ground[i] + 1);
  const [depths, slopes, dips, thresholds] = Array.from({ length: 4 }, () => createGrid(mean));
  for (let i = 0; i < ground.length; i++) {
    depths.data[i] = depthOf(darkest.data[i], i);
    dips.data[i] = depthOf(mean.data[i], i);
    slopes.data[i] = Math.min(1.5, steepest.data[i] / (ground[i] + 1));
  }
  const limits = inkLimits(depths, slopes, dips);
  // The deepest dip that grain makes. It counts for more where the page is dim.
  const grain = 4 * grainOf(mean, darkest);

  const [depth, slope] = [dilate(depths, 1).data, dilate(slopes, 1).data];
  const nearby = blur(dilate(peaks(depths, BLOCK), 2));
  for (let y = 0, i = 0; y < mean.height; y++) {
    for (let x = 0; x < mean.width; x++, i++) {
      const least = Math.max(limits.depth, grain / (ground[i] + 1));
      if (depth[i] < least || slope[i] < limits.slope) {
        thresholds.data[i] = ground[i] * (1 - Math.max(least, 1.2 * depth[i]));
        continue;
      }
      // A crisp stroke is cut a little outside its edge, so that its thin parts hold together.
      const cut = depthOf(edge.data[i], i) * (1.15 - 0.3 * Math.min(1.3, slope[i] / depth[i]));
      const glow = GLOW * valueAt(nearby, x / BLOCK - 0.5, y / BLOCK - 0.5);
      thresholds.data[i] = ground[i] * (1 - Math.max(limits.faintest, least / 2, cut, glow));
    }
  }
  return thresholds;
}

/** For each cell, the level under which a pixel is ink. */
export function chooseThresholds(cells: Survey): Grid {
  const thresholds = strokeThresholds(cells);
  if (!mayHaveSolids(cells.ground)) return thresholds;
  const solids = solidThresholds(cells);
  const { width, height, data } = thresholds;
  const halved = +(solids.data.length < data.length);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      data[i] = Math.max(data[i], solids.data[(y >> halved) * solids.width + (x >> halved)]);
    }
  }
  return thresholds;
}
