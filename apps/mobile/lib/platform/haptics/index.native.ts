import { impactAsync } from 'expo-haptics';

import { logFault } from '../log';

export function thump(): void {
  impactAsync().catch(logFault);
}
