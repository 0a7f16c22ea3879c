import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { duringSystemScreen, untilScreenCloses } from '../presence';
import { addressOf } from '../temporary/index.native';
import type { Outlets } from './types';

const WRITE_ONLY = true;

export const outlets: Outlets = {
  share: (files) =>
    duringSystemScreen(async () => {
      const [{ type, name }] = files;
      const urls = files.map(addressOf);
      if (urls.length === 1) {
        await shareAsync(urls[0], { mimeType: type, dialogTitle: name });
        return 'handedOver';
      }
      // expo-sharing takes one file. This is loaded late because Expo Go lacks its native half.
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      const Share = (require('react-native-share') as typeof import('react-native-share')).default;
      const { success } = await Share.open({ urls, type, failOnCancel: false });
      return success ? 'handedOver' : 'cancelled';
    }),
  prints: 'sheets',
  async print([pdf]) {
    const open = (): Promise<void> => printAsync({ uri: addressOf(pdf) });
    try {
      await duringSystemScreen(Platform.OS === 'android' ? () => untilScreenCloses(open) : open);
      return 'handedOver';
    } catch (error) {
      // This is how iOS reports that the dialog was dismissed.
      if ((error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return 'cancelled';
      throw error;
    }
  },
  async save(files) {
    for (const file of files) await Asset.create(addressOf(file));
    return 'savedToPhotos';
  },
  photoLibrary: {
    async isDenied() {
      const { granted, canAskAgain } = await getPermissionsAsync(WRITE_ONLY);
      return !granted && !canAskAgain;
    },
    requestAccess: async () =>
      (await duringSystemScreen(() => requestPermissionsAsync(WRITE_ONLY))).granted,
  },
};
