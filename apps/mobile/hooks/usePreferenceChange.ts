import { useCallback } from 'react';

import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import type { Preferences } from '../lib/features/preferences/preferences';

/** Saves changes to the settings, and shows a failure. */
export function usePreferenceChange(): (changes: Partial<Preferences>) => void {
  const { preferences } = useServices();
  const { showError } = usePrompts();
  return useCallback(
    (changes) => void preferences.update((before) => ({ ...before, ...changes })).catch(showError),
    [preferences, showError],
  );
}
