import type { Bytes } from './bytes';
import type { Mark } from './marks';
import type { Quad, Rotation, Size } from './plane';

/** The four filters, and `untouched` for the pixels of an imported PDF page. */
export type Look = 'color' | 'grayscale' | 'bw' | 'enhanced' | 'untouched';

/** A stored original, and where the paper lies in it, in fractions of its size. */
export interface Shot {
  image: Bytes;
  corners: Quad;
}

/** All that the engine needs to draw one page, for the screen, an export, a print or a fax. */
export interface Sheet {
  front: Shot;
  /** An ID card's other side. With it, both sides are laid at true size on `physicalSize`. */
  back: Shot | null;
  /** Millimetres of the unrotated page, where they are known. */
  physicalSize: Size | null;
  look: Look;
  rotation: Rotation;
  marks: Mark[];
}

export const QUALITIES = {
  low: { longEdge: 1200, jpegQuality: 0.6 },
  medium: { longEdge: 2000, jpegQuality: 0.8 },
  hd: { longEdge: 3300, jpegQuality: 0.92 },
} as const;
export type Quality = keyof typeof QUALITIES;
