import { expect, type Page } from '@playwright/test';

import type { Door, Page as StoredPage } from '../../apps/mobile/lib/features/documents/types';
import { readLibrary } from './browser-storage';

/** Picks these files, by name, with the camera's import button. */
export async function importPhotos(page: Page, photos: Record<string, Uint8Array>): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import from photos' }).click();
  const files = Object.entries(photos).map(([name, bytes]) => ({
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(bytes),
  }));
  await (await chooser).setFiles(files);
}

/** The library's only document, once none of its pages is pending. */
export async function finishedScan(
  page: Page,
  timeout = 60_000,
): Promise<{ door: Door; pages: StoredPage[] }> {
  let scan!: { door: Door; pages: StoredPage[] };
  await expect(async () => {
    const library = await readLibrary(page);
    const ids = await library.shelf.ids();
    expect(ids).toHaveLength(1);
    const door = library.open(ids[0]);
    scan = { door, pages: (await door.load()).pages };
    expect(scan.pages.map(({ status }) => status)).not.toContain('pending');
  }).toPass({ timeout, intervals: [500, 1000, 3000] });
  return scan;
}
