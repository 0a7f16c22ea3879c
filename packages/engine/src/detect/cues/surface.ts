import { project, squareToQuad } from '../../geometry/homography';
import type { Point, Quad } from '../../model/plane';
import type { Candidate } from '../candidates';
import type { Evidence } from '../evidence';
import { depthInside, pointOn, sidesOf, type Line } from '../line';
import { meanOf, saturate } from '../numbers';
import { LEVEL, placeOf, WHITE, type Scene } from '../scene';

export interface SurfaceCues {
  /** From -1, darker than what lies around it, to 1. */
  lighter: number;
  contrast: number;
  weakestContrast: number;
  /** A narrow band runs around it, as around a window, a screen or a picture on a wall. */
  framed: number;
  /** Whether its margins are of the same paper as its body, and whether they are marked. */
  paperMargin: number;
  inkedMargin: number;
  /** It is hardly lighter than printed white paper around it: a picture or table on the page. */
  illustration: number;
}

interface Colour {
  light: number;
  /** Relative to the brightness, so that shade does not change them. */
  red: number;
  blue: number;
}

function colourAt(scene: Scene, point: Point): Colour {
  const { bare } = scene;
  const i = placeOf(scene, point);
  // The offset keeps the noise in black from counting as contrast.
  const light = bare[0][i] + 20 * LEVEL;
  return { light, red: bare[1][i] / light, blue: bare[2][i] / light };
}

function contrast(a: Colour, b: Colour): number {
  return Math.sqrt(
    Math.log(a.light / b.light) ** 2 + (a.red - b.red) ** 2 + (a.blue - b.blue) ** 2,
  );
}

/** About this many spots of print make a paragraph. */
const PARAGRAPH = 80;
const CLEARLY_LIGHTER = 0.35;

const RIM_STOPS = Array.from({ length: 12 }, (_, i) => (i + 0.5) / 12);

const BODY_STOPS = [0.1, 0.26, 0.42, 0.58, 0.74, 0.9].flatMap((y, _, all) =>
  all.map((x) => ({ x, y })),
);

/** The colour of most of the inside. It leans to the lighter, as pictures and shadows are dark. */
function paperOf(scene: Scene, corners: Quad): Colour {
  const toScene = squareToQuad(corners);
  const colours = BODY_STOPS.map((stop) => colourAt(scene, project(toScene, stop)));
  return colours.sort((a, b) => a.light - b.light)[Math.round(colours.length * 0.6)];
}

function inkAt(scene: Scene, point: Point): number {
  const i = placeOf(scene, point);
  return Math.max(0, 1 - scene.grey[i] / (scene.bare[0][i] + 1));
}

type RimCues = Omit<SurfaceCues, 'weakestContrast' | 'illustration'>;

/** What lies just inside and outside one place on a side. */
function lookAcross(scene: Scene, side: Line, along: number, paper: Colour): RimCues {
  const margin = pointOn(side, along, 4);
  const inside = colourAt(scene, margin);
  const outside = colourAt(scene, pointOn(side, along, -3));
  const beyond = colourAt(scene, pointOn(side, along, -11));
  return {
    lighter: saturate(inside.light - outside.light, 6 * LEVEL),
    contrast: saturate(contrast(inside, beyond), 0.08),
    framed: saturate(contrast(outside, beyond), 0.15),
    paperMargin: 1 - saturate(contrast(inside, paper), 0.15),
    inkedMargin: saturate(inkAt(scene, margin), 0.04),
  };
}

function printedPaperAround(corners: Quad, { scene, print }: Evidence): number {
  const sides = sidesOf(corners);
  const around = print.filter(
    (spot) => depthInside(sides, spot) < 0 && colourAt(scene, spot).light > 0.85 * WHITE,
  );
  return Math.min(1, around.length / PARAGRAPH) ** 2;
}

export function surfaceCues({ corners, sides }: Candidate, evidence: Evidence): SurfaceCues {
  const { scene } = evidence;
  const paper = paperOf(scene, corners);
  const rims = sidesOf(corners)
    .map((line, i) => {
      const length = Math.abs(sides[i].to - sides[i].from);
      return RIM_STOPS.map((stop) => lookAcross(scene, line, stop * length, paper));
    })
    .filter((_, i) => !sides[i].rail.isBorder);
  const around = (cue: (stop: RimCues) => number): number =>
    meanOf(rims, (rim) => meanOf(rim, cue));
  const lighter = around((stop) => stop.lighter);
  return {
    lighter,
    contrast: around((stop) => stop.contrast),
    weakestContrast: Math.min(...rims.map((rim) => meanOf(rim, (stop) => stop.contrast))),
    framed: around((stop) => stop.framed),
    paperMargin: around((stop) => stop.paperMargin),
    inkedMargin: around((stop) => stop.inkedMargin),
    illustration: lighter < CLEARLY_LIGHTER ? printedPaperAround(corners, evidence) : 0,
  };
}
