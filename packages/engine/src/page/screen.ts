import { encodeSurface, type Surface } from '../image/codec';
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

/** A picture with an edge longer than `limit` is shrunk. */
export function smallCopy(
  picture: Picture,
  limit: number,
  marks: Mark[] = [],
): Promise<EncodedImage> {
  const size = withLongEdge(picture, Math.min(limit, longEdgeOf(picture)));
  const copy = shrunk(picture, size);
  drawMarks(copy, marks, size);
  return encodeSurface(copy, 'jpg', JPEG_QUALITY);
}

export function thumbnailOf(picture: Picture, marks?: Mark[]): Promise<EncodedImage> {
  return smallCopy(picture, THUMBNAIL_EDGE, marks);
}

/** From a page drawn at the size that screens get, which is used up. */
export async function screenCopies(
  page: Surface,
  marks: Mark[] = [],
  extension: EncodedImage['extension'] = 'jpg',
): Promise<ScreenCopies> {
  const thumbnail = await thumbnailOf(page.canvas, marks);
  return { page: await encodeSurface(page, extension, JPEG_QUALITY), thumbnail };
}
