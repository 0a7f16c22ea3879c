import { fitInside, turnPoint, turnSize } from '../geometry/quad';
import { PAPERS, type PdfStyle } from '../model/pdf';
import type { Box, Point, Rotation, Size } from '../model/plane';
import type { Sheet } from '../model/sheet';

const POINTS_PER_MM = 72 / 25.4;
/** The sending machine prints its header line in the top margin. */
const FAX_MARGIN_MM = { top: 10, other: 4 };

/** Where a picture lies on a PDF page, in millimetres from the top left. */
export interface PageLayout {
  page: Size;
  picture: Box;
  turn: Rotation;
}

function centre({ width, height }: Size, room: Size, x = 0, y = 0): Box {
  return {
    x: x + (room.width - width) / 2,
    y: y + (room.height - height) / 2,
    w: width,
    h: height,
  };
}

/** A page of known size is shrunk where it must be, and never enlarged. */
function sizeWithin(room: Size, shape: Size, trueSize: Size | null): Size {
  const fitted = fitInside(trueSize ?? shape, room);
  return trueSize && trueSize.width <= fitted.width ? trueSize : fitted;
}

/** `shape` holds the proportions of the turned page. */
export function layOutPage(
  shape: Size,
  { physicalSize, rotation, back }: Pick<Sheet, 'physicalSize' | 'rotation' | 'back'>,
  { paper, layout }: Pick<PdfStyle, 'paper' | 'layout'>,
): PageLayout {
  const trueSize = physicalSize && turnSize(physicalSize, rotation);
  const sideways = shape.width > shape.height ? 270 : 0;

  if (layout === 'fax') {
    const page = PAPERS[paper];
    const { top, other } = FAX_MARGIN_MM;
    const room = { width: page.width - 2 * other, height: page.height - top - other };
    const size = turnSize(sizeWithin(turnSize(room, sideways), shape, trueSize), sideways);
    return { page, picture: centre(size, room, other, top), turn: sideways };
  }

  const wholeSheet = turnSize(PAPERS[paper], sideways);
  // An ID card's sheet gives up some blank margin on other paper, so that the card keeps its size.
  const keepsSize = trueSize && (layout === 'fitted' || back);
  const size = keepsSize ? trueSize : sizeWithin(wholeSheet, shape, trueSize);
  const page = layout === 'fitted' ? size : wholeSheet;
  return { page, picture: centre(size, page), turn: 0 };
}

export function mediaBox({ page }: PageLayout): number[] {
  return [0, 0, page.width, page.height].map((mm) => tidy(mm * POINTS_PER_MM));
}

/** From fractions of the picture to PDF space, which is in points from the bottom left. */
export function toPdfSpace(point: Point, { page, picture, turn }: PageLayout): Point {
  const { x, y } = turnPoint(point, turn);
  return {
    x: tidy((picture.x + x * picture.w) * POINTS_PER_MM),
    y: tidy((page.height - picture.y - y * picture.h) * POINTS_PER_MM),
  };
}

/** Drops digits that no printer could show. */
export function tidy(value: number): number {
  return Math.round(value * 100) / 100;
}
