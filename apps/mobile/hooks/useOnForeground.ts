import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { logFault } from '../lib/platform/log';

/** Runs background work at start and each time the app comes back to the front. */
export function useOnForeground(work: () => Promise<unknown>): void {
  const run = useEffectEvent(() => void work().catch(logFault));
  useEffect(() => {
    run();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') run();
    });
    return () => subscription.remove();
  }, []);
}
