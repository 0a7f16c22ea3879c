import { readFile } from 'node:fs/promises';

import type { Download, Locator, Page } from '@playwright/test';

/** From Document view: opens the Export sheet and picks the named chips, such as JPEG or HD. */
export async function openExportSheet(page: Page, ...chips: string[]): Promise<Locator> {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const sheet = page.getByRole('dialog', { name: 'Export' });
  for (const name of chips) await sheet.getByRole('radio', { name, exact: true }).click();
  return sheet;
}

export function pressShare(page: Page): Promise<void> {
  return page
    .getByRole('dialog', { name: 'Export' })
    .getByRole('button', { name: 'Share' })
    .click();
}

/** The files that `act` downloads. By default it presses Share in the open Export sheet. */
export async function downloadsOf(
  page: Page,
  count = 1,
  act: () => Promise<unknown> = () => pressShare(page),
): Promise<{ name: string; bytes: Buffer }[]> {
  const downloads: Download[] = [];
  const predicate = (download: Download): boolean => downloads.push(download) === count;
  await Promise.all([page.waitForEvent('download', { predicate, timeout: 60_000 }), act()]);
  return Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  );
}
