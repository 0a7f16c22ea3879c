import { shapesOf } from '../geometry/marks';
import type { Surface } from '../image/codec';
import type { Mark } from '../model/marks';
import type { Size } from '../model/plane';

const BLACK = '#000000';

/** Whether a black-and-white page has to leave in colour to keep its marks as they look. */
export function needsColour(marks: Mark[]): boolean {
  return marks.some((mark) => mark.kind !== 'redaction' && mark.colour !== BLACK);
}

/**
 * Draws marks on the unrotated page, under the surface's current transform. A fax has no colours:
 * there all ink is black, and highlights, which could only hide text, are left out.
 */
export function drawMarks(surface: Surface, marks: Mark[], page: Size, { fax = false } = {}): void {
  for (const { path, matrix, colour, strokeWidth } of shapesOf(marks, page)) {
    surface.save();
    surface.transform(...matrix);
    if (strokeWidth === null) {
      surface.fillStyle = fax ? BLACK : colour;
      surface.fill(new Path2D(path));
    } else if (!fax) {
      surface.globalCompositeOperation = 'multiply';
      surface.strokeStyle = colour;
      surface.lineWidth = strokeWidth;
      surface.lineCap = surface.lineJoin = 'round';
      surface.stroke(new Path2D(path));
    }
    surface.restore();
  }
}
