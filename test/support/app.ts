import { execSync, spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { listen } from '@flatleaf/server/listen';
import type { BrowserContextOptions } from '@playwright/test';
import express from 'express';

import { expoCommand } from '../../dev/expo-cli';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
} satisfies BrowserContextOptions;

type Site = { url: string; close: () => Promise<void> };

/** Builds the dev entry for the web and serves it, unless APP_URL names one that is running. */
export async function serveApp(): Promise<Site> {
  if (process.env.APP_URL) return { url: process.env.APP_URL, close: async () => undefined };

  execSync('npm run --silent build:engine', { stdio: 'inherit' });
  const [command, args, options] = expoCommand(['export', '--platform', 'web', '--no-minify']);
  const build = spawnSync(command, args, { ...options, stdio: 'pipe', encoding: 'utf8' });
  if (build.status !== 0)
    throw new Error(`The app does not build:\n${build.stdout}${build.stderr}`);

  return serveWebBuild('dev/dist');
}

export async function serveWebBuild(folder: string): Promise<Site> {
  const root = fileURLToPath(new URL(`../../${folder}`, import.meta.url));
  const site = express()
    .use(express.static(root, { immutable: true, maxAge: '1h', index: false }))
    .use((_, response) => response.sendFile('index.html', { root }));
  const { url, close } = await listen(site, '127.0.0.1', 0);
  return { url, close: () => close(0) };
}
