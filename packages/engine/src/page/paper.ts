import { clamp } from '../geometry/quad';
import {
  blur,
  close,
  erode,
  fillGaps,
  type Grid,
  mapGrid,
  patchesOf,
  quantile,
} from '../image/grid';

/** Print ends in a step and a shadow in a slope: only a step stands this far out from a blur. */
const STEP = 0.025;
/** No shadow leaves less than this share of the light. */
const DEEPEST_SHADOW = 0.25;
/** A patch this much darker than the paper around it is a printed tint. */
const TINT = 0.9;
/** How far a shadow can shift the paper's colour, and a lamp that of white paper. */
const SHADOW_CAST = 0.3;
const LAMP_CAST = 0.4;

/** One level for a grey page; red, green and blue for a colour one. */
type Colour = number[];

function meanColour(channels: Grid[], patch: Int32Array): Colour {
  return channels.map(({ data }) => patch.reduce((sum, i) => sum + data[i], 0) / patch.length);
}

function saturation(colour: Colour): number {
  return 1 - Math.min(...colour) / Math.max(...colour);
}

/** Rises from 0 to 1 as the value goes from one bound to the other. */
function ramp(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from), 0, 1);
}

/** The stretches of the page that have no step in them and are light enough to be paper. */
function smoothPatches(channels: Grid[], brightest: number): Int32Array[] {
  const smooth = mapGrid(
    channels[channels.length >> 1],
    (level) => +(level > DEEPEST_SHADOW * brightest),
  );
  for (const channel of channels) {
    const [levels, blurred] = [channel.data, blur(channel, 1).data];
    for (let i = 0; i < levels.length; i++) {
      if (Math.abs(levels[i] - blurred[i]) > STEP * blurred[i] + 0.5) smooth.data[i] = 0;
    }
  }
  return patchesOf(erode(smooth, 1));
}

/** Carries the light on bare paper across everything else. */
function spreadLight(channels: Grid[], patches: Int32Array[], paper: Colour): Grid[] {
  const known = channels.map((channel) => ({
    ...channel,
    data: new Float32Array(channel.data.length).fill(NaN),
  }));
  for (const patch of patches) {
    for (const i of patch) {
      let [least, most] = [Infinity, 0];
      for (let c = 0; c < channels.length; c++) {
        least = Math.min(least, channels[c].data[i] / paper[c]);
        most = Math.max(most, channels[c].data[i] / paper[c]);
      }
      if (1 - least / most > SHADOW_CAST) continue;
      for (let c = 0; c < channels.length; c++) known[c].data[i] = channels[c].data[i];
    }
  }
  return known.map(fillGaps);
}

/**
 * What white paper would look like in each cell of a page. Where there is little such paper, as on
 * a coloured card or a photograph, the answer is the same everywhere, so only exposure changes.
 */
export function estimateWhite(cells: Grid[]): Grid[] {
  const channels = cells.map((channel) => close(channel, 2));
  const brightest = Math.max(...channels.map(({ data }) => quantile(data, 0.99)));
  const exposure = Math.max(brightest, 180);
  const patches = smoothPatches(channels, Math.max(brightest, 128));
  if (patches.length === 0) return channels.map((channel) => mapGrid(channel, () => exposure));

  const scores = patches.map(
    (patch) => patch.length * Math.min(...meanColour(channels, patch)) ** 2,
  );
  const main = patches[scores.indexOf(Math.max(...scores))];
  const paper = meanColour(channels, main);
  const guess = spreadLight(channels, [main], paper);
  const bare = patches.filter((patch) => {
    const expected = meanColour(guess, patch);
    return (
      patch === main || meanColour(channels, patch).every((level, c) => level > TINT * expected[c])
    );
  });

  const share = bare.reduce((sum, patch) => sum + patch.length, 0) / channels[0].data.length;
  const trust = ramp(share, 0.1, 0.3) * ramp(saturation(paper), LAMP_CAST + 0.1, LAMP_CAST);
  return spreadLight(channels, bare, paper).map((light) =>
    mapGrid(blur(light, 1), (level) => exposure + trust * (level - exposure || 0)),
  );
}
