import { distance } from '@flatleaf/engine/geometry/quad';

import { MARKER_CENTRE } from '../../dev/scenes/page';
import { givePremium, readLibrary, setSwitches } from '../support/browser-storage';
import { chromiumOptions } from '../support/chromium';
import { createFakeCamera, type FakeCamera } from '../support/fake-camera';
import { openImage } from '../support/pdf';
import { deskPhoto } from '../support/photos';
import { finishedScan, importPhotos } from '../support/scanning';
import { test as base, button, expect } from './fixtures';

// These run on expo-camera itself, with Chromium's fake video device behind it.
const test = base.extend<object, { camera: FakeCamera }>({
  camera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const camera = createFakeCamera({ width: 720, height: 960 });
      await use(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ camera }, use) =>
    use(chromiumOptions([...camera.args, '--deny-permission-prompts'])),
  permissions: ['camera'],
});

test.beforeEach(({ camera }) => void camera.show({ page: null }));

test('check 1: a fresh install is empty, and one scanned page makes one document', async ({
  page,
  camera,
}) => {
  await page.goto('/');
  await expect(
    page.getByText('No documents yet. Tap Scan to start.', { exact: true }),
  ).toBeVisible();
  await button(page, 'Scan').click();
  camera.show({});
  await button(page, 'Keep page').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Scan \d{4}-.*, 1 page /)).toHaveCount(1);
});

test('check 2: a sheet held still is shot within 2 s, and the outline matches it', async ({
  page,
  camera,
}) => {
  const truth = camera.show({ pose: { turn: 7, tilt: 18 } });
  await page.clock.install();
  await page.goto('/scan');
  await button(page, 'Retake').waitFor();

  // The app's clock now moves only when told to, so the time holds on a loaded machine too.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.evaluate(() => {
    navigator.vibrate = () => Boolean((document.body.dataset.shot = 'felt'));
  });
  await button(page, 'Retake').click();
  let elapsed = 0;
  for (; elapsed <= 2000 && !(await page.locator('[data-shot]').count()); elapsed += 100) {
    await page.clock.runFor(100);
    await page.waitForTimeout(400);
  }
  expect(elapsed).toBeGreaterThanOrEqual(1000);
  expect(elapsed).toBeLessThanOrEqual(2000);
  await page.clock.resume();

  await button(page, 'Keep page').click();
  const { door, pages } = await finishedScan(page);
  for (const [i, corner] of pages[0].corners.entries())
    expect(distance(corner, truth[i])).toBeLessThan(0.01);
  const { width, height } = await openImage(await door.read(pages[0].originalPath));
  expect([width, height], 'the camera’s full size').toEqual([720, 960]);
});

test('the shutter says why it waits, never fires out of focus, and shoots a lying page once', async ({
  page,
  camera,
}) => {
  await givePremium(page);
  await page.goto('/scan');
  await page.getByRole('radio', { name: 'Batch' }).click();
  const guidance = page.getByRole('status');
  await expect(guidance).toHaveText('Point the camera at a page');
  camera.show({ pose: { fill: 0.4 } });
  await expect(guidance).toHaveText('Move closer');
  camera.show({ blur: 4 });
  await expect(guidance).toHaveText('Out of focus');
  await page.waitForTimeout(2500);
  await expect(page.getByRole('heading')).toHaveText('Camera');

  camera.show({});
  await expect(guidance).toHaveText('Ready for the next page');
  await page.waitForTimeout(10_000);
  await expect(page.getByRole('heading')).toHaveText('1 page');

  await page.getByRole('switch', { name: 'Auto shutter' }).click();
  await button(page, 'Undo last page').click();
  await expect(page.getByRole('heading')).toHaveText('Camera');
  await expect.poll(async () => (await readLibrary(page)).shelf.ids()).toEqual([]);
});

for (const frames of ['live', 'phone'] as const) {
  test(`five similar pages give exactly five, in order, with ${frames} frames`, async ({
    page,
    camera,
  }) => {
    const markers = ['#f00', '#0f0', '#00f', '#f0f', '#0ff'];
    await givePremium(page);
    await setSwitches(page, { frames });
    await page.goto('/scan');
    await page.getByRole('radio', { name: 'Batch' }).click();
    for (const [i, marker] of markers.entries()) {
      // Each lies just where the last did, so the outline is never lost between them.
      camera.show({ page: { number: i + 1, marker } });
      await expect(page.getByRole('heading')).toContainText(`${i + 1} page`);
      await page.waitForTimeout(2200);
    }
    await button(page, 'Done').click();
    await expect(page.getByText('Page 1 of 5')).toBeVisible();

    const { door, pages } = await finishedScan(page);
    const found = pages.map(async ({ processedPath }) => {
      const { data, width, height } = await openImage(await door.read(processedPath));
      const at =
        4 * (Math.round(MARKER_CENTRE.y * height) * width + Math.round(MARKER_CENTRE.x * width));
      return `#${[0, 1, 2].map((channel) => (data[at + channel] > 128 ? 'f' : '0')).join('')}`;
    });
    expect(await Promise.all(found)).toEqual(markers);
  });
}

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('the screen says so, import still works, and allowing it brings the camera', async ({
    page,
    context,
  }) => {
    await page.goto('/scan');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await expect(button(page, 'Take photo')).toBeDisabled();
    await importPhotos(page, { 'letter.jpg': deskPhoto({ width: 600, height: 800 }).bytes });
    await button(page, 'Keep page').click();
    await expect(page.getByRole('heading')).toHaveText('1 page');

    await context.grantPermissions(['camera']);
    await button(page, 'Retry').click();
    await expect(button(page, 'Take photo')).toBeEnabled();
  });
});
