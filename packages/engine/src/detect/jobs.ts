import { paint, readPixels, withBitmap } from '../image/codec';
import { longEdgeOf, withLongEdge, type ColourRaster } from '../image/raster';
import type { Bytes } from '../model/bytes';
import type { FrameHint, FrameReading } from '../model/frame';
import type { Quad } from '../model/plane';
import type { Job } from '../worker/job';
import { confine } from './confine';
import { followCurl } from './curl';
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
    const { corners } = snapOutline(detailed, page.corners, FINISH_REACH);
    return confine({ ...page, corners: followCurl({ ...page, corners }) });
  });
}

/** Kept between frames: new memory for each would cost more than following the outline. */
let framePixels = new Uint8ClampedArray();

/** Several times quicker than a canvas. Red and blue may change places, which no cue minds. */
async function copyFrame(frame: ImageBitmap): Promise<ColourRaster> {
  const { width, height } = frame;
  const length = width * height * 4;
  if (framePixels.length !== length) framePixels = new Uint8ClampedArray(length);
  const video = new VideoFrame(frame, { timestamp: 0 });
  frame.close();
  await video.copyTo(framePixels).finally(() => video.close());
  return { data: framePixels, width, height };
}

/** A phone sends its frame as a file. A browser hands over a bitmap, scaled to `SEARCH_EDGE`. */
async function watchFrame({
  frame,
  ...hint
}: FrameHint & { frame: Bytes | ImageBitmap }): Promise<FrameReading> {
  const pixels =
    frame instanceof Uint8Array
      ? await withBitmap(frame, (bitmap) => pixelsAt(bitmap, SEARCH_EDGE))
      : await copyFrame(frame);
  return readFrame(pixels, hint);
}

export const detectJobs = { findOutline, watchFrame } satisfies Record<string, Job>;
