import type { SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

/** The arguments for `spawn` that run Expo's CLI on the dev entry, off the network. */
export function expoCommand(args: string[]): [string, string[], SpawnOptions] {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const cwd = fileURLToPath(new URL('.', import.meta.url));
  return [process.execPath, [cli, ...args], { cwd, env, stdio: 'inherit' }];
}
