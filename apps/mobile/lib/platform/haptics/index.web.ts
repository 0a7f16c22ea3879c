import { impactAsync } from 'expo-haptics';

import { logFault } from '../log';

/** A browser lets a page vibrate only once it has been touched. */
export function thump(): void {
  if (navigator.userActivation.hasBeenActive) impactAsync().catch(logFault);
}
