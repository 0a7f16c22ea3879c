import { givePremium, readDisk, seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { button, expect, test } from './fixtures';
import { downloadArchive, restore } from './library-steps';

test('a backup brings the library to a new device, still locked and without Premium', async ({
  page,
  context,
}) => {
  await seed(page, async (library) => {
    await addDocument(library, { title: 'Lease', pages: 2 });
    await addDocument(library, { title: 'Passport', password: 'abcd1' });
  });
  await givePremium(page);
  await page.goto('/settings');
  await button(page, /^Backup and restore/).click();
  const archive = await downloadArchive(page);
  await expect(page.getByText('Backup of 2 documents created.')).toBeVisible();

  const { origin } = new URL(page.url());
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/backup');
  await restore(page, archive);
  await expect(page.getByText('2 documents restored.')).toBeVisible();
  await restore(page, archive);
  await expect(page.getByText('2 documents were already here.')).toBeVisible();
  expect([...(await readDisk(page)).keyValue.values()].join()).not.toContain('lifetime');

  await button(page, 'Back').click();
  await expect(button(page, /^Lease, 2 pages/)).toHaveCount(1);
  await button(page, /^Passport,.*Locked/).click();
  await page.getByLabel('Password', { exact: true }).fill('abcd1');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});

test('a damaged or foreign file is refused with the reason', async ({ page }) => {
  await seed(page, (library) => addDocument(library));
  await page.goto('/backup');
  await restore(page, (await downloadArchive(page)).subarray(0, -50));
  await expect(
    page.getByText('This backup is damaged or cut off. Nothing was changed.'),
  ).toBeVisible();
  await restore(page, Buffer.from('Holiday plans'));
  await expect(page.getByText('This file is not a Flatleaf backup.')).toBeVisible();
});
