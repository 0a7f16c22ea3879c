import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { cryptography } from '../cryptography';
import { later } from '../files/disk.native';
import { logFault } from '../log';
import { duringSystemScreen } from '../presence';
import type { Incoming, IncomingFile, SharedFiles } from './types';

/** Where the picker puts its copies. Shared files are moved here too. */
const copies = new Directory(Paths.cache, 'DocumentPicker');

// Whatever is there at start was left by an import that the system cut short.
later(() => copies.exists && copies.delete()).catch(logFault);

function wrap(file: File, name: string): IncomingFile {
  return {
    name,
    uri: file.uri,
    size: file.size,
    read: ({ offset, length }) =>
      later(() => {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      }),
    discard() {
      if (file.exists) file.delete();
    },
  };
}

export const incoming: Incoming = {
  async pick(type, { multiple }) {
    const { assets } = await duringSystemScreen(() => getDocumentAsync({ type, multiple }));
    return (assets ?? []).map(({ uri, name }) => wrap(new File(uri), name));
  },
  async takeShared() {
    const shared: SharedFiles = { images: [], documents: [] };
    try {
      // Resolving a shared link would fetch it.
      if (getSharedPayloads().some(({ shareType }) => shareType === 'url')) return shared;
      for (const {
        contentUri,
        contentType,
        originalName,
      } of await getResolvedSharedPayloadsAsync()) {
        if (!contentUri) continue;
        const file = new File(contentUri);
        const name = originalName ?? file.name;
        copies.create({ idempotent: true });
        await file.move(new File(copies, cryptography.uuid() + file.extension));
        shared[contentType === 'image' ? 'images' : 'documents'].push(wrap(file, name));
      }
      return shared;
    } finally {
      clearSharedPayloads();
    }
  },
};
