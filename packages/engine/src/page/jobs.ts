import { encodeSurface, paint, toSurface, withBitmap } from '../image/codec';
import { longEdgeOf, toColour, unpackBits, withLongEdge } from '../image/raster';
import { drawMarks } from '../marks/draw';
import type { Bytes, EncodedImage } from '../model/bytes';
import type { Mark } from '../model/marks';
import type { Size } from '../model/plane';
import { type Look, QUALITIES, type Quality, type Sheet, type Shot } from '../model/sheet';
import type { Job } from '../worker/job';
import { withLayout } from './layout';
import { paintPage } from './looks';
import { renderSheet } from './render';

const PAGE_EDGE = 2000;
const THUMBNAIL_EDGE = 640;
const SCREEN_QUALITY = 0.8;

function atMost(size: Size, longEdge: number): Size {
  return withLongEdge(size, Math.min(longEdge, longEdgeOf(size)));
}

function thumbnailOf(page: ImageBitmap | OffscreenCanvas, marks: Mark[]): Promise<EncodedImage> {
  const size = atMost(page, THUMBNAIL_EDGE);
  const thumbnail = paint(page, size);
  drawMarks(thumbnail, marks, size);
  return encodeSurface(thumbnail, 'jpg', SCREEN_QUALITY);
}

/** What screens show, unrotated. Only the thumbnail has the marks. */
function renderPage({
  sheet,
}: {
  sheet: Sheet;
}): Promise<{ page: EncodedImage; thumbnail: EncodedImage }> {
  return withLayout(sheet, async (layout) => {
    const page = paintPage(layout, sheet.look, atMost(layout.size, PAGE_EDGE));
    return {
      page: await encodeSurface(page, sheet.look === 'bw' ? 'png' : 'jpg', SCREEN_QUALITY),
      thumbnail: await thumbnailOf(page.canvas, sheet.marks),
    };
  });
}

function renderThumbnail({ page, marks }: { page: Bytes; marks: Mark[] }): Promise<EncodedImage> {
  return withBitmap(page, (bitmap) => thumbnailOf(bitmap, marks));
}

/** One unrotated picture for each look. */
function previewPage({
  shot,
  looks,
  longEdge,
}: {
  shot: Shot;
  looks: Look[];
  longEdge: number;
}): Promise<EncodedImage[]> {
  return withLayout({ front: shot, back: null, physicalSize: null }, (layout) => {
    const size = withLongEdge(layout.size, longEdge);
    return Promise.all(
      looks.map((look) => encodeSurface(paintPage(layout, look, size), 'jpg', SCREEN_QUALITY)),
    );
  });
}

function shrinkImage({
  image,
  longEdge,
}: {
  image: Bytes;
  longEdge: number;
}): Promise<EncodedImage> {
  return withBitmap(image, (bitmap) =>
    encodeSurface(paint(bitmap, atMost(bitmap, longEdge)), 'jpg', SCREEN_QUALITY),
  );
}

async function exportJpeg({
  sheet,
  quality,
  footer,
}: {
  sheet: Sheet;
  quality: Quality;
  footer: string | null;
}): Promise<EncodedImage> {
  const { longEdge, jpegQuality } = QUALITIES[quality];
  const page = await renderSheet(sheet, { longEdge, footer });
  const surface = 'bits' in page ? toSurface(toColour(unpackBits(page))) : page;
  return encodeSurface(surface, 'jpg', jpegQuality);
}

export const pageJobs = {
  renderPage,
  renderThumbnail,
  previewPage,
  shrinkImage,
  exportJpeg,
} satisfies Record<string, Job>;
