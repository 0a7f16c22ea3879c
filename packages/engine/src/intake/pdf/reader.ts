// The part named `pdfjs-reader`, which loads on first use.
import type { PDFPageProxy } from 'pdfjs-dist';

import { createSurface, encodeSurface } from '../../image/codec';
import { withLongEdge } from '../../image/raster';
import type { ImportedPage } from '../../model/intake';
import { QUALITIES } from '../../model/sheet';
import { screenCopies } from '../../page/screen';
import { readWords, type Advances } from './text';

export { withPdf } from './open';

const MILLIMETRES_PER_POINT = 25.4 / 72;

async function drawPage(page: PDFPageProxy): Promise<Pick<ImportedPage, 'image' | 'rendering'>> {
  const viewport = page.getViewport({ scale: 1 });
  const size = withLongEdge(viewport, QUALITIES.hd.longEdge);
  const surface = createSurface(size);
  await page.render({
    canvas: surface.canvas as unknown as HTMLCanvasElement,
    viewport,
    transform: [size.width / viewport.width, 0, 0, size.height / viewport.height, 0, 0],
  }).promise;
  const image = await encodeSurface(surface, 'jpg', QUALITIES.hd.jpegQuality);
  const rendering = await screenCopies(surface.canvas);
  // iOS caps the memory of all canvases together, and is slow to collect them.
  surface.canvas.width = 0;
  return { image, rendering };
}

export async function readPage(page: PDFPageProxy, advances: Advances): Promise<ImportedPage> {
  const { width, height } = page.getViewport({ scale: MILLIMETRES_PER_POINT });
  const [pictures, words] = await Promise.all([drawPage(page), readWords(page, advances)]);
  page.cleanup();
  return { ...pictures, words, physicalSize: { width, height } };
}
