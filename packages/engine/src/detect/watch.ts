import { scaleQuad } from '../geometry/quad';
import type { ColourRaster } from '../image/raster';
import type { FrameHint, FrameReading } from '../model/frame';
import type { Quad } from '../model/plane';
import { takeFingerprint } from './fingerprint';
import { isDark, isSharp } from './quality';
import { searchPage } from './search';
import { snapOutline } from './snap';

/** How many pixels a side may move between frames and still be followed. */
const FOLLOW_REACH = 16;

function locate(frame: ColourRaster, { previous, afresh }: FrameHint): Quad | null {
  if (previous && !afresh) {
    const { corners, held } = snapOutline(frame, previous, FOLLOW_REACH);
    if (held) return corners;
  }
  return searchPage(frame, previous)?.corners ?? null;
}

export function readFrame(frame: ColourRaster, hint: FrameHint): FrameReading {
  const corners = locate(frame, hint);
  const placed = corners && scaleQuad(corners, frame);
  return {
    size: { width: frame.width, height: frame.height },
    corners,
    sharp: placed !== null && isSharp(frame, placed),
    dark: isDark(frame),
    fingerprint: placed ? takeFingerprint(frame, placed) : new Uint8Array(),
  };
}
