import { scaleQuad } from '../geometry/quad';
import { paint, readPixels } from '../image/codec';
import {
  type ColourRaster,
  type GreyRaster,
  longEdgeOf,
  toGrey,
  withLongEdge,
} from '../image/raster';
import { warpColour } from '../image/warp';
import type { Size } from '../model/plane';
import type { Photo } from './layout';
import { naturalSize } from './proportions';

/** The paper in a photo, as if seen from straight above. */
export function correctColour({ bitmap, corners }: Photo, size: Size): ColourRaster {
  const scale = Math.min(1, (1.25 * longEdgeOf(size)) / longEdgeOf(naturalSize(bitmap, corners)));
  const source = readPixels(paint(bitmap, withLongEdge(bitmap, longEdgeOf(bitmap) * scale)));
  return warpColour(source, scaleQuad(corners, source), size);
}

export function correctGrey(photo: Photo, size: Size): GreyRaster {
  return toGrey(correctColour(photo, size));
}
