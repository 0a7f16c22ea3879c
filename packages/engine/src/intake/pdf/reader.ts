// The part named `pdfjs-reader`, which loads on first use.
import type { PDFPageProxy } from 'pdfjs-dist';

import { createSurface, encodeSurface } from '../../image/codec';
import { withLongEdge } from '../../image/raster';
import type { EncodedImage } from '../../model/bytes';
import type { ImportedPage } from '../../model/intake';
import { QUALITIES } from '../../model/sheet';
import { readWords, type Advances } from './text';

export { withPdf } from './open';

const MILLIMETRES_PER_POINT = 25.4 / 72;

async function drawPage(page: PDFPageProxy): Promise<EncodedImage> {
  const viewport = page.getViewport({ scale: 1 });
  const size = withLongEdge(viewport, QUALITIES.hd.longEdge);
  const surface = createSurface(size);
  await page.render({
    canvas: surface.canvas as unknown as HTMLCanvasElement,
    viewport,
    transform: [size.width / viewport.width, 0, 0, size.height / viewport.height, 0, 0],
  }).promise;
  return encodeSurface(surface, 'jpg', QUALITIES.hd.jpegQuality);
}

export async function readPage(page: PDFPageProxy, advances: Advances): Promise<ImportedPage> {
  const { width, height } = page.getViewport({ scale: MILLIMETRES_PER_POINT });
  const [image, words] = await Promise.all([drawPage(page), readWords(page, advances)]);
  page.cleanup();
  return { image, words, physicalSize: { width, height } };
}
