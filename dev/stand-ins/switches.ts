import { createStoredValue } from '@flatleaf/mobile/lib/features/storage/storedValue';
import { createCoordinator } from '@flatleaf/mobile/lib/platform/coordinator';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const switchesSchema = z.object({
  billing: z
    .enum(['instant', 'slow', 'cancelled', 'refused', 'pending', 'unreachable'])
    .catch('instant'),
  /** `waiting` keeps a prompt up until the switch moves on. */
  biometrics: z
    .enum(['none', 'pass', 'waiting', 'cancelled', 'lockedOut', 'changed'])
    .catch('none'),
  /** `auto` takes the machine's camera if it has one, and otherwise the sample camera. */
  camera: z.enum(['auto', 'device', 'sample']).catch('auto'),
  /** `phone` samples the camera only every 700 ms, as stills on a phone do. */
  frames: z.enum(['live', 'phone']).catch('live'),
  panel: z.boolean().catch(true),
});
export type Switches = z.infer<typeof switchesSchema>;

export const standInStorage = { keyValue: AsyncStorage, coordinator: createCoordinator() };

/** How the stand-ins behave. The dev panel and the browser tests set them. */
export const switches = createStoredValue(
  standInStorage,
  'dev.switches',
  switchesSchema,
  switchesSchema.parse({}),
);

export function positionsOf(name: Exclude<keyof Switches, 'panel'>): string[] {
  return switchesSchema.shape[name].unwrap().options;
}
