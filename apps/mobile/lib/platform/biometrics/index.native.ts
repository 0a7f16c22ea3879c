import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

import { duringSystemScreen } from '../presence';
import { BiometricError, type Biometrics } from './types';

const guarded: SecureStore.SecureStoreOptions = {
  keychainService: 'flatleaf.biometric',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  requireAuthentication: true,
};

/** Android's code 5 is a prompt that the system took down, as when the user leaves the app. */
const DISMISSED = /user canceled|code: 5\)|timeout/i;

/** expo-secure-store tells why a prompt ended only in its message, which is always in English. */
async function prompted<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await duringSystemScreen(call);
  } catch (error) {
    if (DISMISSED.test(String(error))) throw new BiometricError('cancelled');
    if (/lockout|authentication failed/i.test(String(error))) throw new BiometricError('lockedOut');
    throw error;
  }
}

const forget = (name: string): Promise<void> => SecureStore.deleteItemAsync(name, guarded);

export const biometrics: Biometrics | null = {
  isEnrolled: async () =>
    (await LocalAuthentication.isEnrolledAsync()) && SecureStore.canUseBiometricAuthentication(),
  async guard(name, secret, authenticationPrompt) {
    // iOS would update an existing entry and leave it tied to an enrolment that may be gone.
    await forget(name);
    await prompted(() =>
      SecureStore.setItemAsync(name, secret, { ...guarded, authenticationPrompt }),
    );
  },
  async reveal(name, authenticationPrompt) {
    const secret = await prompted(() =>
      SecureStore.getItemAsync(name, { ...guarded, authenticationPrompt }),
    );
    if (secret === null) throw new BiometricError('changed');
    return secret;
  },
  forget,
  hasDeviceLock: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !== LocalAuthentication.SecurityLevel.NONE,
  async confirmOwner(promptMessage) {
    const result = await duringSystemScreen(() =>
      LocalAuthentication.authenticateAsync({ promptMessage }),
    );
    if (!result.success)
      throw new BiometricError(result.error === 'lockout' ? 'lockedOut' : 'cancelled');
  },
};
