import { BLACK_INK, shapesOf, type Stroke } from '../geometry/marks';
import { createSurface, type Surface } from '../image/codec';
import { release } from '../image/release';
import type { Mark } from '../model/marks';
import type { Size } from '../model/plane';

/** Whether a black-and-white page has to leave in colour to keep its marks as they look. */
export function needsColour(marks: Mark[]): boolean {
  return marks.some((mark) => mark.kind !== 'redaction' && mark.colour !== BLACK_INK);
}

/** All strokes are multiplied in at once, as on screen, so going over a line again never darkens it. */
function drawHighlights(surface: Surface, strokes: Stroke[]): void {
  const layer = createSurface(surface.canvas);
  layer.setTransform(surface.getTransform());
  layer.lineCap = layer.lineJoin = 'round';
  for (const { path, colour, strokeWidth } of strokes) {
    layer.strokeStyle = colour;
    layer.lineWidth = strokeWidth;
    layer.stroke(new Path2D(path));
  }
  surface.save();
  surface.resetTransform();
  surface.globalCompositeOperation = 'multiply';
  surface.drawImage(layer.canvas, 0, 0);
  surface.restore();
  release(layer);
}

/**
 * Draws marks on the unrotated page, under the surface's current transform. A fax has no colours:
 * there all ink is black, and highlights, which could only hide text, are left out.
 */
export function drawMarks(surface: Surface, marks: Mark[], page: Size, { fax = false } = {}): void {
  const { strokes, fills } = shapesOf(marks, page);
  if (strokes.length > 0 && !fax) drawHighlights(surface, strokes);
  for (const { path, matrix, colour } of fills) {
    surface.save();
    surface.transform(...matrix);
    surface.fillStyle = fax ? BLACK_INK : colour;
    surface.fill(new Path2D(path));
    surface.restore();
  }
}
