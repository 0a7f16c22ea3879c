import { openDB, type DBSchema } from 'idb';

import type { OpenDeviceKey } from './types';

interface Schema extends DBSchema {
  keys: { key: 'outbox'; value: CryptoKey };
}

const name = 'AES-GCM';
const NONCE_BYTES = 12;

/** A browser has no keychain, but it can store a key that scripts may use and never read. */
async function storedKey(): Promise<CryptoKey> {
  const database = await openDB<Schema>('flatleaf-keys', 1, {
    upgrade: (created) => void created.createObjectStore('keys'),
  });
  try {
    const stored = await database.get('keys', 'outbox');
    if (stored) return stored;
    const key = await crypto.subtle.generateKey({ name, length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    await database.add('keys', key, 'outbox');
    return key;
  } finally {
    database.close();
  }
}

export const openDeviceKey: OpenDeviceKey = async () => {
  const key = await storedKey();
  return {
    async encrypt(clear) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const sealed = new Blob([iv, await crypto.subtle.encrypt({ name, iv }, key, clear)]);
      return new Uint8Array(await sealed.arrayBuffer());
    },
    async decrypt(sealed) {
      const [iv, rest] = [sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES)];
      return new Uint8Array(await crypto.subtle.decrypt({ name, iv }, key, rest));
    },
  };
};
