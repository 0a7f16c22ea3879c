import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { logFault } from '../log';

const [hide, show] =
  Platform.OS === 'ios'
    ? [
        () => ScreenCapture.enableAppSwitcherProtectionAsync(1),
        ScreenCapture.disableAppSwitcherProtectionAsync,
      ]
    : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];

let holders = 0;

/** Keeps the screen out of the app switcher until the returned function is called. */
export function hideFromSwitcher(): () => void {
  if (holders++ === 0) hide().catch(logFault);
  return () => {
    if (--holders === 0) show().catch(logFault);
  };
}
