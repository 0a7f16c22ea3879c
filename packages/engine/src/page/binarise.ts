import type { BitRaster, GreyRaster } from '../image/raster';
import { evenLighting } from './lighting';

export function binarise(page: GreyRaster): BitRaster {
  const { width, height, data } = evenLighting(page);
  const stride = Math.ceil(width / 8);
  const bits = new Uint8Array(stride * height);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      if (data[i++] > 185) bits[y * stride + (x >> 3)] |= 128 >> (x & 7);
  }
  return { width, height, bits };
}
