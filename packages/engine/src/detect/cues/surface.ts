import { project, squareToQuad } from '../../geometry/homography';
import { clamp } from '../../geometry/quad';
import type { Point, Quad } from '../../model/plane';
import type { Candidate } from '../candidates';
import type { Evidence } from '../evidence';
import { depthInside, pointOn, sidesOf } from '../line';
import { meanOf, saturate } from '../numbers';
import { WHITE, type Scene } from '../scene';

export interface SurfaceCues {
  /** From -1, darker than what lies around it, to 1. */
  lighter: number;
  weakestContrast: number;
  /** How near it is to being the brightest thing in view, and colourless. */
  white: number;
  /** How much of the inside is one even surface, print aside. */
  smooth: number;
  /** It is hardly lighter than printed white paper around it: a picture or table on the page. */
  illustration: number;
}

interface Colour {
  light: number;
  /** Relative to the brightness, so that shade does not change them. */
  red: number;
  blue: number;
}

function colourAt({ bare, width, height }: Scene, { x, y }: Point): Colour {
  const i = clamp(y | 0, 0, height - 1) * width + clamp(x | 0, 0, width - 1);
  // The offset keeps the noise in black from counting as contrast.
  const light = bare[0][i] + 20;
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

function smoothness(scene: Scene, corners: Quad): number {
  const toScene = squareToQuad(corners);
  return meanOf(BODY_STOPS, (stop) => {
    const { x, y } = project(toScene, stop);
    const change = contrast(colourAt(scene, { x, y }), colourAt(scene, { x: x + 4, y: y + 3 }));
    return 1 - saturate(change, 0.08);
  });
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
  const rims = sidesOf(corners).flatMap((line, i) => {
    const { rail, from, to } = sides[i];
    if (rail.isBorder) return [];
    const at = (stop: number, inward: number): Colour =>
      colourAt(scene, pointOn(line, stop * Math.abs(to - from), inward));
    return [
      RIM_STOPS.map((stop) => ({
        inside: at(stop, 4),
        outside: at(stop, -4),
        beyond: at(stop, -10),
      })),
    ];
  });
  const around = (measure: (stop: (typeof rims)[0][0]) => number): number =>
    meanOf(rims, (rim) => meanOf(rim, measure));
  const lighter = around(({ inside, outside }) => saturate(inside.light - outside.light, 6));
  return {
    lighter,
    illustration: lighter < CLEARLY_LIGHTER ? printedPaperAround(corners, evidence) : 0,
    smooth: smoothness(scene, corners),
    weakestContrast: Math.min(
      ...rims.map((rim) =>
        meanOf(rim, ({ inside, beyond }) => saturate(contrast(inside, beyond), 0.08)),
      ),
    ),
    white: around(
      ({ inside }) => 1 - saturate(contrast(inside, { light: WHITE, red: 0, blue: 0 }), 0.3),
    ),
  };
}
