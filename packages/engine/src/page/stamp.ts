import { type BitRaster, type ColourRaster, luminance, pixelsOf } from '../image/raster';

/** Burns an overlay of the page's width into it from row `top`, wherever it is mostly opaque. */
export function stampBits(
  { width, height, bits }: BitRaster,
  overlay: ColourRaster,
  top: number,
): void {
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
}
