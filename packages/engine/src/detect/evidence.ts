import { FULL_FRAME, scaleQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { Point } from '../model/plane';
import { findEdges } from './edges';
import { offsetFrom, sidesOf, type Line } from './line';
import { findPrint, KEY_SPOTS, PRINT_CELL, sampleKeyPrint } from './print';
import { Rail } from './rail';
import { readScene, type Scene } from './scene';
import { joinStrokes, traceStrokes, type Stroke } from './strokes';

/** What a picture shows of a page, in pixels of its scene. */
export interface Evidence {
  scene: Scene;
  print: Point[];
  keyPrint: Point[];
  /** Long straight edges between surfaces. */
  seams: Stroke[];
  /** Long straight marks, such as rules and lines of text. */
  rules: Stroke[];
  rails: Rail[];
}

const RAILS = 56;
const SHORTEST_RULE = 5;
const SHORTEST_SEAM = 10;

/** What a fine stroke counts for beside a step between surfaces, as most of them are print. */
const FINE_WEIGHT = 0.3;
/** What a mark away from print counts for as a rule: it may be a pen or a cable. */
const STRAY_WEIGHT = 0.3;

/** A page's side does not run through its print, so a line that does counts for less. */
function clearance(line: Line, keyPrint: Point[]): number {
  const right = keyPrint.filter((spot) => offsetFrom(line, spot) > 0).length;
  return Math.max(0.3, 1 - (2 * Math.min(right, keyPrint.length - right)) / KEY_SPOTS);
}

function isAmong({ x, y }: Point, print: Point[]): boolean {
  return print.some(
    (spot) => Math.abs(spot.y - y) < PRINT_CELL && Math.abs(spot.x - x) < PRINT_CELL,
  );
}

function scaled({ line, from, to, weight }: Stroke, factor: number): Stroke {
  return { line, from, to, weight: weight * factor };
}

export function gatherEvidence(picture: ColourRaster): Evidence {
  const scene = readScene(picture);
  const print = findPrint(picture, scene);
  const keyPrint = sampleKeyPrint(print, scene);
  const steps = findEdges(scene.bare, scene);
  const fine = findEdges([scene.grey], scene);
  const marks = traceStrokes(fine);
  const joints = traceStrokes(steps);
  const strokes = [...joints, ...marks.map((mark) => scaled(mark, FINE_WEIGHT))];
  const rails = joinStrokes(strokes, RAILS * 4)
    .map(({ line, weight }) => ({ line, weight: weight * clearance(line, keyPrint) }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, RAILS)
    .map(({ line }) => new Rail(line, steps, fine, false));
  for (const border of sidesOf(scaleQuad(FULL_FRAME, scene))) {
    rails.push(new Rail(border, steps, fine, true));
  }
  const rules = marks
    .filter(({ weight }) => weight > SHORTEST_RULE)
    .map((mark) => scaled(mark, isAmong(mark.line, print) ? 1 : STRAY_WEIGHT));
  const seams = joints.filter(({ weight }) => weight > SHORTEST_SEAM);
  return { scene, print, keyPrint, seams, rules, rails };
}
