import { boxCorners, FULL_FRAME, isConvex } from '@flatleaf/engine/geometry/quad';
import type { Page } from '@playwright/test';

import { givePremium, readLibrary, seed, setStored, setSwitches } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { downloadsOf, openExportSheet } from '../support/export-sheet';
import { isColoured, isDark, openImage, openPdf, shareOf } from '../support/pdf';
import { deskPhoto, flatPage } from '../support/photos';
import { finishedScan, importPhotos } from '../support/scanning';
import { button, expect, test } from './fixtures';

const photo = (options = {}) => deskPhoto({ width: 600, height: 800, ...options }).bytes;
const radio = (page: Page, name: string) => page.getByRole('radio', { name });

test.beforeEach(({ page }) => setStored(page, 'settings', { autoShutter: false }));

test('backing out at each step leaves no empty page and keeps the earlier ones', async ({
  page,
}) => {
  await page.goto('/scan');
  await button(page, 'Take photo').click();
  await button(page, 'Retake').click();
  await button(page, 'Done').click();
  await expect(page.getByText('No documents yet.')).toBeVisible();

  await button(page, 'Scan').click();
  await button(page, 'Take photo').click();
  await button(page, 'Keep page').click();
  await button(page, 'Done').click();
  await button(page, 'Add pages').click();
  await page.getByText('Scan with the camera').click();
  await button(page, 'Take photo').click();
  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  expect((await finishedScan(page)).pages).toMatchObject([{ status: 'ready' }]);
});

test('bad images are named with their cause, and the good ones come in upright', async ({
  page,
}) => {
  const huge = Buffer.from(flatPage({ longEdge: 100 }).bytes);
  huge.writeUInt32BE(20_000, 16);
  huge.writeUInt32BE(20_000, 20);
  await page.goto('/scan?folder=Bills');
  await importPhotos(page, {
    'empty.jpg': new Uint8Array(),
    'first.jpg': photo(),
    'cut.jpg': photo().subarray(0, 5000),
    'skipped.jpg': photo(),
    'notes.jpg': Buffer.from('Buy milk'),
    'upside down.jpg': deskPhoto({ pose: { turn: 178 } }).bytes,
    'huge.png': huge,
  });
  for (const [number, action] of [
    [2, 'Keep page'],
    [4, 'Skip'],
    [6, 'Keep page'],
  ] as const) {
    await expect(page.getByText(`Photo ${number} of 7`)).toBeVisible();
    await button(page, action).click();
  }
  const report = page.getByRole('dialog', { name: '4 photos could not be imported' });
  await expect(report).toContainText(
    /empty\.jpg: .*empty.*cut\.jpg: .*damaged.*notes\.jpg: .*not a.*huge\.png: .*250 megapixels/s,
  );

  const { door, pages } = await finishedScan(page);
  expect(pages.map(({ rotation }) => rotation)).toEqual([0, 180]);
  expect((await door.load()).folder).toBe('Bills');
});

