import { BiometricError, type Biometrics } from '@flatleaf/mobile/lib/platform/biometrics/types';
import { duringSystemScreen } from '@flatleaf/mobile/lib/platform/presence';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { switches, type Switches } from './switches';

const PROMPT_MS = 300;

/** How many prompts have been shown, for tests to read. */
const PROMPTS_KEY = 'dev.biometricPrompts';

const keyOf = (name: string): string => `dev.guarded.${name}`;
const isPresent = async (): Promise<boolean> => (await switches.read()).biometrics !== 'none';

async function answer(): Promise<Switches['biometrics']> {
  await new Promise((resolve) => setTimeout(resolve, PROMPT_MS));
  const { biometrics } = await switches.read();
  return biometrics === 'waiting' ? answer() : biometrics;
}

function prompt(): Promise<void> {
  return duringSystemScreen(async () => {
    await AsyncStorage.setItem(
      PROMPTS_KEY,
      String(Number(await AsyncStorage.getItem(PROMPTS_KEY)) + 1),
    );
    const biometrics = await answer();
    if (biometrics === 'cancelled' || biometrics === 'lockedOut')
      throw new BiometricError(biometrics);
  });
}

/** A sensor that answers as its switch says. It guards nothing: its secrets lie in AsyncStorage. */
export const standInBiometrics: Biometrics = {
  isEnrolled: isPresent,
  hasDeviceLock: isPresent,
  guard: (name, secret) => AsyncStorage.setItem(keyOf(name), secret),
  async reveal(name) {
    const secret = await AsyncStorage.getItem(keyOf(name));
    if (secret === null || (await switches.read()).biometrics === 'changed')
      throw new BiometricError('changed');
    await prompt();
    return secret;
  },
  forget: (name) => AsyncStorage.removeItem(keyOf(name)),
  confirmOwner: prompt,
};
