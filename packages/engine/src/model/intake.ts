import type { ScreenCopies } from '../page/screen';
import type { Bytes, EncodedImage } from './bytes';
import type { Size } from './plane';
import type { Word } from './words';

/** The largest files that can be imported. */
export const IMPORT_LIMITS = {
  imageBytes: 100_000_000,
  imagePixels: 250_000_000,
  pdfBytes: 200_000_000,
  pdfPages: 2000,
} as const;

export interface ByteRange {
  offset: number;
  length: number;
}

/** A file that stays in the app and is read piece by piece. */
export interface RangedFile {
  size: number;
  read: (range: ByteRange) => Promise<Bytes>;
}

/** A page of an imported PDF, upright. */
export interface ImportedPage {
  image: EncodedImage;
  rendering: ScreenCopies;
  /** In millimetres. */
  physicalSize: Size;
  words: Word[];
}
