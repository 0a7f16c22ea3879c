import { turnPoint, turnSize } from '../geometry/quad';
import { createSurface, type Surface } from '../image/codec';
import { type BitRaster, withLongEdge } from '../image/raster';
import { drawMarks, needsColour } from '../marks/draw';
import type { Size } from '../model/plane';
import type { Sheet } from '../model/sheet';
import { footerStrip } from './footer';
import { forLastUse, turnLayout, withLayout } from './layout';
import { blackAndWhitePage, paintPage } from './looks';
import { stampBits } from './stamp';

interface RenderOptions {
  longEdge: number;
  footer?: string | null;
  /** Black and white, whatever the sheet's look and marks. */
  fax?: boolean;
}

/** Packed rows for a black-and-white page, and a canvas for any other. */
export type RenderedPage = (BitRaster | Pick<Surface, 'canvas'>) & {
  /** The page's proportions before rounding to pixels, and so the same at every size. */
  shape: Size;
};

function drawTurnedMarks(surface: Surface, { marks, rotation }: Sheet, fax: boolean): void {
  const { canvas } = surface;
  const origin = turnPoint({ x: 0, y: 0 }, rotation);
  surface.translate(origin.x * canvas.width, origin.y * canvas.height);
  surface.rotate((rotation * Math.PI) / 180);
  drawMarks(surface, marks, turnSize(canvas, rotation), { fax });
  surface.resetTransform();
}

function addMarks(page: BitRaster | Surface, sheet: Sheet, fax: boolean): void {
  if ('bits' in page) {
    const overlay = createSurface(page);
    drawTurnedMarks(overlay, sheet, fax);
    stampBits(page, overlay, 0);
  } else {
    drawTurnedMarks(page, sheet, fax);
  }
}

function addFooter(page: BitRaster | Surface, text: string): void {
  const size = 'bits' in page ? page : page.canvas;
  const strip = footerStrip(text, size);
  const top = size.height - strip.canvas.height;
  if ('bits' in page) stampBits(page, strip, top);
  else page.drawImage(strip.canvas, 0, top);
}

/** Draws a finished page from its original: corrected, filtered, turned and marked. */
export function renderSheet(
  sheet: Sheet,
  { longEdge, footer, fax = false }: RenderOptions,
): Promise<RenderedPage> {
  return withLayout(sheet, (unturned) => {
    const layout = forLastUse(turnLayout(unturned, sheet.rotation));
    const size = withLongEdge(layout.size, longEdge);
    const oneBit = fax || (sheet.look === 'bw' && !needsColour(sheet.marks));
    const page = oneBit ? blackAndWhitePage(layout, size) : paintPage(layout, sheet.look, size);
    if (sheet.marks.length > 0) addMarks(page, sheet, fax);
    if (footer) addFooter(page, footer);
    return { ...('bits' in page ? page : { canvas: page.canvas }), shape: layout.size };
  });
}
