import { readPixels, type Surface } from '../image/codec';
import { type BitRaster, luminance, pixelsOf } from '../image/raster';
import { release } from '../image/release';

/** Burns a surface of the page's width into it from row `top`, where mostly opaque, and uses it up. */
export function stampBits({ width, height, bits }: BitRaster, surface: Surface, top: number): void {
  const overlay = readPixels(surface);
  release(surface);
  const pixels = pixelsOf(overlay);
  const stride = bits.length / height;
  for (let y = 0, i = 0; y < overlay.height; y++) {
    for (let x = 0; x < width; x++, i++) {
      if (pixels[i] >>> 24 < 128) continue;
      const at = (top + y) * stride + (x >> 3);
      if (luminance(pixels[i]) < 160) bits[at] &= ~(128 >> (x & 7));
      else bits[at] |= 128 >> (x & 7);
    }
  }
  release(overlay.data);
}
