import { encodeSurface, moveToSurface, withBitmap } from '../image/codec';
import { longEdgeOf, toColour, unpackBits, withLongEdge } from '../image/raster';
import type { Bytes, EncodedImage } from '../model/bytes';
import type { Mark } from '../model/marks';
import { type Look, QUALITIES, type Quality, type Sheet, type Shot } from '../model/sheet';
import type { Job } from '../worker/job';
import { correctColour } from './correct';
import { forLastUse, withLayout } from './layout';
import { FILTERS, paintPage } from './looks';
import { naturalSize } from './proportions';
import { renderSheet } from './render';
import { PAGE_EDGE, screenCopies, type ScreenCopies, smallCopy, thumbnailOf } from './screen';

/** On a smaller page letters run together, and a filter would not show what it really does. */
const LEAST_FILTERED_EDGE = 900;

/** Without `longEdge`, the page is as large as its photo allows, up to what a screen needs. */
function renderPage({
  sheet,
  longEdge,
}: {
  sheet: Sheet;
  longEdge?: number;
}): Promise<ScreenCopies> {
  const { look, marks } = sheet;
  return withLayout(sheet, (layout) => {
    // With no greys to soften them, letters need twice the pixels.
    const detail = longEdgeOf(layout.size) * (look === 'bw' ? 2 : 1);
    const limit = longEdge ?? Math.min(Math.round(detail), PAGE_EDGE);
    const page = paintPage(forLastUse(layout), look, withLongEdge(layout.size, limit));
    return screenCopies(page, marks, look === 'bw' ? 'png' : 'jpg');
  });
}

function renderThumbnail({ page, marks }: { page: Bytes; marks: Mark[] }): Promise<EncodedImage> {
  return withBitmap(page, (bitmap) => thumbnailOf(bitmap, marks));
}

/** One unrotated picture for each look. */
function previewPage(input: {
  shot: Shot;
  looks: Look[];
  longEdge: number;
}): Promise<EncodedImage[]> {
  const {
    shot: { image, corners },
    looks,
    longEdge,
  } = input;
  return withBitmap(image, (bitmap) => {
    const size = withLongEdge(
      naturalSize(bitmap, corners),
      Math.max(longEdge, LEAST_FILTERED_EDGE),
    );
    const { data } = correctColour({ bitmap, corners }, size);
    const pages = looks.map((look) => FILTERS[look]({ ...size, data: data.slice() }));
    return Promise.all(pages.map((page) => smallCopy(moveToSurface(page).canvas, longEdge)));
  });
}

function shrinkImage(input: { image: Bytes; longEdge: number }): Promise<EncodedImage> {
  return withBitmap(input.image, (bitmap) => smallCopy(bitmap, input.longEdge));
}

async function exportJpeg(input: {
  sheet: Sheet;
  quality: Quality;
  footer: string | null;
}): Promise<EncodedImage> {
  const { longEdge, jpegQuality } = QUALITIES[input.quality];
  const page = await renderSheet(input.sheet, { longEdge, footer: input.footer });
  const surface = 'bits' in page ? moveToSurface(toColour(unpackBits(page))) : page;
  return encodeSurface(surface, 'jpg', jpegQuality);
}

export const pageJobs = {
  renderPage,
  renderThumbnail,
  previewPage,
  shrinkImage,
  exportJpeg,
} satisfies Record<string, Job>;
