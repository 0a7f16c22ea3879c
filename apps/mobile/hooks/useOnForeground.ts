import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { logFault } from '../lib/platform/log';
import { onAppState } from './useAppState';

/** Runs background work at start and each time the app comes back to the front. */
export function useOnForeground(work: () => Promise<unknown>): void {
  const run = useEffectEvent(() => void work().catch(logFault));
  useEffect(() => {
    run();
    return onAppState((state) => state === 'active' && run());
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
    return onAppState(() => attempt());
  }, [due]);
}
