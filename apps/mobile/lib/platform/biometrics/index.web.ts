import type { Biometrics } from './types';

/** A browser can neither guard a key with biometrics nor ask for the device's passcode. */
export const biometrics: Biometrics | null = null;
