import { project, squareToQuad } from '../geometry/homography';
import { scaleQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { FrameReading } from '../model/frame';
import type { Quad } from '../model/plane';
import { takeFingerprint } from './fingerprint';
import { searchOutline, toFractions } from './outline';
import { snapOutline } from './snap';

export function sharpness({ data, width, height }: ColourRaster, corners: Quad): number {
  const toFrame = squareToQuad(corners);
  const [steep, all] = [
    [0, 0],
    [0, 0],
  ];
  for (let n = 0; n < 1600; n++) {
    const { x, y } = project(toFrame, { x: (n % 40) / 39, y: Math.floor(n / 40) / 39 });
    if (x < 5 || y < 5 || x >= width - 5 || y >= height - 5) continue;
    for (let axis = 0; axis < 2; axis++) {
      const stride = axis ? width * 4 : 4;
      let p = ((y | 0) * width + (x | 0)) * 4 + 1 - 4 * stride;
      let low = data[p],
        high = low,
        step = 0;
      for (let k = 0; k < 8; k++, p += stride) {
        const next = data[p + stride];
        step = Math.max(step, Math.abs(next - data[p]));
        low = Math.min(low, next);
        high = Math.max(high, next);
      }
      const range = high - low;
      steep[axis] += step * range * range * range;
      all[axis] += range * range * range * range;
    }
  }
  return Math.min(steep[0] / all[0], steep[1] / all[1]);
}

function isDark({ data }: ColourRaster): boolean {
  let lit = 0,
    seen = 0;
  for (let p = 0; p < data.length; p += 4 * 97, seen++)
    if (Math.max(data[p], data[p + 1], data[p + 2]) > 60) lit++;
  return lit < seen * 0.03;
}

export function readFrame(
  frame: ColourRaster,
  previous: Quad | null,
  afresh = false,
): FrameReading {
  const followed = previous && !afresh && snapOutline(frame, scaleQuad(previous, frame), 12);
  const corners =
    followed && followed.hold > 0.5
      ? toFractions(followed.corners, frame)
      : searchOutline(frame, previous);
  const placed = corners && scaleQuad(corners, frame);
  return {
    size: { width: frame.width, height: frame.height },
    corners,
    sharp: placed !== null && sharpness(frame, placed) > 0.36,
    dark: isDark(frame),
    fingerprint: placed ? takeFingerprint(frame, placed) : new Uint8Array(),
  };
}
