import { fitInside } from '@flatleaf/engine/geometry/quad';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import type { Size } from '@flatleaf/engine/model/plane';

import { GLIMPSE, type Frame } from './types';

function copyOf(picture: CanvasImageSource, { width, height }: Size): OffscreenCanvas {
  const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
  const surface = canvas.getContext('2d', { alpha: false });
  if (!surface) throw new Error('The browser has no memory left for a picture.');
  surface.imageSmoothingQuality = 'medium';
  surface.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function photoOf(picture: CanvasImageSource, size: Size): Promise<Bytes> {
  const file = await copyOf(picture, size).convertToBlob({ type: 'image/jpeg', quality: 0.94 });
  return new Uint8Array(await file.arrayBuffer());
}

/** What a moving picture shows now. Its photo is of the moment when it is asked for. */
export function frameOf(picture: CanvasImageSource, size: Size): Frame {
  const takenAt = performance.now();
  const glimpse = copyOf(picture, fitInside(size, GLIMPSE)).transferToImageBitmap();
  return { glimpse, takenAt, photo: () => photoOf(picture, size), release: () => glimpse.close() };
}
