import type { Size } from './plane';
import type { Quality, Sheet } from './sheet';
import type { Word } from './words';

/** In millimetres. */
export const PAPERS = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
} as const satisfies Record<string, Size>;
export type Paper = keyof typeof PAPERS;

/** What an ID card is laid on: the part that both papers share, so that it loses nothing on either. */
export const CARD_SHEET: Size = { width: PAPERS.a4.width, height: PAPERS.letter.height };

export interface PdfStyle {
  quality: Quality;
  paper: Paper;
  /**
   * `fitted` gives each page its picture's shape. `print` puts it on a whole, upright sheet. `fax`
   * does too, in black and white and clear of the header line.
   */
  layout: 'fitted' | 'print' | 'fax';
  footer: string | null;
}

export interface PdfPageSource {
  sheet: Sheet;
  /** Those under a redaction are left out of the file. */
  words: Word[];
}
