import type { Bytes } from '@flatleaf/engine/model/bytes';
import { fromByteArray, toByteArray } from 'base64-js';

import { cryptography } from '../cryptography';
import { keychain } from '../keychain';
import type { OpenDeviceKey } from './types';

const ENTRY = 'outbox.key';

export const openDeviceKey: OpenDeviceKey = async () => {
  const stored = await keychain.getItem(ENTRY);
  const key = stored ? (toByteArray(stored) as Bytes) : cryptography.randomBytes(32);
  if (!stored) await keychain.setItem(ENTRY, fromByteArray(key));
  return {
    encrypt: (clear) => cryptography.encrypt(key, clear),
    decrypt: (sealed) => cryptography.decrypt(key, sealed),
  };
};
