import { AppState, Platform } from 'react-native';

/** Someone who stays this long in a picker or in the app that they shared to has left. */
const ERRAND_MS = 120_000;

let errands = 0;

/**
 * Wraps a call that brings up a system screen: a picker, the share sheet, the print dialog, a
 * permission or biometric prompt. Android and browsers report these as leaving the app.
 */
export async function duringSystemScreen<Result>(call: () => Promise<Result>): Promise<Result> {
  errands += 1;
  try {
    return await call();
  } finally {
    errands -= 1;
  }
}

/** Hears the user leave the app, other than for one of its own system screens. */
export function onLeavingApp(listener: () => void): () => void {
  let errandBegan: number | null = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      // iOS shows those screens inside the app, so there the background always means leaving.
      if (errands > 0 && Platform.OS !== 'ios') errandBegan ??= Date.now();
      else listener();
    } else if (state === 'active' && errandBegan !== null) {
      if (Math.abs(Date.now() - errandBegan) > ERRAND_MS) listener();
      errandBegan = null;
    }
  });
  return () => subscription.remove();
}
