import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError, type FileStore } from './types';

/** A file system needs some room beyond a file's own bytes. */
const SLACK_BYTES = 1_000_000;

// The root is looked up at every start, because iOS moves it when the app is updated.
const root = new Directory(Paths.document, 'flatleaf');

/** Runs a synchronous native call in a turn of its own, so that a throw becomes a rejection. */
function later<Result>(call: () => Result): Promise<Result> {
  return Promise.resolve().then(call);
}

export const files: FileStore = {
  read: (path) => new File(root, path).bytes(),
  write: (path, bytes) =>
    later(() => {
      const file = new File(root, path);
      try {
        file.create({ intermediates: true });
        file.write(bytes);
      } catch (cause) {
        // Neither platform gives a code for a full disk, and iOS translates the message.
        if (Paths.availableDiskSpace > bytes.length + SLACK_BYTES) throw cause;
        throw new StorageFullError('The disk is full.', { cause });
      }
    }),
  list: (path) =>
    later(() => {
      const folder = new Directory(root, path);
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    }),
  remove: (path) =>
    later(() => {
      const file = new File(root, path);
      const entry = file.exists ? file : new Directory(root, path);
      if (entry.exists) entry.delete();
    }),
  freeBytes: () => later(() => Paths.availableDiskSpace),
  addressOf: (path) => new File(root, path).uri,
};
