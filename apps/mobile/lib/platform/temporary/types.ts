import type { Bytes } from '@flatleaf/engine/model/bytes';

export interface TemporaryFile {
  folder: string;
  name: string;
  /** Its MIME type. */
  type: string;
}

/** Writes a file piece by piece. `write` throws `StorageFullError` when there is no room. */
export type Fill = (write: (bytes: Bytes) => Promise<void>) => Promise<unknown>;

export type AddFile = (name: string, type: string, fill: Fill) => Promise<TemporaryFile>;

/** Files that exist only to be handed to another app. */
export interface TemporaryFiles {
  /** The files that `work` adds go at once if it fails, and a few minutes after it ends if not. */
  during: <Result>(work: (add: AddFile) => Promise<Result>) => Promise<Result>;
  /** Removes all but those of work that is still under way. */
  sweep: () => Promise<void>;
}

export interface TemporaryFolders {
  write: (file: TemporaryFile, fill: Fill) => Promise<void>;
  remove: (folder: string) => Promise<void>;
  /** Keeps a folder out of `listIdle` while `work` runs. */
  hold: <Result>(folder: string, work: () => Promise<Result>) => Promise<Result>;
  listIdle: () => Promise<string[]>;
}
