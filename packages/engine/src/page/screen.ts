import { encodeSurface } from '../image/codec';
import { longEdgeOf, withLongEdge } from '../image/raster';
import { shrunk } from '../image/read';
import { drawMarks } from '../marks/draw';
import type { EncodedImage } from '../model/bytes';
import type { Mark } from '../model/marks';

/** Enough to read small print when zoomed in. */
export const PAGE_EDGE = 2000;
/** Half the width of a phone, at three pixels a point, on a portrait page. */
const THUMBNAIL_EDGE = 720;
const JPEG_QUALITY = 0.8;

type Picture = ImageBitmap | OffscreenCanvas;

/** What screens show of a page, unrotated. Only the thumbnail has the marks. */
export interface ScreenCopies {
  page: EncodedImage;
  thumbnail: EncodedImage;
}

interface CopyOptions {
  /** A picture with a longer edge is shrunk. */
  limit?: number;
  marks?: Mark[];
  extension?: EncodedImage['extension'];
}

export function smallCopy(
  picture: Picture,
  { limit = PAGE_EDGE, marks = [], extension = 'jpg' }: CopyOptions = {},
): Promise<EncodedImage> {
  const size = withLongEdge(picture, Math.min(limit, longEdgeOf(picture)));
  const copy = shrunk(picture, size);
  drawMarks(copy, marks, size);
  return encodeSurface(copy, extension, JPEG_QUALITY);
}

export function thumbnailOf(picture: Picture, marks?: Mark[]): Promise<EncodedImage> {
  return smallCopy(picture, { limit: THUMBNAIL_EDGE, marks });
}

export async function screenCopies(
  picture: Picture,
  { marks, ...options }: CopyOptions = {},
): Promise<ScreenCopies> {
  return {
    page: await smallCopy(picture, options),
    thumbnail: await thumbnailOf(picture, marks),
  };
}