test('the outline moves by finger and by key but never crosses, and a filter goes on all pages', async ({
  page,
}) => {
  const pages = [{ drawing: { marker: '#f00' } }, {}];
  const id = await seed(page, (library) => addDocument(library, { pages }));
  const [, second] = (await finishedScan(page)).pages;
  await page.goto(`/document/${id}/edit?page=${second.id}`);
  const handle = (name: string) => page.getByRole('slider', { name });
  await handle('Top left corner').dragTo(handle('Bottom right corner'), { steps: 8 });
  await expect(handle('Top left corner')).toHaveAttribute('aria-valuenow', /^4\d$/);
  await button(page, 'Full frame').click();
  for (let step = 0; step < 5; step++) await handle('Left edge').press('ArrowRight');
  await button(page, 'Rotate').click();
  await expect(handle('Top edge')).toHaveAttribute('aria-valuenow', '5');

  await radio(page, 'Grayscale').click();
  await expect(page.getByRole('img', { name: 'The page as it will be saved' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Apply to all pages' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();

  const { door, pages: after } = await finishedScan(page);
  expect(after).toMatchObject([
    { colourMode: 'grayscale', rotation: 0, corners: FULL_FRAME },
    {
      colourMode: 'grayscale',
      rotation: 90,
      corners: [{ x: expect.closeTo(0.05), y: 0 }, {}, {}, { x: expect.closeTo(0.05), y: 1 }],
    },
  ]);
  expect(isConvex(after[1].corners)).toBe(true);
  expect(shareOf(await openImage(await door.read(after[0].processedPath)), isColoured)).toBe(0);
});

test('retaking a marked page asks first, keeps its place and clears its marks and text', async ({
  page,
}) => {
  const marks = [
    {
      kind: 'highlight',
      id: 'mark',
      pageId: 'marked',
      colour: '#FDE047',
      width: 0.03,
      points: FULL_FRAME,
    },
  ];
  const pages = [{ id: 'marked', text: 'old words', marks }, { id: 'other' }];
  const id = await seed(page, (library) => addDocument(library, { pages }));
  await page.goto(`/document/${id}`);
  await button(page, 'Edit page').click();
  await button(page, 'Retake').click();
  await button(page.getByRole('dialog', { name: 'Retake this page?' }), 'Retake').click();
  await importPhotos(page, { 'again.jpg': photo() });
  await button(page, 'Keep page').click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  expect((await finishedScan(page)).pages).toMatchObject([
    { id: 'marked', status: 'ready', marks: [], textPath: null },
    { id: 'other' },
  ]);
});

test('with no camera and little storage, the screen says both', async ({ page }) => {
  await setSwitches(page, { camera: 'device' });
  await page.addInitScript(() => {
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.storage.estimate = async () => ({ quota: 1e9, usage: 1e9 - 99e6 });
  });
  await page.goto('/scan');
  await expect(page.getByText('No camera found')).toBeVisible();
  await expect(page.getByText('Less than 100 MB of storage is free.')).toBeVisible();
  await expect(button(page, 'Import from photos')).toBeEnabled();
});

test('batch mode is behind the paywall, and a purchase lands in it', async ({ page }) => {
  await page.goto('/scan');
  await radio(page, 'Batch').click();
  await expect(button(page, 'Start 3-day free trial')).toBeVisible();
  await page.goBack();
  await expect(radio(page, 'Single')).toBeChecked();

  await radio(page, 'Batch').click();
  await button(page, 'Start 3-day free trial').click();
  await expect(radio(page, 'Batch')).toBeChecked();
  await button(page, 'Colour mode: Colour').click();
  await radio(page, 'Black and white').click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('heading')).toHaveText('1 page');
  await button(page, 'Done').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  expect((await finishedScan(page)).pages).toMatchObject([{ status: 'ready', colourMode: 'bw' }]);
});

test('a 46-page batch that is killed part-way finishes whole', async ({ page, context }) => {
  const photos = Array.from({ length: 46 }, (_, i) => [
    `${i}.jpg`,
    photo({ width: 120 + i, height: 160 }),
  ]);
  await givePremium(page);
  await page.goto('/scan');
  // From the twelfth page on the queue hangs, so the kill comes part-way on any machine.
  await page.evaluate(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    let started = 0;
    navigator.locks.request = (name, work) =>
      request(
        name,
        name.startsWith('page/') && ++started >= 12 ? () => new Promise(() => {}) : work,
      );
  });
  await radio(page, 'Batch').click();
  await importPhotos(page, Object.fromEntries(photos));
  await expect(page.getByRole('heading')).toHaveText('46 pages', { timeout: 90_000 });
  await button(page, 'Done').click();
  await expect(page.getByText('Page 1 of 46')).toBeVisible();
  const library = await readLibrary(page);
  const killed = await library.open((await library.shelf.ids())[0]).load();
  expect(killed.pages.at(-1).status).toBe('pending');
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/');
  const { door, pages } = await finishedScan(restarted, 150_000);
  expect(pages.map(({ status }) => status)).toEqual(Array(46).fill('ready'));
  for (const [i, { originalPath }] of pages.entries()) {
    expect((await openImage(await door.read(originalPath))).width).toBe(120 + i);
  }
});

test('both sides of an ID card come out on one sheet at true size', async ({ page }) => {
  const corners = boxCorners({ x: 0.1, y: 0.3, w: 0.8, h: (0.8 * 0.75 * 54) / 85.6 });
  const side = (number: number) => photo({ corners, desk: 'slate', page: { number } });
  await givePremium(page);
  await page.goto('/scan');
  await radio(page, 'ID card').click();
  await importPhotos(page, { 'front.jpg': side(1) });
  await button(page, 'Keep front').click();
  await button(page, 'Done').click();
  await button(page, 'Scan the back').click();
  await importPhotos(page, { 'back.jpg': side(2) });
  await button(page, 'Rotate').click();
  await button(page, 'Keep card').click();
  await button(page, 'Done').click();

  await button(page, 'Edit page').click();
  await radio(page, 'Back side').click();
  for (let turn = 0; turn < 3; turn++) await button(page, 'Rotate').click();
  await button(page, 'Save').click();
  await openExportSheet(page);
  const [{ bytes }] = await downloadsOf(page);
  const { pages } = await openPdf(bytes, { longEdge: 2794 });

  expect(pages).toHaveLength(1);
  const [{ millimetres, pixels }] = pages;
  expect(millimetres).toEqual({
    width: expect.closeTo(215.9, 0),
    height: expect.closeTo(279.4, 0),
  });
  for (const top of [0, 0.5]) {
    const inked = (count: number, strip: (at: number) => object) =>
      Array.from(
        { length: count },
        (_, i) => shareOf(pixels, isDark, { x: 0, y: top, w: 1, h: 0.5, ...strip(i) }) > 0,
      );
    const across = inked(pixels.width, (i) => ({ x: i / pixels.width, w: 0.5 / pixels.width }));
    const down = inked(pixels.height / 2, (i) => ({
      y: top + i / pixels.height,
      h: 0.5 / pixels.height,
    }));
    const span = (line: boolean[]) => (line.lastIndexOf(true) - line.indexOf(true)) / 10;
    // Each side is drawn with a thin rim to cut along.
    expect(Math.abs(span(across) - 85.6)).toBeLessThan(1);
    expect(Math.abs(span(down) - 54)).toBeLessThan(1);
  }
});
