import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../keyValue';

/** A browser has no keychain. It is given password hashes and counts of tries, never a key. */
export const keychain: KeyValueStore = AsyncStorage;
