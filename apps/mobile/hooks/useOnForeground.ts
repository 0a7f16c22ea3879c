import { useEffect, useEffectEvent, useRef } from 'react';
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

/** Runs `prompt` once, when it is `due` and the app is in front, where a system prompt can show. */
export function useOnceInFront(due: boolean, prompt: () => void): void {
  const done = useRef(false);
  const attempt = useEffectEvent(() => {
    if (done.current || AppState.currentState !== 'active') return;
    done.current = true;
    prompt();
  });
  useEffect(() => {
    if (!due) return;
    attempt();
    const subscription = AppState.addEventListener('change', () => attempt());
    return () => subscription.remove();
  }, [due]);
}
