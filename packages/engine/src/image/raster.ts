import type { Size } from '../model/plane';

/** Four bytes a pixel, as in `ImageData`. */
export interface ColourRaster extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** One byte a pixel; 0 is black. */
export interface GreyRaster extends Size {
  data: Uint8Array<ArrayBuffer>;
}
