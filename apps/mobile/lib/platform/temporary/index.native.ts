import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { cryptography } from '../cryptography';
import { later, writeToDisk } from '../files/disk.native';
import { createTemporaryFiles } from './lifetime';
import type { TemporaryFile, TemporaryFolders } from './types';

const root = new Directory(Paths.cache, 'outgoing');
const held = new Set<string>();

/** Android finds no MIME type for an address with punctuation that is not escaped. */
export function addressOf({ folder, name }: TemporaryFile): string {
  const { uri } = new File(root, folder, name);
  return uri.replace(/[!$&'+,;=@~]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`);
}

const folders: TemporaryFolders = {
  async write({ folder, name }, fill) {
    const file = new File(root, folder, name);
    await writeToDisk(0, () => file.create({ intermediates: true }));
    // Appending with `file.write` would end the app on a full iPhone: there it cannot throw.
    const handle = file.open(FileMode.WriteOnly);
    try {
      await fill((bytes) => writeToDisk(bytes.length, () => handle.writeBytes(bytes)));
    } finally {
      handle.close();
    }
  },
  remove: (name) =>
    later(() => {
      const folder = new Directory(root, name);
      if (folder.exists) folder.delete();
    }),
  hold(folder, work) {
    held.add(folder);
    return work().finally(() => held.delete(folder));
  },
  listIdle: () =>
    later(() =>
      (root.exists ? root.list() : []).map(({ name }) => name).filter((name) => !held.has(name)),
    ),
};

export const temporaryFiles = createTemporaryFiles(folders, cryptography.uuid);
