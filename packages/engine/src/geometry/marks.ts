import type { Mark, Placement } from '../model/marks';
import type { Point, Size } from '../model/plane';
import type { Word } from '../model/words';
import { boxCorners, overlapArea } from './quad';

export const DRAWING_WIDTH = 1000;
export const BLACK_INK = '#000000';

/** A mark in pixels of the unrotated page, ready for SVG or a canvas. */
interface Shape {
  id: string;
  path: string;
  colour: string;
}

/** A highlight: stroked with round ends, and multiplied with the page. */
export interface Stroke extends Shape {
  strokeWidth: number;
}

interface Fill extends Shape {
  matrix: [number, number, number, number, number, number];
}

const BREAKS: Word['after'][] = ['', ' ', '\n', '\n\n'];

/** A word goes when a redaction covers this much of the area of one of its letters. */
const REDACTED_SHARE = 0.25;

export function polyline(points: Point[], { width, height }: Size): string {
  'worklet';
  // Repeating the first point gives a single tap a length, so that it draws as a dot.
  return `M${[points[0], ...points].map(({ x, y }) => `${x * width} ${y * height}`).join('L')}`;
}

function placementMatrix({ x, y, width, aspect, rotation }: Placement, page: Size): Fill['matrix'] {
  const scale = (width * page.width) / DRAWING_WIDTH;
  const cos = scale * Math.cos((rotation * Math.PI) / 180);
  const sin = scale * Math.sin((rotation * Math.PI) / 180);
  const [halfWidth, halfHeight] = [DRAWING_WIDTH / 2, (DRAWING_WIDTH * aspect) / 2];
  const left = x * page.width - cos * halfWidth + sin * halfHeight;
  const top = y * page.height - sin * halfWidth - cos * halfHeight;
  return [cos, sin, -sin, cos, left, top];
}

/** The screen and the engine both draw exactly these: strokes, then fills, with redactions last. */
export function shapesOf(marks: Mark[], page: Size): { strokes: Stroke[]; fills: Fill[] } {
  const strokes = marks
    .filter((mark) => mark.kind === 'highlight')
    .map(({ id, colour, points, width }) => ({
      id,
      colour,
      path: polyline(points, page),
      strokeWidth: width * page.width,
    }));
  const placements = marks
    .filter((mark) => 'path' in mark)
    .map((mark) => ({
      id: mark.id,
      colour: mark.colour,
      path: mark.path,
      matrix: placementMatrix(mark, page),
    }));
  const redactions = marks
    .filter((mark) => mark.kind === 'redaction')
    .map(({ id, corners }): Fill => ({
      id,
      colour: BLACK_INK,
      path: `${polyline(corners, page)}Z`,
      matrix: [1, 0, 0, 1, 0, 0],
    }));
  return { strokes, fills: [...placements, ...redactions] };
}

/** The words that no redaction touches. A line or paragraph end outlives its last word. */
export function visibleWords(words: Word[], marks: Mark[]): Word[] {
  const redactions = marks.filter((mark) => mark.kind === 'redaction');
  if (redactions.length === 0) return words;

  const kept: Word[] = [];
  for (const word of words) {
    const letterArea = (word.box.w * word.box.h) / word.text.length;
    const hidden = redactions.some(
      ({ corners }) => overlapArea(boxCorners(word.box), corners) >= letterArea * REDACTED_SHARE,
    );
    const last = kept.at(-1);
    if (!hidden) kept.push(word);
    else if (last && BREAKS.indexOf(word.after) > BREAKS.indexOf(last.after)) {
      kept[kept.length - 1] = { ...last, after: word.after };
    }
  }
  return kept;
}
