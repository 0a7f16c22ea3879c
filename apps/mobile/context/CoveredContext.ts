import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** Whether a lock screen hides this part of the app, which must then not prompt, shoot or draw a page. */
export function useCovered(): boolean {
  return use(CoveredContext);
}
