import { clamp, mapQuad } from '../geometry/quad';
import { paint, readPixels, withBitmap } from '../image/codec';
import type { ColourRaster } from '../image/raster';
import type { Bytes } from '../model/bytes';
import type { FrameHint, FrameReading } from '../model/frame';
import type { Quad } from '../model/plane';
import type { Job } from '../worker/job';
import { SEARCH_EDGE, searchOutline } from './outline';
import { readFrame } from './watch';

function pixelsOf(bitmap: ImageBitmap, longEdge: number): ColourRaster {
  const scale = longEdge / Math.max(bitmap.width, bitmap.height);
  return readPixels(
    paint(bitmap, {
      width: Math.ceil(bitmap.width * scale),
      height: Math.ceil(bitmap.height * scale),
    }),
  );
}

function findOutline({ image }: { image: Bytes }): Promise<Quad | null> {
  return withBitmap(image, (bitmap) => {
    const corners = searchOutline(pixelsOf(bitmap, SEARCH_EDGE));
    return corners && mapQuad(corners, ({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) }));
  });
}

async function watchFrame({
  frame,
  previous,
  afresh,
}: FrameHint & { frame: Bytes | ImageBitmap }): Promise<FrameReading> {
  const read = (bitmap: ImageBitmap): FrameReading =>
    readFrame(pixelsOf(bitmap, SEARCH_EDGE), previous, afresh);
  if (frame instanceof Uint8Array) return withBitmap(frame, read);
  try {
    return read(frame);
  } finally {
    frame.close();
  }
}

export const detectJobs = { findOutline, watchFrame } satisfies Record<string, Job>;
