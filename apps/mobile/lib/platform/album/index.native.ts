import { EngineError, toFailure } from '@flatleaf/engine/model/failure';
import { IMPORT_LIMITS } from '@flatleaf/engine/model/intake';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { imageDimensionsFromData } from 'image-dimensions';

import { renderJpeg } from '../camera/jpeg.native';
import { later } from '../files/disk.native';
import { logFault } from '../log';
import { duringSystemScreen } from '../presence';
import type { Album } from './types';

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
    const header = imageDimensionsFromData(bytes);
    // One that is too large goes on undecoded, for the engine to refuse.
    if (header?.type !== 'heic' || header.width * header.height > IMPORT_LIMITS.imagePixels) {
      return bytes;
    }
    return renderJpeg(ImageManipulator.manipulate(uri)).catch((error: unknown) => {
      throw new EngineError('image-damaged', toFailure(error).message);
    });
  },
};
