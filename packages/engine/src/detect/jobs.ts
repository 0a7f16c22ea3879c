import { paint, readPixels, withBitmap, type Surface } from '../image/codec';
import { longEdgeOf, withLongEdge, type ColourRaster } from '../image/raster';
import type { Bytes } from '../model/bytes';
import type { FrameHint, FrameReading } from '../model/frame';
import type { Quad } from '../model/plane';
import type { Job } from '../worker/job';
import { confine } from './confine';
import { SEARCH_EDGE, searchPage } from './search';
import { snapOutline } from './snap';
import { readFrame } from './watch';

/** A photo's outline gets its last touch at this long edge, within this many pixels. */
const FINISH_EDGE = 1280;
const FINISH_REACH = 6;

function pixelsAt(bitmap: ImageBitmap, longEdge: number): ColourRaster {
  return readPixels(paint(bitmap, withLongEdge(bitmap, longEdge)));
}

/** The page's corners in fractions of the photo, or null if it is best left whole. */
function findOutline({ image }: { image: Bytes }): Promise<Quad | null> {
  return withBitmap(image, (bitmap) => {
    const page = searchPage(pixelsAt(bitmap, SEARCH_EDGE));
    if (!page) return null;
    const detailed = pixelsAt(bitmap, Math.min(FINISH_EDGE, longEdgeOf(bitmap)));
    return confine({ ...page, corners: snapOutline(detailed, page.corners, FINISH_REACH).corners });
  });
}

/** Kept between frames: a new canvas for each would cost as much as following the outline. */
let viewfinder: Surface | undefined;

function pixelsOfFrame(frame: ImageBitmap): ColourRaster {
  const { width, height } = withLongEdge(frame, SEARCH_EDGE);
  if (viewfinder?.canvas.width === width && viewfinder.canvas.height === height) {
    viewfinder.drawImage(frame, 0, 0, width, height);
  } else {
    viewfinder = paint(frame, { width, height });
  }
  return readPixels(viewfinder);
}

async function watchFrame({
  frame,
  ...hint
}: FrameHint & { frame: Bytes | ImageBitmap }): Promise<FrameReading> {
  const read = (bitmap: ImageBitmap): FrameReading => readFrame(pixelsOfFrame(bitmap), hint);
  if (frame instanceof Uint8Array) return withBitmap(frame, read);
  try {
    return read(frame);
  } finally {
    frame.close();
  }
}

export const detectJobs = { findOutline, watchFrame } satisfies Record<string, Job>;
