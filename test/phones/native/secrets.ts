import { createHash, randomFillSync, randomUUID, webcrypto } from 'node:crypto';

import { Platform } from 'react-native';

import { phone } from './phone';
import { inAnotherActivity } from './system';

const { subtle } = webcrypto;
const IV_BYTES = 12;

/** The messages of expo-secure-store's Swift and Kotlin, which give no codes. */
const REFUSALS = Platform.select({
  ios: {
    cancelled: 'User canceled the operation.',
    interrupted: 'User canceled the operation.',
    lockedOut: 'Authentication failed. Provided passphrase/PIN is incorrect',
  },
  android: {
    cancelled: 'User canceled the authentication. Abbrechen',
    interrupted: 'Unknown error (code: 5). Vorgang abgebrochen',
    lockedOut: 'Lockout. Zu viele Versuche',
  },
});

function prompt() {
  phone.prompts += 1;
  if (phone.sensor !== 'match')
    throw new Error(`Call failed.\n→ Caused by: ${REFUSALS[phone.sensor]}`);
}

const entryOf = (key, { keychainService = 'app' }) => `${keychainService}:${key}`;

class SealedData {
  constructor(readonly bytes: Uint8Array) {}
  static fromCombined = (bytes: Uint8Array) => new SealedData(bytes);
  combined = async () => this.bytes;
}

class EncryptionKey {
  static import = (bytes) =>
    subtle.importKey('raw', bytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
}

export const secretModules = {
  ExpoCrypto: {
    randomUUID,
    getRandomValues: randomFillSync,
    digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
  },
  ExpoCryptoAES: {
    EncryptionKey,
    SealedData,
    async encryptAsync(clear, key) {
      const iv = randomFillSync(new Uint8Array(IV_BYTES));
      const body = new Uint8Array(await subtle.encrypt({ name: 'AES-GCM', iv }, key, clear));
      return new SealedData(new Uint8Array(Buffer.concat([iv, body])));
    },
    async decryptAsync({ bytes }, key) {
      const [iv, body] = [bytes.subarray(0, IV_BYTES), bytes.subarray(IV_BYTES)];
      return new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, key, body));
    },
  },
  ExpoSecureStore: {
    canUseBiometricAuthentication: () => true,
    async setValueWithKeyAsync(value, key, options) {
      if (options.requireAuthentication && Platform.OS === 'android') prompt();
      phone.keychain.set(entryOf(key, options), value);
    },
    async getValueWithKeyAsync(key, options) {
      const value = phone.keychain.get(entryOf(key, options)) ?? null;
      if (value !== null && options.requireAuthentication) prompt();
      return value;
    },
    deleteValueWithKeyAsync: async (key, options) => phone.keychain.delete(entryOf(key, options)),
  },
  ExpoLocalAuthentication: {
    isEnrolledAsync: async () => true,
    getEnrolledLevelAsync: async () => 3,
    async authenticateAsync() {
      const ask = () => (phone.prompts += 1);
      // Android asks for the passcode on a screen of its own.
      await (Platform.OS === 'android' ? inAnotherActivity(ask) : ask());
      const error = phone.sensor === 'lockedOut' ? 'lockout' : 'user_cancel';
      return phone.sensor === 'match' ? { success: true } : { success: false, error };
    },
  },
  ExpoScreenCapture: Platform.select<object>({
    ios: {
      enableAppSwitcherProtection: async () => (phone.hiddenFromSwitcher = true),
      disableAppSwitcherProtection: async () => (phone.hiddenFromSwitcher = false),
    },
    android: {
      preventScreenCapture: async () => (phone.hiddenFromSwitcher = true),
      allowScreenCapture: async () => (phone.hiddenFromSwitcher = false),
    },
  }),
};
