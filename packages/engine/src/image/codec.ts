import type { Bytes, EncodedImage } from '../model/bytes';
import type { Size } from '../model/plane';
import type { ColourRaster } from './raster';
import { release } from './release';

export type Surface = OffscreenCanvasRenderingContext2D;

/** Decodes an image for the length of `use`, then frees its pixels. */
export async function withBitmap<Result>(
  image: Bytes,
  use: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const bitmap = await createImageBitmap(new Blob([image]));
  try {
    return await use(bitmap);
  } finally {
    bitmap.close();
  }
}

export function createSurface({ width, height }: Size): Surface {
  const surface = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!surface) throw new Error(`No canvas of ${width}×${height} could be made.`);
  return surface;
}

export function blankSurface(size: Size): Surface {
  const surface = createSurface(size);
  surface.fillStyle = 'white';
  surface.fillRect(0, 0, size.width, size.height);
  return surface;
}

/** Draws a picture on white at the given size. */
export function paint(picture: CanvasImageSource, size: Size): Surface {
  const surface = blankSurface(size);
  surface.imageSmoothingQuality = 'medium';
  surface.drawImage(picture, 0, 0, size.width, size.height);
  return surface;
}

export function readPixels(surface: Surface): ColourRaster {
  return surface.getImageData(0, 0, surface.canvas.width, surface.canvas.height);
}

/** The raster is used up. */
export function moveToSurface(raster: ColourRaster): Surface {
  const surface = createSurface(raster);
  surface.putImageData(new ImageData(raster.data, raster.width), 0, 0);
  release(raster.data);
  return surface;
}

/** The surface is used up. */
export async function encodeSurface(
  { canvas }: Pick<Surface, 'canvas'>,
  extension: EncodedImage['extension'],
  quality?: number,
): Promise<EncodedImage> {
  const type = extension === 'png' ? 'image/png' : 'image/jpeg';
  const { width, height } = canvas;
  const file = await canvas.convertToBlob({ type, quality });
  release({ canvas });
  return { bytes: new Uint8Array(await file.arrayBuffer()), extension, width, height };
}
