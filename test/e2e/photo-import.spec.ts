import { givePremium, setStored } from '../support/browser-storage';
import { deskPhoto } from '../support/photos';
import { finishedScan, importPhotos } from '../support/scanning';
import { button, expect, test } from './fixtures';

const { bytes } = deskPhoto({ width: 300, height: 400 });
const PHOTOS = { 'a.jpg': bytes, 'b.jpg': bytes, 'c.jpg': bytes };

test('photos picked in the Library are all kept at once with Premium, and some get a filter', async ({
  page,
}) => {
  await setStored(page, 'settings', { autoRecognise: false });
  await page.goto('/');
  await importPhotos(page, PHOTOS, 'Import photos');
  await button(page, 'Keep all').click();
  await button(page, 'Start 3-day free trial').click();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();

  await button(page, 'Reorder').click();
  for (const name of ['Page 1', 'Page 3']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Filter').click();
  await button(page, 'Black and white').click();
  await expect
    .poll(async () => (await finishedScan(page)).pages.map(({ colourMode }) => colourMode))
    .toEqual(['bw', 'color', 'bw']);
});

test.describe('in the middle of a batch import', () => {
  test.beforeEach(async ({ page }) => {
    await givePremium(page);
    await setStored(page, 'settings', { autoShutter: false });
    await page.goto('/scan');
    // The second photo is not read until the test lets it be.
    await page.evaluate(() => {
      const [address, read] = [URL.createObjectURL, window.fetch];
      const gate = new Promise((resolve) => (window.readOn = resolve));
      let held;
      URL.createObjectURL = (file) =>
        file.name === 'b.jpg' ? (held = address(file)) : address(file);
      window.fetch = (url, init) => (url === held ? gate.then(() => read(url)) : read(url, init));
    });
    await page.getByRole('radio', { name: 'Batch' }).click();
    await importPhotos(page, PHOTOS);
    await expect(page.getByRole('progressbar', { name: 'Importing photos' })).toBeVisible();
    await expect(page.getByRole('heading')).toHaveText('2 pages');
  });

  test('Done opens the document only once it has every photo', async ({ page }) => {
    await button(page, 'Done').click();
    const firstShown = page.getByText(/^Page \d of \d$/).textContent();
    await page.evaluate(() => window.readOn());
    expect(await firstShown).toBe('Page 1 of 3');
  });

  test('closing the camera asks, and leaves out the rest', async ({ page }) => {
    await button(page, 'Close camera').click();
    await button(page, 'Stop').click();
    await page.evaluate(() => window.readOn());
    await expect(button(page, 'Scan')).toBeVisible();
    expect((await finishedScan(page)).pages).toHaveLength(2);
  });
});
