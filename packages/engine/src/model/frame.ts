import type { Bytes } from './bytes';
import type { Quad, Size } from './plane';

/** What the engine sees in one camera frame. */
export interface FrameReading {
  /** The frame's size in pixels. */
  size: Size;
  /** The page's outline in fractions of the frame, if there is a page. */
  corners: Quad | null;
  sharp: boolean;
  dark: boolean;
  /** A small map of the page's print, which tells one page from the next. Empty with no page. */
  fingerprint: Bytes;
}
