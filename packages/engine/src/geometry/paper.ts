import { PAPERS, type PdfStyle } from '../model/pdf';
import type { Box, Rotation, Size } from '../model/plane';
import type { Sheet } from '../model/sheet';
import { fitInside, turnSize } from './quad';

/** A fax machine prints its header line in the top margin. */
const MARGINS_MM = { print: { top: 0, other: 0 }, fax: { top: 10, other: 4 } };

/** Where a picture lies on its page, in millimetres from the top left. */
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
  const turn = shape.width > shape.height ? 270 : 0;
  if (layout === 'fitted') {
    const sheet = turnSize(PAPERS[paper], turn);
    const size = trueSize ?? fitInside(shape, sheet);
    // An ID card gets a whole sheet, so that no print dialog scales it to fit.
    const page = back ? sheet : size;
    return { page, picture: centre(size, page), turn: 0 };
  }

  const page = PAPERS[paper];
  const { top, other } = MARGINS_MM[layout];
  const room = { width: page.width - 2 * other, height: page.height - top - other };
  const size = sizeWithin(turnSize(room, turn), shape, trueSize);
  return { page, picture: centre(turnSize(size, turn), room, other, top), turn };
}
