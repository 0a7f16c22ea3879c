import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { askFor, permission, phone } from './phone';
import { inAnotherActivity, moment } from './system';

const android = Platform.OS === 'android';

function take(uri: string) {
  const file = new File('file:///', decodeURIComponent(new URL(uri).pathname));
  return { name: file.name, bytes: file.bytesSync() };
}

async function share(uris: string[]) {
  const read = () => phone.shared.push(...uris.map(take));
  await (android ? inAnotherActivity(read) : read());
}

async function print({ uri }) {
  const read = () => phone.printed.push(take(uri));
  // Android answers at once. Its dialog opens, and reads the file, afterwards.
  if (android) return void moment().then(() => inAnotherActivity(read));
  const code = phone.printFailure;
  if (!code) return void read();
  phone.printFailure = null;
  throw Object.assign(new Error('Printing did not complete'), { code });
}

class Asset {
  static async create(uri: string) {
    if (!(await permission('photos')).granted) throw new Error('Missing the photos permission.');
    phone.photos.push(take(uri));
  }
}

/** The app declares no permission to read photos. */
const writeOnly = (call) => async (asked: boolean) => {
  if (!asked) throw new Error('Reading the photo library is not declared.');
  return call('photos');
};

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: ({ urls }) => share(urls).then(() => ({ success: true, message: 'OK' })),
};

export const outletModules = {
  ExpoPrint: { print },
  ExpoSharing: {
    shareAsync: (uri: string) => share([uri]),
    getSharedPayloads: () => phone.received.map(() => ({ shareType: 'file' })),
    getResolvedSharedPayloadsAsync: async () =>
      phone.received.map(({ name, bytes }) => {
        const copy = new File(Paths.cache, name);
        copy.write(bytes);
        return { contentUri: copy.uri, contentType: 'file', originalName: name };
      }),
    clearSharedPayloads: () => (phone.received = []),
  },
  ExpoMediaLibraryNext: {
    Asset,
    Album: class {},
    Query: class {},
    getPermissionsAsync: writeOnly(permission),
    requestPermissionsAsync: writeOnly(askFor),
  },
};
