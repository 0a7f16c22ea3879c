import { turnPoint, turnSize } from '../geometry/quad';
import { createSurface, readPixels, type Surface } from '../image/codec';
import { type BitRaster, withLongEdge } from '../image/raster';
import { drawMarks, needsColour } from '../marks/draw';
import type { Sheet } from '../model/sheet';
import { footerStrip } from './footer';
import { turnLayout, withLayout } from './layout';
import { blackAndWhitePage, paintPage } from './looks';
import { stampBits } from './stamp';

export interface RenderOptions {
  longEdge: number;
  footer?: string | null;
  /** Black and white, whatever the sheet's look and marks. */
  fax?: boolean;
}

/** Tell the two apart with `'bits' in page`. */
export type RenderedPage = BitRaster | Surface;

function drawTurnedMarks(surface: Surface, { marks, rotation }: Sheet, fax: boolean): void {
  const { canvas } = surface;
  const origin = turnPoint({ x: 0, y: 0 }, rotation);
  surface.translate(origin.x * canvas.width, origin.y * canvas.height);
  surface.rotate((rotation * Math.PI) / 180);
  drawMarks(surface, marks, turnSize(canvas, rotation), { fax });
  surface.resetTransform();
}

function addMarks(page: RenderedPage, sheet: Sheet, fax: boolean): void {
  if ('bits' in page) {
    const overlay = createSurface(page);
    drawTurnedMarks(overlay, sheet, fax);
    stampBits(page, readPixels(overlay), 0);
  } else {
    drawTurnedMarks(page, sheet, fax);
  }
}

function addFooter(page: RenderedPage, text: string): void {
  const size = 'bits' in page ? page : page.canvas;
  const strip = footerStrip(text, size);
  const top = size.height - strip.canvas.height;
  if ('bits' in page) stampBits(page, readPixels(strip), top);
  else page.drawImage(strip.canvas, 0, top);
}

/** Draws a finished page from its original: corrected, filtered, turned and marked. */
export async function renderSheet(
  sheet: Sheet,
  { longEdge, footer, fax = false }: RenderOptions,
): Promise<RenderedPage> {
  const page = await withLayout(sheet, (unturned) => {
    const layout = turnLayout(unturned, sheet.rotation);
    const size = withLongEdge(layout.size, longEdge);
    const oneBit = fax || (sheet.look === 'bw' && !needsColour(sheet.marks));
    return oneBit ? blackAndWhitePage(layout, size) : paintPage(layout, sheet.look, size);
  });
  if (sheet.marks.length > 0) addMarks(page, sheet, fax);
  if (footer) addFooter(page, footer);
  return page;
}
