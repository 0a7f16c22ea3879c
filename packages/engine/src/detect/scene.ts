import type { ColourRaster } from '../image/raster';
import type { Size } from '../model/plane';
import { soften } from './soften';

/** A picture at half size, taken apart into what the search for a page looks at. */
export interface Scene extends Size {
  /** Brightness, as photographed. */
  grey: Float32Array;
  /** Brightness, redness and blueness once print is wiped away, leaving bare surfaces. */
  bare: Float32Array[];
}

/** Each pixel becomes the greatest (`sign` 1) or least (-1) of five in its row. Transposes. */
function extremeOfFive(from: Int32Array, to: Int32Array, length: number, sign: number): void {
  const rows = from.length / length;
  for (let row = 0; row < rows; row++) {
    const start = row * length;
    let a = from[start] * sign;
    let b = a;
    let c = a;
    let d = from[start + 1] * sign;
    for (let x = 0; x < length; x++) {
      const e = x + 2 < length ? from[start + x + 2] * sign : d;
      to[x * rows + row] = Math.max(a, b, c, d, e) * sign;
      a = b;
      b = c;
      c = d;
      d = e;
    }
  }
}

export function readScene(picture: ColourRaster): Scene {
  const { data } = picture;
  const [width, height, stride] = [picture.width >> 1, picture.height >> 1, picture.width * 4];
  const [grey, light, red, blue] = Array.from(
    { length: 4 },
    () => new Float32Array(width * height),
  );

  // Brightness takes the top bits, so that ranking pixels by it carries their colour along.
  const packed = new Int32Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0, p = y * 2 * stride; x < width; x++, i++, p += 8) {
      const q = p + stride;
      const r = data[p] + data[p + 4] + data[q] + data[q + 4];
      const g = data[p + 1] + data[p + 5] + data[q + 1] + data[q + 5];
      const b = data[p + 2] + data[p + 6] + data[q + 2] + data[q + 6];
      const brightness = (r + 2 * g + b) >> 2;
      grey[i] = brightness / 4;
      packed[i] = (brightness << 20) | (((r - g + 1024) >> 1) << 10) | ((b - g + 1024) >> 1);
    }
  }

  // A closing: light surfaces grow over thin dark marks, then shrink back to their own borders.
  const turned = new Int32Array(packed.length);
  for (const sign of [1, -1]) {
    extremeOfFive(packed, turned, width, sign);
    extremeOfFive(turned, packed, height, sign);
  }
  for (let i = 0; i < packed.length; i++) {
    light[i] = (packed[i] >> 20) / 4;
    red[i] = ((packed[i] >> 10) & 1023) / 2 - 256;
    blue[i] = (packed[i] & 1023) / 2 - 256;
  }
  for (const plane of [grey, light, red, blue]) soften(plane, width);
  return { width, height, grey, bare: [light, red, blue] };
}
