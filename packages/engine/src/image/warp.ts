import { squareToQuad } from '../geometry/homography';
import { clamp } from '../geometry/quad';
import type { Quad, Size } from '../model/plane';
import { type ColourRaster, createColour, OPAQUE, pixelsOf } from './raster';

function mix(a: number, b: number, share: number): number {
  const redBlue = Math.imul(a & 0xff00ff, 256 - share) + Math.imul(b & 0xff00ff, share) + 0x800080;
  const green = (a & 0xff00) * (256 - share) + (b & 0xff00) * share + 0x8000;
  return ((redBlue >> 8) & 0xff00ff) | ((green >> 8) & 0xff00);
}

/** Stretches an outline, in pixels of `source`, over a whole raster. */
export function warpColour(source: ColourRaster, outline: Quad, size: Size): ColourRaster {
  const result = createColour(size);
  const [from, to] = [pixelsOf(source), pixelsOf(result)];
  const m = squareToQuad(outline);
  for (let row = 0, i = 0; row < size.height; row++) {
    const v = (row + 0.5) / size.height;
    for (let column = 0; column < size.width; column++) {
      const u = (column + 0.5) / size.width;
      const w = 1 / (m[6] * u + m[7] * v + 1);
      const x =
        (clamp((m[0] * u + m[1] * v + m[2]) * w - 0.5, 0, source.width - 1) * 256 + 0.5) | 0;
      const y =
        (clamp((m[3] * u + m[4] * v + m[5]) * w - 0.5, 0, source.height - 1) * 256 + 0.5) | 0;
      const at = (y >> 8) * source.width + (x >> 8);
      const right = x & 255 ? 1 : 0;
      const below = y & 255 ? at + source.width : at;
      to[i++] =
        OPAQUE |
        mix(
          mix(from[at], from[at + right], x & 255),
          mix(from[below], from[below + right], x & 255),
          y & 255,
        );
    }
  }
  return result;
}
