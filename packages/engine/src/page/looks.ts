import { blankSurface, readPixels, type Surface, toSurface } from '../image/codec';
import {
  type BitRaster,
  type ColourRaster,
  createBits,
  type GreyRaster,
  longEdgeOf,
  toColour,
  toGrey,
  unpackBits,
} from '../image/raster';
import type { Size } from '../model/plane';
import type { Look } from '../model/sheet';
import { binarise } from './binarise';
import { correctColour, correctGrey, cropOnly } from './correct';
import type { Layout } from './layout';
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
  grayscale: (page) => toColour(toGrey(enhance(page))),
  bw: (page) => toColour(unpackBits(binarise(toGrey(page)))),
};

/** Outside a card's rounded corners there is only desk. */
const CARD_CORNER = 3.5 / CARD.width;

/** The corrected and filtered page. */
export function paintPage({ photos }: Layout, look: Look, size: Size): Surface {
  const correct = look === 'untouched' ? cropOnly : correctColour;
  if (photos.length === 1) return toSurface(FILTERS[look](correct(photos[0], size)));
  const page = blankSurface(size);
  for (const { box, ...photo } of photos) {
    const side = { width: Math.ceil(box.w * size.width), height: Math.ceil(box.h * size.height) };
    const card = new Path2D();
    card.roundRect(0, 0, side.width, side.height, CARD_CORNER * longEdgeOf(side));
    page.save();
    page.translate(Math.round(box.x * size.width), Math.round(box.y * size.height));
    page.clip(card);
    page.drawImage(toSurface(FILTERS[look](correct(photo, side))).canvas, 0, 0);
    page.restore();
  }
  return page;
}

/** The corrected page in grey, with no filter. */
export function greyPage(layout: Layout, size: Size): GreyRaster {
  if (layout.photos.length === 1) return correctGrey(layout.photos[0], size);
  return toGrey(readPixels(paintPage(layout, 'untouched', size)));
}

export function blackAndWhitePage(layout: Layout, size: Size): BitRaster {
  if (layout.photos.length === 1) return binarise(greyPage(layout, size));
  const page = createBits(size);
  stampBits(page, readPixels(paintPage(layout, 'bw', size)), 0);
  return page;
}
