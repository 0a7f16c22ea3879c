import { createSurface, readPixels, type Surface, toSurface } from '../image/codec';
import {
  type BitRaster,
  type ColourRaster,
  type GreyRaster,
  toColour,
  toGrey,
  unpackBits,
} from '../image/raster';
import type { Size } from '../model/plane';
import type { Look } from '../model/sheet';
import { binarise } from './binarise';
import { correctColour, correctGrey } from './correct';
import type { Layout, Photo } from './layout';
import { evenLighting } from './lighting';
import { blankBits, stampBits } from './stamp';

const FILTERS: Record<Look, (photo: Photo, size: Size) => ColourRaster> = {
  untouched: correctColour,
  color: correctColour,
  enhanced: correctColour,
  grayscale: (photo, size) => toColour(evenLighting(correctGrey(photo, size))),
  bw: (photo, size) => toColour(unpackBits(binarise(correctGrey(photo, size)))),
};

/** The corrected and filtered page. */
export function paintPage({ photos }: Layout, look: Look, size: Size): Surface {
  if (photos.length === 1) return toSurface(FILTERS[look](photos[0], size));
  const page = createSurface(size);
  page.fillStyle = 'white';
  page.fillRect(0, 0, size.width, size.height);
  for (const { box, ...photo } of photos) {
    const side = { width: Math.ceil(box.w * size.width), height: Math.ceil(box.h * size.height) };
    const { canvas } = toSurface(FILTERS[look](photo, side));
    page.drawImage(canvas, Math.round(box.x * size.width), Math.round(box.y * size.height));
  }
  return page;
}

/** The corrected page in grey, with no filter. */
export function greyPage(layout: Layout, size: Size): GreyRaster {
  if (layout.photos.length === 1) return correctGrey(layout.photos[0], size);
  return toGrey(readPixels(paintPage(layout, 'untouched', size)));
}

export function blackAndWhitePage(layout: Layout, size: Size): BitRaster {
  if (layout.photos.length === 1) return binarise(correctGrey(layout.photos[0], size));
  const page = blankBits(size);
  stampBits(page, readPixels(paintPage(layout, 'bw', size)), 0);
  return page;
}
