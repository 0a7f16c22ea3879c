export const protection = {
  title: 'Protect',
  warning:
    'A forgotten password cannot be recovered. Without it nobody, not even Flatleaf, can open this document.',
  explanation:
    'The pages and text are encrypted on this device, and exported PDFs open only with the same password.',
  password: 'Password',
  newPassword: 'New password',
  repeatPassword: 'Repeat password',
  lengthRule: (least: number, most: number): string => `Use ${least} to ${most} characters.`,
  mismatch: 'The two passwords differ.',
  strengthLabel: 'Password strength',
  strengths: { weak: 'Weak: easy to guess', fair: 'Fair', strong: 'Strong' },
  lock: 'Lock document',
  change: 'Change password',
  remove: 'Remove password',
  removeDetail: 'Anyone who opens Flatleaf can then read it',
  removing: 'Removing the password…',
  isLocked: 'This document is locked. It locks again whenever you leave it.',
  options: 'Lock',
  biometrics: 'Biometric unlock',
  biometricsDetail: 'Any face or finger enrolled on this device',
  done: { lock: 'Document locked', change: 'Password changed', remove: 'Password removed' },

  unlockTitle: 'Unlock',
  lockedDocument: 'Enter its password to open it.',
  unlock: 'Unlock',
  useBiometrics: 'Use biometrics',
  biometricPrompt: 'Unlock your document',
  askTitle: 'Enter the password',
  askMessage: (title: string): string => `“${title}” is locked.`,
  proceed: 'Continue',
  wrong: (left: number): string =>
    `Wrong password. ${left === 1 ? '1 try' : `${left} tries`} left before a short wait.`,
  wait: (seconds: number): string => `Too many wrong tries. Try again in ${seconds} s.`,
  refusals: {
    lockedOut: 'Biometrics are unavailable after too many tries. Use the password.',
    changed:
      'The faces or fingers on this device have changed, so biometric unlock is off. Use the password, then turn it on again under Protect.',
  },

  unprotectedTitle: 'Leave the password behind?',
  unprotected: {
    jpeg: 'JPEG files cannot carry a password. Anyone who gets them can see these pages.',
    photos:
      'Photos cannot carry a password. Anyone who can open your photo library will see these pages.',
    print: 'A print cannot carry a password. The printer gets these pages unprotected.',
    fax: 'A fax cannot carry a password. The fax server and the recipient get these pages unprotected.',
    text: 'Text cannot carry a password. Anyone who gets it can read it.',
  },

  appLock: 'App lock',
  appLockDetail: 'Ask for this device’s face, finger or passcode',
  appLockNeedsDevice: 'Set a passcode in the device’s settings first',
  appLockNeedsPhone: 'A browser has no device lock. Use the phone app',
  appLocked: 'Flatleaf is locked',
  appPrompt: 'Unlock Flatleaf',
  appLockedOut: 'Too many tries. Unlock the device with its passcode, then try again.',
};
