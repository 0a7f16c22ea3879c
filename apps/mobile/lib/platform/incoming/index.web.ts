import { getDocumentAsync } from 'expo-document-picker';

import { duringSystemScreen } from '../presence';
import type { Incoming, IncomingFile } from './types';

function wrap(file: File, uri: string): IncomingFile {
  return {
    uri,
    name: file.name,
    size: file.size,
    read: async ({ offset, length }) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}

export const incoming: Incoming = {
  async pick(type, { multiple }) {
    const { assets } = await duringSystemScreen(() =>
      getDocumentAsync({ type, multiple, base64: false }),
    );
    return (assets ?? []).flatMap(({ file, uri }) => (file ? wrap(file, uri) : []));
  },
  // A web page is not among the targets of a share sheet.
  takeShared: () => Promise.resolve({ images: [], documents: [] }),
};
