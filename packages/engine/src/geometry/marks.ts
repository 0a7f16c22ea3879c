import type { Mark, Placement } from '../model/marks';
import type { Point, Size } from '../model/plane';
import type { Word } from '../model/words';
import { boxCorners, overlapArea } from './quad';

export const DRAWING_WIDTH = 1000;

/** A mark in pixels of the unrotated page, ready for SVG or a canvas. */
export interface Shape {
  id: string;
  path: string;
  matrix: [number, number, number, number, number, number];
  colour: string;
  /** Set for a highlight, which is stroked with round ends and multiplied. Others are filled. */
  strokeWidth: number | null;
}

const IDENTITY: Shape['matrix'] = [1, 0, 0, 1, 0, 0];
const BREAKS: Word['after'][] = ['', ' ', '\n', '\n\n'];
const LAYER = { highlight: 0, signature: 1, text: 1, tick: 1, redaction: 2 };

/** A word goes when a redaction covers this much of the area of one of its letters. */
const REDACTED_SHARE = 0.25;

function polyline(points: Point[], { width, height }: Size): string {
  // Repeating the first point gives a single tap a length, so that it draws as a dot.
  return `M${[points[0], ...points].map(({ x, y }) => `${x * width} ${y * height}`).join('L')}`;
}

function placementMatrix(
  { x, y, width, aspect, rotation }: Placement,
  page: Size,
): Shape['matrix'] {
  const scale = (width * page.width) / DRAWING_WIDTH;
  const cos = scale * Math.cos((rotation * Math.PI) / 180);
  const sin = scale * Math.sin((rotation * Math.PI) / 180);
  const [halfWidth, halfHeight] = [DRAWING_WIDTH / 2, (DRAWING_WIDTH * aspect) / 2];
  const left = x * page.width - cos * halfWidth + sin * halfHeight;
  const top = y * page.height - sin * halfWidth - cos * halfHeight;
  return [cos, sin, -sin, cos, left, top];
}

function shapeOf(mark: Mark, page: Size): Shape {
  const plain = { id: mark.id, matrix: IDENTITY, strokeWidth: null };
  switch (mark.kind) {
    case 'highlight': {
      const strokeWidth = mark.width * page.width;
      return { ...plain, path: polyline(mark.points, page), colour: mark.colour, strokeWidth };
    }
    case 'redaction':
      return { ...plain, path: `${polyline(mark.corners, page)}Z`, colour: 'black' };
    default:
      return {
        ...plain,
        path: mark.path,
        colour: mark.colour,
        matrix: placementMatrix(mark, page),
      };
  }
}

/** A page's marks in drawing order. The screen and the engine both draw exactly these. */
export function shapesOf(marks: Mark[], page: Size): Shape[] {
  return [...marks]
    .sort((a, b) => LAYER[a.kind] - LAYER[b.kind])
    .map((mark) => shapeOf(mark, page));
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
