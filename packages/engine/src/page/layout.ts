import { boundingBox, boxCorners, mapQuad, turnPoint, turnSize } from '../geometry/quad';
import { withBitmap } from '../image/codec';
import { longEdgeOf } from '../image/raster';
import { CARD_SHEET } from '../model/pdf';
import type { Box, Quad, Rotation, Size } from '../model/plane';
import type { Sheet } from '../model/sheet';
import { CARD, naturalSize } from './proportions';

/** A decoded original, and where the paper lies in it. */
export interface Photo {
  bitmap: ImageBitmap;
  corners: Quad;
  /** Frees the bitmap as soon as it is read, before the page's canvas takes its room. */
  lastUse?: boolean;
}

export interface Layout {
  /** The page in pixels, with nothing shrunk or enlarged. Not rounded. */
  size: Size;
  /** One photo that fills the page, or a card's two sides. A box is in fractions of the page. */
  photos: (Photo & { box: Box })[];
}

/** In millimetres. */
const GAP_BETWEEN_SIDES = 16;

function layPage(photo: Photo): Layout {
  return {
    size: naturalSize(photo.bitmap, photo.corners),
    photos: [{ ...photo, box: { x: 0, y: 0, w: 1, h: 1 } }],
  };
}

function layCard(sides: Photo[], paper: Size): Layout {
  const shapes = sides.map(({ bitmap, corners }) => naturalSize(bitmap, corners));
  const cards = shapes.map(({ width, height }) => turnSize(CARD, height > width ? 90 : 0));
  const margin = (paper.height - cards[0].height - GAP_BETWEEN_SIDES - cards[1].height) / 2;
  const tops = [margin, paper.height - margin - cards[1].height];
  const pixelsPerMm = Math.max(...shapes.map(longEdgeOf)) / CARD.width;
  return {
    size: { width: paper.width * pixelsPerMm, height: paper.height * pixelsPerMm },
    photos: sides.map((side, i) => {
      const [w, h] = [cards[i].width / paper.width, cards[i].height / paper.height];
      return { ...side, box: { x: (1 - w) / 2, y: tops[i] / paper.height, w, h } };
    }),
  };
}

/** Decodes a sheet's originals for the length of `use`, and lays them on the unrotated page. */
export function withLayout<Result>(
  { front, back, physicalSize }: Pick<Sheet, 'front' | 'back' | 'physicalSize'>,
  use: (layout: Layout) => Result | Promise<Result>,
): Promise<Result> {
  return withBitmap(front.image, (bitmap) => {
    const photo = { bitmap, corners: front.corners };
    if (!back) return use(layPage(photo));
    return withBitmap(back.image, (reverse) =>
      use(layCard([photo, { bitmap: reverse, corners: back.corners }], physicalSize ?? CARD_SHEET)),
    );
  });
}

export function forLastUse({ size, photos }: Layout): Layout {
  return { size, photos: photos.map((photo) => ({ ...photo, lastUse: true })) };
}

/** Starting each outline at another corner turns the page at no cost. */
export function turnLayout({ size, photos }: Layout, rotation: Rotation): Layout {
  return {
    size: turnSize(size, rotation),
    photos: photos.map(({ bitmap, corners, box }) => ({
      bitmap,
      corners: mapQuad(corners, (_, i) => corners[(i + 4 - rotation / 90) % 4]),
      box: boundingBox(boxCorners(box).map((corner) => turnPoint(corner, rotation))),
    })),
  };
}
