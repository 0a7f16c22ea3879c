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
import { leastOver, meanOver, type Patch, patchesOf, touchesEdge } from '../image/patches';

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
/** So many times lighter is another ink, and not just more light. */
const LIGHTER = 1.2;
/** A page with this share of bare paper is no card or picture. */
const PLAIN_PAGE = 0.8;

interface BarePaper {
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

/** Marks the cells near thin print that is lighter than any of the wide patches around it. */
function findOutshone(levels: Grid, withStrokes: Grid, wide: Patch[]): Grid {
  const known = createGrid(levels);
  for (const patch of wide) patch.forEach((i) => (known.data[i] = 1));
  const around = dilate(fillGaps(levels, known), CLEARANCE).data;
  const ground = dilate(erode(withStrokes, 2), 2).data;
  const details = mapGrid(withStrokes, (level, i) =>
    level > Math.max(LIGHTER * ground[i], around[i] / TINT) ? level : 0,
  );
  const lightPrint = dilate(details, 2 * CLEARANCE).data;
  return mapGrid(levels, (level, i) => +(lightPrint[i] > LIGHTER * level));
}

/** The smooth patches that could be paper, likeliest first: large, light and colourless. */
function rankPatches(
  channels: Grid[],
  steps: Grid,
  withStrokes: Grid,
): { patch: Patch; colour: number[] }[] {
  const patches = patchesOf(mapGrid(steps, (step) => +(step < STEP))).map((patch) => {
    const colour = channels.map((channel) => meanOver(channel, patch));
    return { patch, colour, level: Math.min(...colour), area: patch.length / steps.data.length };
  });
  const wide = patches.filter(({ patch, area }) => area > 0.02 && touchesEdge(steps, patch));
  const outshone = findOutshone(
    channels[channels.length >> 1],
    withStrokes,
    wide.map(({ patch }) => patch),
  );
  const lightest = Math.max(...wide.map(({ level }) => level));
  // Paper has no lighter print on it, though the lightest patch may have some glints.
  return patches
    .filter(
      ({ patch, level }) => meanOver(outshone, patch) < (lightest > LIGHTER * level ? 0.003 : 0.03),
    )
    .sort((a, b) => b.area * b.level ** 2 - a.area * a.level ** 2);
}

/** Adds a patch, but for where it fades into a colour. Only deep shade shifts paper's own far. */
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

/** What borders paper with no sharp outline is a shadow, unless it is an island darker than it. */
function addHardShadows(paper: BarePaper, steps: Grid, channels: Grid[], expected: Grid[]): void {
  const rim = dilate(paper.cells, 1);
  const soft = mapGrid(steps, (step, i) => +(step < HARD_SHADOW_STEP && paper.cells.data[i] === 0));
  for (const patch of patchesOf(soft)) {
    const darker = channels.some((channel, c) =>
      [meanOver, leastOver].every((over) => over(channel, patch) < 0.97 * over(expected[c], patch)),
    );
    const island = darker && !touchesEdge(steps, patch);
    if (!island && meanOver(rim, patch) > 0) addPatch(paper, patch, channels);
  }
}

/** Tells paper, lit or in shadow, from pictures and tints. `channels` have their strokes erased. */
export function findBarePaper(
  channels: Grid[],
  withStrokes: Grid,
  darkest: number,
): BarePaper | null {
  const steps = measureSteps(channels, darkest);
  const [main, ...others] = rankPatches(channels, steps, withStrokes);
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

  if (paper.share > PLAIN_PAGE) addHardShadows(paper, steps, channels, expected);
  // A gap too narrow to hold a picture is only the edge of a shadow.
  return { ...paper, cells: close(cells, 2 * CLEARANCE) };
}
