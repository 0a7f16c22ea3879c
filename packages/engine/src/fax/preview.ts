import { layOutPage } from '../geometry/paper';
import { turnSize } from '../geometry/quad';
import { blankSurface, encodeSurface, moveToSurface } from '../image/codec';
import { toColour, unpackBits, withLongEdge } from '../image/raster';
import type { EncodedImage } from '../model/bytes';
import type { Paper } from '../model/pdf';
import { QUALITIES, type Quality, type Sheet } from '../model/sheet';
import { renderSheet } from '../page/render';

/** A page on its whole sheet, as it leaves the other fax machine. */
export async function previewFax(input: {
  sheet: Sheet;
  quality: Quality;
  paper: Paper;
  longEdge: number;
}): Promise<EncodedImage> {
  const { sheet, quality, paper, longEdge } = input;
  const rendered = await renderSheet(sheet, { longEdge: QUALITIES[quality].longEdge, fax: true });
  const { canvas } = 'bits' in rendered ? moveToSurface(toColour(unpackBits(rendered))) : rendered;
  const { page, picture, turn } = layOutPage(rendered.shape, sheet, { paper, layout: 'fax' });
  const { width, height } = turnSize({ width: picture.w, height: picture.h }, turn);

  const surface = blankSurface(withLongEdge(page, longEdge));
  surface.imageSmoothingQuality = 'high';
  surface.scale(longEdge / page.height, longEdge / page.height);
  surface.translate(picture.x + picture.w / 2, picture.y + picture.h / 2);
  surface.rotate((turn * Math.PI) / 180);
  surface.drawImage(canvas, -width / 2, -height / 2, width, height);
  return encodeSurface(surface, 'png');
}
