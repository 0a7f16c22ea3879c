import { contours } from 'd3-contour';
import simplify from 'simplify-js';

import { drawingOf, sharpLoop } from '../geometry/drawing';
import { createSurface, readPixels } from '../image/codec';
import type { ColourRaster } from '../image/raster';
import type { Lettering } from '../model/marks';

/** Pixels to the em: over twice what a form's text has on an HD page. */
const EM = 96;
const FONT = `${EM}px Helvetica, Arial, sans-serif`;
/** A line any longer is squeezed, to stay within a canvas's limits. */
const LONGEST_LINE = 128 * EM;
/** How far an outline may stray from its letter, in pixels. */
const TOLERANCE = 0.25;

function setLine(text: string): ColourRaster {
  const ruler = createSurface({ width: 1, height: 1 });
  ruler.font = FONT;
  const length = Math.min(Math.ceil(ruler.measureText(text).width), LONGEST_LINE);
  const surface = createSurface({ width: length + EM, height: 2 * EM });
  surface.font = FONT;
  surface.fillText(text, EM / 2, 1.4 * EM, LONGEST_LINE);
  return readPixels(surface);
}

/**
 * Sets a line in the system's fonts and traces it, so that it looks the same wherever it is drawn
 * later, with no font at hand. Null when the text leaves no ink.
 */
export function traceText({ text }: { text: string }): Lettering | null {
  const { width, height, data } = setLine(text);
  const cover = Array.from({ length: width * height }, (_, i) => data[4 * i + 3]);
  const loops = contours()
    .size([width, height])
    .contour(cover, 127.5)
    .coordinates.flat()
    .map((ring) => ring.map(([x, y]) => ({ x, y })))
    .map((ring) => simplify(ring, TOLERANCE, true).slice(1))
    .filter((loop) => loop.length > 2);
  if (loops.length === 0) return null;
  const { span, ...drawing } = drawingOf(loops, sharpLoop);
  return { ...drawing, ems: span / EM };
}
