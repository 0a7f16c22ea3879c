import { DRAWING_WIDTH } from '../geometry/marks';
import { createSurface, encodeSurface } from '../image/codec';
import { withLongEdge } from '../image/raster';
import type { EncodedImage } from '../model/bytes';
import type { Drawing } from '../model/marks';
import type { Job } from '../worker/job';
import { traceText } from './lettering';
import { locateSides } from './sides';

const SIGNATURE_EDGE = 800;

/** A PNG with nothing behind the ink. */
function renderSignature({
  path,
  aspect,
  colour,
}: Drawing & { colour: string }): Promise<EncodedImage> {
  const surface = createSurface(withLongEdge({ width: 1, height: aspect }, SIGNATURE_EDGE));
  const { width, height } = surface.canvas;
  surface.scale(width / DRAWING_WIDTH, height / (DRAWING_WIDTH * aspect));
  surface.fillStyle = colour;
  surface.fill(new Path2D(path));
  return encodeSurface(surface, 'png');
}

export const markJobs = { locateSides, renderSignature, traceText } satisfies Record<string, Job>;
