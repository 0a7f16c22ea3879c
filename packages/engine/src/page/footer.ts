import { createSurface, type Surface } from '../image/codec';
import { longEdgeOf } from '../image/raster';
import type { Size } from '../model/plane';

/** About 8 points on A4. */
const TYPE_SIZE = 0.0095;

/** A clear strip for the bottom of a page. Its text is on a white label, to read on anything. */
export function footerStrip(text: string, page: Size): Surface {
  const em = Math.min(
    TYPE_SIZE * longEdgeOf(page),
    (1.5 * page.width) / text.length,
    page.height / 8,
  );
  const strip = createSurface({ width: page.width, height: Math.ceil(2.4 * em) });
  strip.font = `${em}px sans-serif`;
  strip.textAlign = 'center';
  const label = strip.measureText(text).width + 1.2 * em;
  strip.fillStyle = 'white';
  strip.roundRect((page.width - label) / 2, 0, label, 1.6 * em, 0.4 * em);
  strip.fill();
  strip.fillStyle = '#444444';
  strip.fillText(text, page.width / 2, 1.15 * em);
  return strip;
}
