import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { duringSystemScreen } from '../presence';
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
      const { default: Share } = await import('react-native-share');
      const { success } = await Share.open({ urls, type, failOnCancel: false });
      return success ? 'handedOver' : 'cancelled';
    }),
  prints: 'sheets',
  async print([pdf]) {
    try {
      await duringSystemScreen(() => printAsync({ uri: addressOf(pdf) }));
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
