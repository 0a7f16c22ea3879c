import type { Point } from '@flatleaf/engine/model/plane';

import { LAYOUTS, Typesetter } from './layouts';
import { seededRandom, type NewSurface, type Surface } from './surface';

export interface PageOptions {
  kind?: keyof typeof LAYOUTS;
  /** Printed at the foot as "Page 3". */
  number?: number;
  /** Chooses the words. By default it is the page number. */
  seed?: number;
  /** The paper's colour. */
  tint?: string;
  /** The colour of a square at `MARKER_CENTRE`, which tells pages apart by one pixel. */
  marker?: string;
  /** Whether there is a black square at each of `CORNER_MARKS`. */
  cornerMarks?: boolean;
}

export interface DrawnPage {
  surface: Surface;
  /** What is printed, in reading order. */
  text: string;
}

/** In fractions of the page. The square's side is a tenth of the page's width. */
export const MARKER_CENTRE: Point = { x: 0.8, y: 0.06 };

/** In fractions of the page. Each square's side is 4% of the page's width. */
const CORNER_MARKS: Point[] = [
  { x: 0.05, y: 0.04 },
  { x: 0.95, y: 0.04 },
  { x: 0.95, y: 0.96 },
  { x: 0.05, y: 0.96 },
];

/** A flat page, as a flatbed would scan it. */
export function drawPage(
  newSurface: NewSurface,
  longEdge: number,
  options: PageOptions = {},
): DrawnPage {
  const { kind = 'letter', number = 1, seed = number, tint = '#fff' } = options;
  const { width, height, set } = LAYOUTS[kind];
  const surface = newSurface({ width: Math.round((longEdge * width) / height), height: longEdge });
  const type = new Typesetter(surface);
  const square = (colour: string, { x, y }: Point, side: number): void =>
    type.bar(colour, x * width - side / 2, y * height - side / 2, side, side);

  surface.scale(surface.canvas.width / width, longEdge / height);
  type.bar(tint, 0, 0, width, height);
  set(type, seededRandom(seed), number);
  if (options.marker) square(options.marker, MARKER_CENTRE, width * 0.1);
  if (options.cornerMarks) for (const centre of CORNER_MARKS) square('#000', centre, width * 0.04);
  surface.resetTransform();
  return { surface, text: type.lines.join('\n') };
}
