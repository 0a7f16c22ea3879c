import { Camera } from 'expo-camera';

import { duringSystemScreen } from '../presence';
import type { CameraAccess } from './types';

export async function cameraPermission({ ask }: { ask: boolean }): Promise<CameraAccess> {
  let permission = await Camera.getCameraPermissionsAsync();
  if (ask && !permission.granted && permission.canAskAgain) {
    permission = await duringSystemScreen(Camera.requestCameraPermissionsAsync);
  }
  return permission.granted ? 'granted' : 'denied';
}
