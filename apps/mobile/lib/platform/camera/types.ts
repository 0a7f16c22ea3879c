import type { Bytes } from '@flatleaf/engine/model/bytes';
import type { Size } from '@flatleaf/engine/model/plane';
import type { ComponentType } from 'react';

/** A frame's small copy fits in this. */
export const GLIMPSE: Size = { width: 640, height: 640 };

/** One picture from the camera, the same way up as the viewfinder. */
export interface Frame {
  /** A small copy, in which to look for the page. */
  glimpse: Bytes | ImageBitmap;
  /** On the clock of `performance.now`. */
  takenAt: number;
  /** The picture at full size, as a JPEG. The frame may be released while this is under way. */
  photo: () => Promise<Bytes>;
  release: () => void;
}

/** A camera that is running. */
export interface FrameSource {
  /** The proportions of its pictures, which the viewfinder must have too. */
  shape: Size;
  hasTorch: boolean;
  next: () => Promise<Frame>;
}

export interface ViewfinderProps {
  torch: boolean;
  /** Called again whenever the picture changes shape. Neither callback may change. */
  onReady: (source: FrameSource) => void;
  onError: () => void;
}

export type CameraAccess = 'granted' | 'denied' | 'absent';

export interface Camera {
  /** With `ask`, the system's permission prompt may come up. */
  access: (options: { ask: boolean }) => Promise<CameraAccess>;
  /** Null in a browser, which lets no page open its settings. */
  openSettings: (() => Promise<void>) | null;
  /** Fills its parent with the live picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
