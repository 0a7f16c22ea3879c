import { DeviceEventEmitter } from 'react-native';

export function setAppState(app_state: 'active' | 'background') {
  DeviceEventEmitter.emit('appStateDidChange', { app_state });
}

export function pressAndroidBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

export const moment = () => new Promise((resolve) => setTimeout(resolve, 100));

/** Android shows a system screen as another activity, which sends the app to the background. */
export async function inAnotherActivity(work: () => void) {
  setAppState('background');
  await moment();
  work();
  setAppState('active');
}
