import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** Whether a lock screen hides this part of the app. A hidden screen must not prompt or shoot. */
export function useCovered(): boolean {
  return use(CoveredContext);
}
