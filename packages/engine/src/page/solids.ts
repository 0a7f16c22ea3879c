import { clamp } from '../geometry/quad';
import { close, dilate, erode, type Grid, halve, mapGrid, quantile } from '../image/grid';
import { type Patch, patchesOf } from '../image/patches';
import { estimateWhite, PAPER_CELLS } from './paper';
import type { Survey } from './survey';

// Shares of white. Under the first an area is always ink. Under the second it is, unless it carries
// darker print. Under the third it is only if it carries lighter print.
const BLACK = 0.15;
const DARK = 0.6;
const TINTED = 0.82;

/** In cells. Anything smaller is a stroke. */
const SMALLEST_AREA = 9;

/** Most pages are only strokes on a light ground that has no step in it, and need no search. */
export function mayHaveSolids({ width, data }: Grid): boolean {
  for (let i = 0; i < data.length - 2 * width; i++) {
    const beside = data[(i + 2) % width < 2 ? i : i + 2];
    const step = Math.max(Math.abs(data[i] - beside), Math.abs(data[i] - data[i + 2 * width]));
    if (data[i] < 255 * BLACK || step > (1 - TINTED) * data[i]) return true;
  }
  return false;
}

/** Thresholds that fill dark areas and keep light print on them. A large page gets half as many. */
export function solidThresholds(cells: Survey): Grid {
  const coarsen: typeof halve = cells.mean.data.length > PAPER_CELLS ? halve : (grid) => grid;
  const [mean, slopes] = [coarsen(cells.mean), coarsen(cells.steepest).data];
  const edges = coarsen(cells.edge, cells.steepest).data;

  const [{ data: white }] = estimateWhite([mean]);
  const shades = mapGrid(mean, (level, i) => level / white[i]);
  const thresholds = mapGrid(mean, (_, i) => BLACK * white[i]);

  /** Fills the patch up to the level of its edges, if nearly all lead to something lighter. */
  const fill = (patch: Patch, witnesses: Patch): void => {
    if (witnesses.length < SMALLEST_AREA) return;
    const body = quantile(
      Float32Array.from(patch, (i) => shades.data[i]),
      0.5,
    );
    let [lighter, darker, sum] = [0, 0, 0];
    for (const i of witnesses) {
      const level = edges[i] / white[i];
      const weight = slopes[i] ** 2;
      if (level < 0.9 * body) darker += weight;
      if (level < 1.1 * body) continue;
      lighter += weight;
      sum += weight * level;
    }
    if (lighter > 8 * darker)
      for (const i of patch) thresholds.data[i] = Math.max(BLACK, sum / lighter) * white[i];
  };

  const tinted = mapGrid(shades, (shade) => +(shade < TINTED));
  const inside = erode(close(tinted, 1), 2).data;
  for (const patch of patchesOf(tinted)) {
    fill(
      patch,
      patch.filter((i) => inside[i] > 0 && slopes[i] > 0.05 * white[i]),
    );
  }
  for (const patch of patchesOf(mapGrid(shades, (shade) => +(shade < DARK)))) fill(patch, patch);
  // Light print that is dimmer than the rest is cut at its own edge.
  const ground = erode(mean, 1).data;
  return mapGrid(dilate(thresholds, 1), (level, i) =>
    edges[i] > 1.15 * ground[i] && slopes[i] > 0.08 * level
      ? clamp(edges[i], 0.6 * level, level)
      : level,
  );
}
