import type { Mark, Redaction } from '../model/marks';
import type { Box, Point, Quad, Size } from '../model/plane';
import type { Word } from '../model/words';
import { invert, project, squareToQuad } from './homography';
import { boundingBox, boxCorners, clamp, distance, mapQuad, overlapArea } from './quad';

/** An outline on an original, and the part of the page that it fills. */
export interface Side {
  corners: Quad;
  box: Box;
}

/** How a page is cut from its originals: one side that fills it, or an ID card's two. */
export interface Cut {
  sides: Side[];
  size: Size;
}

function centreOf({ x, y, w, h }: Box): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

function gapTo({ x, y, w, h }: Box, point: Point): number {
  return distance(point, { x: clamp(point.x, x, x + w), y: clamp(point.y, y, y + h) });
}

function sideNearest(point: Point, { sides }: Cut): number {
  const gaps = sides.map(({ box }) => gapTo(box, point));
  return gaps.indexOf(Math.min(...gaps));
}

/** Takes a point from one page to the side's original, and on to the other page. */
function pointMover(side: number, from: Cut, to: Cut): (point: Point) => Point {
  const steps = [
    invert(squareToQuad(boxCorners(from.sides[side].box))),
    squareToQuad(from.sides[side].corners),
    invert(squareToQuad(to.sides[side].corners)),
    squareToQuad(boxCorners(to.sides[side].box)),
  ];
  return (point) => steps.reduce((moved, step) => project(step, moved), point);
}

/** A line by its centre, its length in page widths and its slant. */
type Line = Point & { width: number; rotation: number };

function moveLine(line: Line, from: Cut, to: Cut): Line {
  const move = pointMover(sideNearest(line, from), from, to);
  const angle = (line.rotation * Math.PI) / 180;
  const [start, end] = [-line.width / 2, line.width / 2].map((reach) =>
    move({
      x: line.x + reach * Math.cos(angle),
      y: line.y + (reach * Math.sin(angle) * from.size.width) / from.size.height,
    }),
  );
  const [dx, dy] = [end.x - start.x, ((end.y - start.y) * to.size.height) / to.size.width];
  return {
    ...move(line),
    width: Math.hypot(dx, dy),
    rotation: (Math.atan2(dy, dx) * 180) / Math.PI,
  };
}

/** One that covers some of both sides of a card becomes two, since the sides move apart. */
function moveRedaction(mark: Redaction, from: Cut, to: Cut): Redaction[] {
  const covered = from.sides.flatMap(({ box }, side) =>
    side === mark.side || overlapArea(mark.corners, boxCorners(box)) > 0 ? [side] : [],
  );
  const followed = covered.length > 0 ? covered : [sideNearest(mark.corners[0], from)];
  return followed.map((side) => ({
    ...mark,
    id: followed.length > 1 ? `${mark.id}-${side}` : mark.id,
    corners: mapQuad(mark.corners, pointMover(side, from, to)),
    side,
  }));
}

/** Keeps marks on their spots of the paper when an outline changes. */
export function recropMarks(marks: Mark[], from: Cut, to: Cut): Mark[] {
  return marks.flatMap<Mark>((mark) => {
    if (mark.kind === 'redaction') return moveRedaction(mark, from, to);
    if (mark.kind !== 'highlight') return { ...mark, ...moveLine(mark, from, to) };
    const centre = centreOf(boundingBox(mark.points));
    const { width } = moveLine({ ...centre, width: mark.width, rotation: 90 }, from, to);
    return {
      ...mark,
      width,
      points: mark.points.map(pointMover(sideNearest(centre, from), from, to)),
    };
  });
}

/** Keeps words on their spots of the paper, and drops those that are cropped away. */
export function recropWords(words: Word[], from: Cut, to: Cut): Word[] {
  return words.flatMap((word) => {
    const side = sideNearest(centreOf(word.box), from);
    const box = boundingBox(boxCorners(word.box).map(pointMover(side, from, to)));
    return gapTo(to.sides[side].box, centreOf(box)) === 0 ? { ...word, box } : [];
  });
}
