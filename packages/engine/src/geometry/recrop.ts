import type { Mark } from '../model/marks';
import type { Point, Quad, Size } from '../model/plane';
import type { Word } from '../model/words';
import { invert, project, squareToQuad } from './homography';
import { boundingBox, boxCorners, mapQuad } from './quad';

/** An outline on an original, and the size of the page that it gives. */
export interface Crop {
  corners: Quad;
  size: Size;
}

function pointMover(from: Crop, to: Crop): (point: Point) => Point {
  const [toOriginal, toPage] = [squareToQuad(from.corners), invert(squareToQuad(to.corners))];
  return (point) => project(toPage, project(toOriginal, point));
}

/** Keeps marks on their spots of the paper when the outline changes. */
export function recropMarks(marks: Mark[], from: Crop, to: Crop): Mark[] {
  const move = pointMover(from, to);

  /** What becomes of a line through `centre`, given its length in page widths and its slant. */
  function moveLine(
    centre: Point,
    width: number,
    rotation: number,
  ): { width: number; rotation: number } {
    const angle = (rotation * Math.PI) / 180;
    const [start, end] = [-width / 2, width / 2].map((reach) =>
      move({
        x: centre.x + reach * Math.cos(angle),
        y: centre.y + (reach * Math.sin(angle) * from.size.width) / from.size.height,
      }),
    );
    const [dx, dy] = [end.x - start.x, ((end.y - start.y) * to.size.height) / to.size.width];
    return { width: Math.hypot(dx, dy), rotation: (Math.atan2(dy, dx) * 180) / Math.PI };
  }

  return marks.map((mark) => {
    switch (mark.kind) {
      case 'redaction':
        return { ...mark, corners: mapQuad(mark.corners, move) };
      case 'highlight': {
        const { width } = moveLine(mark.points[0], mark.width, 90);
        return { ...mark, width, points: mark.points.map(move) };
      }
      default:
        return { ...mark, ...move(mark), ...moveLine(mark, mark.width, mark.rotation) };
    }
  });
}

/** Keeps words on their spots of the paper, and drops those that are cropped away. */
export function recropWords(words: Word[], from: Crop, to: Crop): Word[] {
  const move = pointMover(from, to);
  const onPage = (start: number, length: number): boolean =>
    Math.abs(start + length / 2 - 0.5) <= 0.5;
  return words
    .map((word) => ({ ...word, box: boundingBox(boxCorners(word.box).map(move)) }))
    .filter(({ box }) => onPage(box.x, box.w) && onPage(box.y, box.h));
}
