import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const found = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium is missing: put it on PATH or set CHROMIUM_PATH.');
  return found;
}

export function chromiumOptions(args: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...args] };
}
