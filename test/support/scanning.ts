import { expect, type Page } from '@playwright/test';

import type { Door, Page as StoredPage } from '../../apps/mobile/lib/features/documents/types';
import { readLibrary } from './browser-storage';
import { chooseFiles } from './choose-file';

/** Picks these files, by name, with the camera's import button or the one that is named. */
export async function importPhotos(
  page: Page,
  photos: Record<string, Uint8Array>,
  buttonName = 'Import from photos',
): Promise<void> {
  const files = Object.entries(photos).map(([name, bytes]) => ({
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(bytes),
  }));
  await chooseFiles(page, buttonName, files);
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
