import type { Bytes } from '@flatleaf/engine/model/bytes';

export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** The app's own files. Paths are relative, with `/` between names. */
export interface FileStore {
  read: (path: string) => Promise<Bytes>;
  /** Decoded natively, which on Hermes is far quicker than `TextDecoder`. */
  readText: (path: string) => Promise<string>;
  /**
   * Makes a new file and its folders, and refuses to replace one. It is not atomic: being killed
   * can leave the file cut short. Throws `StorageFullError` when there is no room.
   */
  write: (path: string, bytes: Bytes) => Promise<void>;
  /** The names directly inside a folder; none if it does not exist. */
  list: (folder: string) => Promise<string[]>;
  /** Removes a file or a whole folder, if it exists. */
  remove: (path: string) => Promise<void>;
  freeBytes: () => Promise<number>;
  /** An address from which an image view can load the file itself, where there is one. */
  addressOf: (path: string) => string | null;
}
