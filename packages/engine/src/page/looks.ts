import { blankSurface, type Surface, moveToSurface } from '../image/codec';
import {
  type BitRaster,
  type ColourRaster,
  createBits,
  desaturate,
  longEdgeOf,
  toColour,
  toGrey,
  unpackBits,
  withLongEdge,
} from '../image/raster';
import { shrunk } from '../image/read';
import type { Box, Size } from '../model/plane';
import type { Look } from '../model/sheet';
import { binarise } from './binarise';
import { correctColour, correctGrey, cropOnly } from './correct';
import type { Layout, Photo } from './layout';
import { evenColours } from './lighting';
import { CARD } from './proportions';
import { sharpen } from './sharpen';
import { stampBits } from './stamp';

function enhance(page: ColourRaster): ColourRaster {
  return sharpen(evenColours(page, { white: 0.96, black: 0.22, gamma: 1.35 }));
}

/** Each may change the page that it is given. */
export const FILTERS: Record<Look, (page: ColourRaster) => ColourRaster> = {
  untouched: (page) => page,
  color: (page) => evenColours(page, { white: 0.98, black: 0.15, gamma: 1.15 }),
  enhanced: enhance,
  grayscale: (page) => desaturate(enhance(page)),
  bw: (page) => toColour(unpackBits(binarise(toGrey(page)))),
};

/** Outside a card's rounded corners there is only desk. */
const CARD_CORNER = 3.5 / CARD.width;

/** A card is small on its sheet, so it is filtered at this size, where fine print is distinct. */
const CARD_EDGE = 1600;

function paintPhoto(photo: Photo, look: Look, size: Size): Surface {
  const correct = look === 'untouched' ? cropOnly : correctColour;
  return moveToSurface(FILTERS[look](correct(photo, size)));
}

/** Lays one side on the sheet, with a hairline that shows where a white card ends. */
function addCard(page: Surface, photo: Photo, look: Look, { x, y, w, h }: Box): void {
  const { width, height } = page.canvas;
  const size = { width: Math.ceil(w * width), height: Math.ceil(h * height) };
  const filtered = withLongEdge(size, Math.max(CARD_EDGE, longEdgeOf(size)));
  const outline = new Path2D();
  outline.roundRect(0, 0, size.width, size.height, CARD_CORNER * longEdgeOf(size));
  page.save();
  page.translate(Math.round(x * width), Math.round(y * height));
  page.clip(outline);
  page.drawImage(shrunk(paintPhoto(photo, look, filtered).canvas, size).canvas, 0, 0);
  page.strokeStyle = 'gray';
  page.lineWidth = 3;
  page.stroke(outline);
  page.restore();
}

/** The corrected and filtered page. */
export function paintPage({ photos }: Layout, look: Look, size: Size): Surface {
  if (photos.length === 1) return paintPhoto(photos[0], look, size);
  const page = blankSurface(size);
  for (const photo of photos) addCard(page, photo, look, photo.box);
  return page;
}

export function blackAndWhitePage(layout: Layout, size: Size): BitRaster {
  if (layout.photos.length === 1) return binarise(correctGrey(layout.photos[0], size));
  const page = createBits(size);
  stampBits(page, paintPage(layout, 'bw', size), 0);
  return page;
}
