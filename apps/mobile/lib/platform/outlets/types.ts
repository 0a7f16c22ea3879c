import type { PageLayout } from '@flatleaf/engine/geometry/paper';

import type { TemporaryFile } from '../temporary/types';

/** How files left. A system screen that does not report a cancel counts as `handedOver`. */
export type Outcome = 'handedOver' | 'downloaded' | 'savedToPhotos' | 'cancelled';

/** A picture comes with its place on the paper. */
export type PrintableFile = TemporaryFile & { layout?: PageLayout };

export type Outlet = 'share' | 'save' | 'print';

/** The ways out of the app. */
export interface Outlets {
  /**
   * A browser shares only just after a tap. When the last is too long ago, `askForTap` must get
   * another, or answer false to give up.
   */
  share: (files: TemporaryFile[], askForTap: () => Promise<boolean>) => Promise<Outcome>;
  /** A phone prints one PDF of whole sheets; a browser, a JPEG for each page. */
  prints: 'sheets' | 'jpeg';
  print: (files: PrintableFile[]) => Promise<Outcome>;
  /** Into the photo library where there is one, and otherwise as downloads. */
  save: (files: TemporaryFile[]) => Promise<Outcome>;
  photoLibrary: {
    /** Whether only the system's settings can still allow saving. */
    isDenied: () => Promise<boolean>;
    requestAccess: () => Promise<boolean>;
  } | null;
}
