import type { Bytes } from '@flatleaf/engine/model/bytes';
import * as Crypto from 'expo-crypto';

import type { Cryptography } from './types';

export const cryptography: Cryptography = {
  uuid: Crypto.randomUUID,
  randomBytes: (count) => Crypto.getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) =>
    new Uint8Array(await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes)),
  async encrypt(key, clear) {
    const sealed = await Crypto.aesEncryptAsync(clear, await Crypto.AESEncryptionKey.import(key));
    return (await sealed.combined()) as Bytes;
  },
  async decrypt(key, sealed) {
    const parts = Crypto.AESSealedData.fromCombined(sealed);
    return (await Crypto.aesDecryptAsync(
      parts,
      await Crypto.AESEncryptionKey.import(key),
    )) as Bytes;
  },
};
