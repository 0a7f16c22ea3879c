import { z } from 'zod';

import type { Device } from '../documents/library';
import { colourModeSchema } from '../documents/types';
import { createStoredValue, type StoredValue } from '../storage/storedValue';

/** The user's choices, which a backup carries. One that is absent or damaged takes its default. */
export const choicesSchema = z.object({
  defaultFormat: z.enum(['pdf', 'jpeg']).catch('pdf'),
  defaultQuality: z.enum(['low', 'medium', 'hd']).catch('medium'),
  defaultColour: colourModeSchema.catch('color'),
  autoShutter: z.boolean().catch(true),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** With Premium, new pages are read while the app is idle. */
  autoRecognise: z.boolean().catch(true),
});

/** With what belongs to this install alone. */
const preferencesSchema = choicesSchema.extend({
  appLock: z.boolean().catch(false),
  installId: z.uuid().nullable().catch(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferences(device: Device): StoredValue<Preferences> {
  return createStoredValue(device, 'settings', preferencesSchema, preferencesSchema.parse({}));
}

/** The id by which the fax server knows this install. It is made when first needed. */
export async function installIdOf(
  preferences: StoredValue<Preferences>,
  newId: () => string,
): Promise<string> {
  const fresh = newId();
  const { installId } = await preferences.update((now) => ({
    ...now,
    installId: now.installId ?? fresh,
  }));
  return installId ?? fresh;
}
