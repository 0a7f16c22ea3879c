import type { Preferences } from '../lib/features/preferences/preferences';
import { createRequiredContext } from './required';

export const [PreferencesContext, usePreferences] =
  createRequiredContext<Preferences>('PreferencesContext');
