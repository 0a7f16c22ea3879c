import type { Bytes } from './bytes';
import type { Quad, Size } from './plane';

/** What the engine sees in one camera frame. */
export interface FrameReading {
  /** The size at which the frame was read, which has its proportions. */
  size: Size;
  /** The page's outline in fractions of the frame, if there is a page. */
  corners: Quad | null;
  sharp: boolean;
  dark: boolean;
  /** A small map of the page's print, which tells one page from the next. Empty with no page. */
  fingerprint: Bytes;
}

/** What earlier frames tell the engine about the next one. */
export interface FrameHint {
  /** The last outline. Following it is far cheaper than searching the frame. */
  previous: Quad | null;
  /** Search the whole frame all the same, in case a better outline has come into view. */
  afresh?: boolean;
}
