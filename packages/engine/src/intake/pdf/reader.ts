// The part named `pdfjs-reader`, which loads on first use.
import type { PDFPageProxy } from 'pdfjs-dist';

import { createSurface, encodeSurface, type Surface } from '../../image/codec';
import { withLongEdge } from '../../image/raster';
import type { ImportedPage } from '../../model/intake';
import { QUALITIES } from '../../model/sheet';
import { PAGE_EDGE, screenCopies } from '../../page/screen';
import { drawCrampedValues } from './fields';
import { readWords, type Advances } from './text';

export { withPdf } from './open';

const MILLIMETRES_PER_POINT = 25.4 / 72;

async function drawPage(page: PDFPageProxy, longEdge: number): Promise<Surface> {
  const viewport = page.getViewport({ scale: 1 });
  const size = withLongEdge(viewport, longEdge);
  const surface = createSurface(size);
  const canvas = surface.canvas as unknown as HTMLCanvasElement;
  const transform = [size.width / viewport.width, 0, 0, size.height / viewport.height, 0, 0];
  await page.render({ canvas, viewport, transform }).promise;
  const fromPoints = new DOMMatrix(transform).multiply(new DOMMatrix(viewport.transform));
  await drawCrampedValues(page, surface, fromPoints);
  return surface;
}

/** Drawing the page again for the screen is several times quicker than shrinking the large one. */
async function makePictures(
  page: PDFPageProxy,
): Promise<Pick<ImportedPage, 'image' | 'rendering'>> {
  const { longEdge, jpegQuality } = QUALITIES.hd;
  return {
    image: await encodeSurface(await drawPage(page, longEdge), 'jpg', jpegQuality),
    rendering: await screenCopies(await drawPage(page, PAGE_EDGE)),
  };
}

export async function readPage(page: PDFPageProxy, advances: Advances): Promise<ImportedPage> {
  const { width, height } = page.getViewport({ scale: MILLIMETRES_PER_POINT });
  const [pictures, words] = await Promise.all([makePictures(page), readWords(page, advances)]);
  page.cleanup();
  return { ...pictures, words, physicalSize: { width, height } };
}
