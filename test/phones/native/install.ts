// Puts stand-ins where the Swift and Kotlin would be. Each library's own JavaScript still runs.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';

import { cameraModules, CameraView } from './camera';
import { networkModules } from './network';
import { outletModules, RNShare } from './outlets';
import { secretModules } from './secrets';

// The mocks that these libraries ship.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock(
  'react-native-webview/lib/RNCWebViewNativeComponent',
  () => jest.requireActual('./webview').nativeComponent,
);
jest.unmock('react-native/Libraries/AppState/AppState');

Object.assign(NativeModules, {
  AppState: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
    addListener() {},
    removeListeners() {},
  },
  RNCWebViewModule: {},
  RNShare,
});

const ExpoAsset = {
  async downloadAsync(uri: string) {
    if (!uri.endsWith('.bin')) return uri;
    const copy = new File(Paths.bundle, basename(uri));
    copy.write(readFileSync(fileURLToPath(uri)));
    return copy.uri;
  },
};

// jest-expo supplies the rest, among them expo-file-system's own disk in memory.
const expo = jest.requireMock('expo-modules-core');
const { requireNativeModule, requireNativeViewManager } = expo;
const modules = {
  ...cameraModules,
  ...networkModules,
  ...outletModules,
  ...secretModules,
  ExpoAsset,
};
expo.requireNativeModule = (name) => modules[name] ?? requireNativeModule(name);
expo.requireNativeViewManager = (name) =>
  name === 'ExpoCamera' ? CameraView : requireNativeViewManager(name);
