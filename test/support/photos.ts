import type { ColourRaster } from '@flatleaf/engine/image/raster';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import type { Quad, Size } from '@flatleaf/engine/model/plane';
import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { drawPage, type DrawnPage, type PageOptions } from '../../dev/scenes/page';
import { drawPhoto, type PhotoOptions } from '../../dev/scenes/photo';
import type { NewSurface, Surface } from '../../dev/scenes/surface';

type Format = 'jpeg' | 'png';

export interface Picture extends Size {
  bytes: Bytes;
  /** What is printed on the page, in reading order. */
  text: string;
}

export const nodeSurface: NewSurface = ({ width, height }) =>
  createCanvas(width, height).getContext('2d') as unknown as Surface;

function encode({ surface, text }: DrawnPage, format: Format): Picture {
  const canvas = surface.canvas as unknown as Canvas;
  const file = format === 'png' ? canvas.encodeSync('png') : canvas.encodeSync('jpeg', 90);
  return { bytes: new Uint8Array(file), width: canvas.width, height: canvas.height, text };
}

/** A flat page: by default a letter, as a PNG 1600 pixels high. */
export function flatPage(
  options: PageOptions & { longEdge?: number; format?: Format } = {},
): Picture {
  return encode(drawPage(nodeSurface, options.longEdge ?? 1600, options), options.format ?? 'png');
}

/** A page on a desk, with its true corners: by default a letter, as a JPEG of 1200×1600. */
export function deskPhoto(
  options: PhotoOptions & { format?: Format } = {},
): Picture & { corners: Quad } {
  const photo = drawPhoto(nodeSurface, options);
  return { ...encode(photo, options.format ?? 'jpeg'), corners: photo.corners };
}

export function pixelsOfSurface(surface: Surface): ColourRaster {
  const { data, width, height } = surface.getImageData(
    0,
    0,
    surface.canvas.width,
    surface.canvas.height,
  );
  return { data, width, height };
}

/** A page on a desk as a decoded camera frame, by default of 480×640. */
export function deskFrame(options: PhotoOptions = {}): ColourRaster & { corners: Quad } {
  const { surface, corners } = drawPhoto(nodeSurface, { width: 480, height: 640, ...options });
  return { ...pixelsOfSurface(surface), corners };
}
