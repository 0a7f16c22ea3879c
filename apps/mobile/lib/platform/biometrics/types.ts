/** `changed`: a face or finger was added or removed, which makes the device forget guarded secrets. */
export type BiometricRefusal = 'cancelled' | 'lockedOut' | 'changed';

export class BiometricError extends Error {
  override name = 'BiometricError';

  constructor(readonly refusal: BiometricRefusal) {
    super(refusal);
  }
}

/** The calls that show a prompt reject with a `BiometricError` when the user does not pass it. */
export interface Biometrics {
  /** Whether a face or finger is enrolled that is strong enough to guard a key. */
  isEnrolled: () => Promise<boolean>;
  /** Keeps a secret that only an enrolled face or finger gives back: never the device's passcode. */
  guard: (name: string, secret: string, prompt: string) => Promise<void>;
  reveal: (name: string, prompt: string) => Promise<string>;
  forget: (name: string) => Promise<void>;
  /** Whether the device has any lock of its own, be it only a passcode. */
  hasDeviceLock: () => Promise<boolean>;
  confirmOwner: (prompt: string) => Promise<void>;
}

/** Wraps an error handler so that it stays silent when the user only closed the prompt. */
export function unlessCancelled(handle: (error: unknown) => void): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof BiometricError && error.refusal === 'cancelled')) handle(error);
  };
}
