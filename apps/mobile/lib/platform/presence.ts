import { AppState, Platform, type NativeEventSubscription } from 'react-native';

/** Someone who stays this long in a picker or in the app that they shared to has left. */
const ERRAND_MS = 120_000;

/** A system screen that has not covered the app by now is not going to. */
const OPENING_MS = 5000;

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

/** For a call that answers before its screen is up, as Android's print does: waits until it is gone. */
export async function untilScreenCloses(call: () => Promise<void>): Promise<void> {
  let subscription: NativeEventSubscription | undefined;
  await new Promise<void>((resolve, reject) => {
    subscription = AppState.addEventListener('change', (state) => state === 'active' && resolve());
    const giveUp = (): unknown => AppState.currentState === 'active' && resolve();
    call().then(() => setTimeout(giveUp, OPENING_MS), reject);
  }).finally(() => subscription?.remove());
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
