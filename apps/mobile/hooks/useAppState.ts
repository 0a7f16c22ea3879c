import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Returns the way to stop listening. */
export function onAppState(listener: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useAppState(): AppStateStatus {
  return useSyncExternalStore(onAppState, () => AppState.currentState);
}
