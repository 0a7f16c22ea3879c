import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { expoCommand } from '../../dev/expo-cli';
import { packages } from '../../package-lock.json';

const APP = 'apps/mobile';

const [command, args, { env }] = expoCommand(['config', '--type', 'introspect', '--json']);
const config = JSON.parse(execFileSync(command, args, { env, cwd: APP, encoding: 'utf8' }));
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

/** Gradle merges these in, and Expo's introspection does not see them. */
function permissionsOf(installed: string): string[] {
  const path = join(installed, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

test('Android asks for no permission that the app does not use', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([
    ...declared.map((entry) => entry['android:name']),
    ...Object.keys(packages).flatMap(permissionsOf),
  ]);
  for (const entry of declared)
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);

  expect([...asked].map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'CAMERA',
    // expo-screen-capture needs it at start. It shows no prompt.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    // Saving to photos, up to Android 12.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the camera, photos and Face ID, and says why', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ours = expect.stringMatching(/^Flatleaf /);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: ours,
    NSFaceIDUsageDescription: ours,
    NSPhotoLibraryAddUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
  });
});

test('documents and settings move to a new phone', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const rules = readFileSync(
      `${APP}/plugins/${manifest.application[0].$[attribute].slice(1)}.xml`,
      'utf8',
    );
    expect(rules).toMatch(/include domain="file".*include domain="database"/s);
  }
});

test('both stores know the app by one identifier', () => {
  expect(config.ios.bundleIdentifier).toBe('app.flatleaf.scanner');
  expect(config.android.package).toBe(config.ios.bundleIdentifier);
});

test('the icons and the splash are as the stores and launchers want them', async () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const paths = [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image];
  const pictures = paths.map(async (path) => {
    const picture = sharp(join(APP, path));
    const [{ width, height }, { isOpaque }] = [await picture.metadata(), await picture.stats()];
    return { width, height, isOpaque };
  });
  expect(await Promise.all(pictures)).toEqual([
    { width: 1024, height: 1024, isOpaque: true },
    { width: 1024, height: 1024, isOpaque: false },
    { width: 768, height: 768, isOpaque: false },
  ]);
});

test('an Android phone set to Arabic or Hebrew does not mirror the page editors', () => {
  const { string } = config._internal.modResults.android.strings.resources;
  expect(string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
});
