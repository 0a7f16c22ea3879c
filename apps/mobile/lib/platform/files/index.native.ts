import { Directory, File, Paths } from 'expo-file-system';

import { later, writeToDisk } from './disk.native';
import type { FileStore } from './types';

// The root is looked up at every start, because iOS moves it when the app is updated.
const root = new Directory(Paths.document, 'flatleaf');

export const files: FileStore = {
  read: (path) => new File(root, path).bytes(),
  readText: (path) => new File(root, path).text(),
  write: (path, bytes) =>
    writeToDisk(bytes.length, () => {
      const file = new File(root, path);
      file.create({ intermediates: true });
      file.write(bytes);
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
