import type { RangedFile } from '@flatleaf/engine/model/intake';

export interface IncomingFile extends RangedFile {
  name: string;
  uri: string;
  /** Deletes the app's own copy, where there is one. */
  discard: () => void;
}

export interface SharedFiles {
  images: IncomingFile[];
  documents: IncomingFile[];
}

/** The ways that files come into the app. */
export interface Incoming {
  /** Opens the system's file picker for these MIME types. Gives none if the user backs out. */
  pick: (types: string[], options: { multiple: boolean }) => Promise<IncomingFile[]>;
  /** What another app has shared with this one. Each share is given once. */
  takeShared: () => Promise<SharedFiles>;
}
