import {
  blur,
  close,
  createGrid,
  dilate,
  erode,
  fillGaps,
  type Grid,
  mapGrid,
} from '../image/grid';
import { meanOver, type Patch, patchesOf, touchesEdge } from '../image/patches';

/** Print ends in a step and a shadow in a slope: only a step stands this far out from a blur. */
const STEP = 0.025;
/** The edge of a finger's shadow stands out further. */
const HARD_SHADOW_STEP = 0.06;
/** Cells to keep clear of any step, so that paper does not leak into a picture through a gap. */
const CLEARANCE = 3;
/** A patch with less than this share of the light around it is a printed tint. */
const TINT = 0.93;
/** The same for a large, colourless patch at the page's edge, which a fold or the sun cuts off. */
const DARK_PANEL = 0.45;

export interface BarePaper {
  /** 1 where the page is paper with nothing on it but strokes. */
  cells: Grid;
  share: number;
  /** Its mean level in each channel. */
  colour: number[];
}

export function saturation(colour: number[]): number {
  return 1 - Math.min(...colour) / Math.max(...colour);
}

/** How far each cell stands out from its neighbours, in the channel where it does most. */
function measureSteps(channels: Grid[], darkest: number): Grid {
  const steps = createGrid(channels[0]);
  for (const channel of channels) {
    const [levels, blurred] = [channel.data, blur(channel).data];
    for (let i = 0; i < levels.length; i++) {
      const step = levels[i] < darkest ? 1 : (Math.abs(levels[i] - blurred[i]) - 0.5) / blurred[i];
      if (step > steps.data[i]) steps.data[i] = step;
    }
  }
  return dilate(steps, CLEARANCE);
}

/** A smooth patch with lighter print on it is ink, however large. */
function withoutReversed(patches: Patch[], levels: Grid): Patch[] {
  const ground = dilate(erode(levels, CLEARANCE), CLEARANCE).data;
  const details = mapGrid(levels, (level, i) => (level > 1.15 * ground[i] ? level : 0));
  const lightPrint = dilate(details, 2 * CLEARANCE).data;
  const outshone = mapGrid(levels, (level, i) => +(lightPrint[i] > 1.2 * level));
  return patches.filter((patch) => meanOver(outshone, patch) < 0.03);
}

/** Adds a patch, but for where it fades into a colour. Only deep shade shifts paper's colour far. */
function addPatch(paper: BarePaper, patch: Patch, channels: Grid[]): void {
  const { cells, colour } = paper;
  let added = 0;
  for (let n = 0; n < patch.length; n++) {
    let least = Infinity;
    let most = 0;
    for (let c = 0; c < channels.length; c++) {
      const light = channels[c].data[patch[n]] / colour[c];
      least = Math.min(least, light);
      most = Math.max(most, light);
    }
    if (1 - least / most > 0.08 + 0.6 * Math.abs(1 - most)) continue;
    cells.data[patch[n]] = 1;
    added++;
  }
  paper.share += added / cells.data.length;
}

/** Tells paper, lit or in shadow, from pictures and tints, on a page whose strokes are erased. */
export function findBarePaper(channels: Grid[], darkest: number): BarePaper | null {
  const steps = measureSteps(channels, darkest);
  const smooth = patchesOf(mapGrid(steps, (step) => +(step < STEP)));
  const [main, ...others] = withoutReversed(smooth, channels[channels.length >> 1])
    .map((patch) => {
      const colour = channels.map((channel) => meanOver(channel, patch));
      return { patch, colour, likelihood: patch.length * Math.min(...colour) ** 2 };
    })
    .sort((a, b) => b.likelihood - a.likelihood);
  if (!main) return null;

  const cells = createGrid(steps);
  const paper = { cells, share: 0, colour: main.colour };
  addPatch(paper, main.patch, channels);
  if (paper.share === 0) return null;

  const expected = channels.map((channel) => fillGaps(channel, cells));
  for (const { patch, colour } of others) {
    const light = colour.map((level, c) => level / meanOver(expected[c], patch));
    const panel =
      patch.length > 0.05 * cells.data.length &&
      saturation(light) < 0.15 &&
      touchesEdge(cells, patch);
    if (Math.min(...light) > (panel ? DARK_PANEL : TINT)) addPatch(paper, patch, channels);
  }

  // On a plain page, whatever reaches in from the edge with no sharp outline is a shadow.
  if (paper.share > 0.8) {
    const rim = dilate(cells, 1);
    const soft = mapGrid(steps, (step, i) => +(step < HARD_SHADOW_STEP && cells.data[i] === 0));
    for (const patch of patchesOf(soft)) {
      if (touchesEdge(cells, patch) && meanOver(rim, patch) > 0) addPatch(paper, patch, channels);
    }
  }
  // A gap too narrow to hold a picture is only the edge of a shadow.
  return { ...paper, cells: close(cells, 2 * CLEARANCE) };
}
