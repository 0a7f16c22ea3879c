import type { ConfigContext, ExpoConfig } from 'expo/config';
import { join, relative } from 'node:path';

// The server's address is the build setting EXPO_PUBLIC_SERVER_URL, which index.tsx reads.

const IDENTIFIER = 'app.flatleaf.scanner';
const BRAND = '#1D4ED8';

const cameraPermission = 'Flatleaf uses the camera to scan your documents.';
const photosPermission = 'Flatleaf turns the photos that you pick into pages.';
const savePhotosPermission = 'Flatleaf saves the pages that you export to your photos.';
const faceIDPermission = 'Flatleaf uses Face ID to unlock the app and your locked documents.';

const receivedTypes = ['application/pdf', 'image/*'];

/** Asked for by a library or by Expo's template, for something that Flatleaf does not do. */
const unusedPermissions = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo reads paths from the root of whichever project uses this config.
  const local = (path: string): string => `./${relative(projectRoot, join(__dirname, path))}`;
  const adaptiveIcon = local('assets/adaptive-icon.png');
  return {
    name: 'Flatleaf',
    slug: 'flatleaf',
    scheme: 'flatleaf',
    version: '1.0.0',
    description: 'Scan paper to a clean, searchable PDF, then sign, lock, share, print or fax it.',
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: local('assets/icon.png'),
    primaryColor: BRAND,
    ios: {
      bundleIdentifier: IDENTIFIER,
      buildNumber: '1',
      supportsTablet: true,
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: IDENTIFIER,
      versionCode: 1,
      adaptiveIcon: {
        foregroundImage: adaptiveIcon,
        monochromeImage: adaptiveIcon,
        backgroundColor: BRAND,
      },
      blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: local('assets/logo.png'), themeColor: BRAND },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: local('assets/splash.png'),
          imageWidth: 120,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#0F172A' },
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
      ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
      ['expo-local-authentication', { faceIDPermission }],
      ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            extensionBundleIdentifier: `${IDENTIFIER}.share`,
            appGroupId: `group.${IDENTIFIER}`,
            activationRule: { supportsImageWithMaxCount: 50, supportsFileWithMaxCount: 50 },
          },
          android: {
            enabled: true,
            singleShareMimeTypes: receivedTypes,
            multipleShareMimeTypes: receivedTypes,
          },
        },
      ],
      // The app is in English. Mirrored, its crop handles and marks would leave the page.
      ['expo-localization', { supportsRTL: false }],
      'expo-router',
      'expo-iap',
      local('plugins/withBackupRules.js'),
    ],
  };
}
