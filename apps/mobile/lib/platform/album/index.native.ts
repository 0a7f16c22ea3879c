import { EngineError, toFailure } from '@flatleaf/engine/model/failure';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { renderJpeg } from '../camera/jpeg.native';
import { later } from '../files/disk.native';
import { logFault } from '../log';
import { duringSystemScreen } from '../presence';
import type { Album } from './types';

const HEIF_HEADER = /^ftyp(hei|hev|mif1|msf1)/;

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// Whatever these hold at start was left by an import or a shot that the system cut short.
for (const folder of ['ImagePicker', 'ImageManipulator']) {
  later(() => remove(new Directory(Paths.cache, folder))).catch(logFault);
}

export const album: Album = {
  async pick({ multiple }) {
    const { assets } = await duringSystemScreen(() =>
      launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: multiple,
        orderedSelection: true,
      }),
    );
    return (assets ?? []).map(({ uri, fileName }) => {
      const copy = new File(uri);
      return { uri, name: fileName ?? copy.name, size: copy.size, discard: () => remove(copy) };
    });
  },
  async read({ uri }) {
    const bytes = await new File(uri).bytes();
    if (!HEIF_HEADER.test(String.fromCharCode(...bytes.subarray(4, 12)))) return bytes;
    return renderJpeg(ImageManipulator.manipulate(uri)).catch((error: unknown) => {
      throw new EngineError('image-damaged', toFailure(error).message);
    });
  },
};
