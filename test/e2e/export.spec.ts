import { MARKER_CENTRE } from '../../dev/scenes/page';
import { seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { downloadsOf, openExportSheet, pressShare } from '../support/export-sheet';
import { isColoured, isDark, openImage, openPdf, shareOf } from '../support/pdf';
import { button, expect, setHidden, test } from './fixtures';

const MARKERS = ['#e00', '#0a0', '#00e'];
const MARKED_PAGES = MARKERS.map((marker) => ({ drawing: { marker } }));
const MARKER = { ...MARKER_CENTRE, w: 0.005, h: 0.005 };
const FOOT = { x: 0, y: 0.97, w: 1, h: 0.03 };

/** The number, from 1, of the marked page that these pixels show. */
const numberOn = (pixels) =>
  1 +
  MARKERS.findIndex(
    (_, i) => shareOf(pixels, (...rgb) => rgb[i] > 2 * rgb[(i + 1) % 3] + 60, MARKER) > 0.9,
  );

async function openDocument(page, sample) {
  const id = await seed(page, (library) => addDocument(library, { title: 'Lease', ...sample }));
  await page.goto(`/document/${id}`);
}

const temporaryFolders = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const outgoing = await root.getDirectoryHandle('outgoing', { create: true });
    return (await Array.fromAsync(outgoing.keys())).length;
  });

test('check 3: a 3-page document set to grayscale exports at HD as 3 grey pages of 3300 px', async ({
  page,
}) => {
  await openDocument(page, { pages: MARKED_PAGES });
  await button(page, 'Edit page').click();
  await page.getByRole('radio', { name: 'Grayscale' }).click();
  await page.getByRole('checkbox', { name: 'Apply to all pages' }).click();
  await button(page, 'Save').click();
  await openExportSheet(page, 'PDF', 'HD');
  const { pages } = await openPdf((await downloadsOf(page))[0].bytes);
  expect(pages).toHaveLength(3);
  for (const { images, pixels } of pages) {
    expect(images).toMatchObject([{ height: 3300 }]);
    expect(shareOf(pixels, isColoured)).toBe(0);
    expect(shareOf(pixels, isDark, MARKER)).toBe(1);
  }
});

test('check 4: a 3-page document exported as JPEG gives 3 image files', async ({ page }) => {
  await openDocument(page, { pages: MARKED_PAGES });
  await openExportSheet(page, 'JPEG');
  const files = await downloadsOf(page, 3);
  expect(files.map(({ name }) => name)).toEqual(['Lease 01.jpg', 'Lease 02.jpg', 'Lease 03.jpg']);
  expect(files.map(({ bytes }) => bytes.toString('hex', 0, 2))).toEqual(Array(3).fill('ffd8'));
  const images = await Promise.all(files.map(({ bytes }) => openImage(bytes)));
  expect(images.map(numberOn)).toEqual([1, 2, 3]);
  expect(images.map(({ height }) => height)).toEqual([2000, 2000, 2000]);
});

test('the typed name and pages make a searchable PDF of about the size promised', async ({
  page,
}) => {
  await openDocument(page, {
    pages: MARKED_PAGES.map((marked, i) => ({ ...marked, text: `Część ${i + 1}` })),
  });
  const sheet = await openExportSheet(page);
  await sheet.getByRole('textbox', { name: 'Pages' }).fill('1, 4');
  await expect(sheet.getByRole('alert')).toHaveText(/There is no page 4/);
  await expect(button(sheet, 'Share')).toBeDisabled();
  await sheet.getByRole('textbox', { name: 'Pages' }).fill('3 and 1');
  await sheet.getByRole('textbox', { name: 'Name' }).fill('Tax: 7f/x 契約 📄.pdf');
  const promise = await sheet.getByText(/^2 pages · about \d+ kB$/).textContent();

  const [{ name, bytes }] = await downloadsOf(page);
  expect(name).toBe('Tax - 7f-x 契約 📄.pdf');
  expect(Math.abs(bytes.length / 1000 / Number(promise.split(' ').at(-2)) - 1)).toBeLessThan(0.2);
  const { title, pages } = await openPdf(bytes);
  expect(title).toBe('Tax: 7f/x 契約 📄');
  expect(pages.map(({ pixels }) => numberOn(pixels))).toEqual([1, 3]);
  expect(pages.map(({ text }) => text.trim())).toEqual(['Część 1', 'Część 3']);
  expect(pages[0].millimetres.height).toBeCloseTo(279.4, 1);
  await expect(sheet).toBeHidden();

  expect(await temporaryFolders(page)).toBe(1);
  await page.reload();
  await expect.poll(() => temporaryFolders(page)).toBe(0);
});

test('the footer mark is on a free export, and gone once Premium is bought from the sheet', async ({
  page,
}) => {
  const exportedPage = async () =>
    (await openPdf((await downloadsOf(page))[0].bytes, { longEdge: 2000 })).pages[0];
  await openDocument(page);
  const sheet = await openExportSheet(page);
  await expect(sheet).toContainText('Scanned with Flatleaf');
  const free = await exportedPage();
  expect(shareOf(free.pixels, isDark, FOOT)).toBeGreaterThan(0.002);

  await openExportSheet(page);
  await button(sheet, 'Remove the footer with Premium').click();
  await button(page, 'Start 3-day free trial').click();
  await expect(sheet).not.toContainText('Scanned with Flatleaf');
  const paid = await exportedPage();
  expect(shareOf(paid.pixels, isDark, FOOT)).toBe(0);
  expect([paid.millimetres, paid.images]).toEqual([free.millimetres, free.images]);
});

test('a locked document leaves as an encrypted PDF, or as JPEG only after a warning', async ({
  page,
}) => {
  await openDocument(page, { password: 'clé-ключ', pages: [{ text: 'Salary' }] });
  await page.getByRole('textbox', { name: 'Password' }).fill('clé-ключ');
  await button(page, 'Unlock').click();
  await openExportSheet(page, 'Low');
  const [{ bytes }] = await downloadsOf(page);
  await expect(openPdf(bytes)).rejects.toThrow('No password given');
  expect((await openPdf(bytes, { password: 'clé-ключ' })).pages[0].text).toContain('Salary');

  await openExportSheet(page, 'JPEG', 'Low');
  await pressShare(page);
  await expect(page.getByText('JPEG files cannot carry a password.')).toBeVisible();
  expect(await temporaryFolders(page)).toBe(1);
  await downloadsOf(page, 1, () => button(page, 'Continue').click());
  await setHidden(page, true);
  await expect.poll(() => temporaryFolders(page)).toBe(0);
});

test('documents selected in the Library leave together, a locked one after its password', async ({
  page,
}) => {
  await seed(page, async (library) => {
    await addDocument(library, { title: 'Gas', pages: [MARKED_PAGES[0]] });
    await addDocument(library, {
      title: 'Visa',
      password: 'abcd1',
      pages: [{ ...MARKED_PAGES[1], status: 'pending' }],
    });
  });
  await page.goto('/');
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await expect(await openExportSheet(page, 'Low')).toContainText('2 documents · 2 pages');
  await pressShare(page);
  await page.getByRole('textbox', { name: 'Password' }).fill('abcd1');
  const downloads = await downloadsOf(page, 2, () => button(page, 'Continue').click());
  const files = Object.fromEntries(downloads.map(({ name, bytes }) => [name, bytes]));
  expect(numberOn((await openPdf(files['Gas.pdf'])).pages[0].pixels)).toBe(1);
  await expect(openPdf(files['Visa.pdf'])).rejects.toThrow('No password given');
  expect(numberOn((await openPdf(files['Visa.pdf'], { password: 'abcd1' })).pages[0].pixels)).toBe(
    2,
  );
});

test('a cancelled export leaves nothing; a failed one also says why; then it works', async ({
  page,
}) => {
  await openDocument(page, { pages: 2 });
  const sheet = await openExportSheet(page, 'Low');
  await page.evaluate(() => {
    const { write } = FileSystemWritableFileStream.prototype;
    FileSystemWritableFileStream.prototype.write = async function (bytes) {
      if (bytes.length > 10_000) await window.disk?.();
      return write.call(this, bytes);
    };
    const slow = new Promise((resolve) => (window.resume = resolve));
    window.disk = () => slow;
  });
  await pressShare(page);
  await expect(sheet).toContainText('0 of 2 pages');
  await button(sheet, 'Cancel').click();
  await page.evaluate(() => window.resume());
  await expect(button(sheet, 'Share')).toBeVisible();
  await expect(sheet.getByRole('alert')).toBeHidden();
  expect(await temporaryFolders(page)).toBe(0);

  await page.evaluate(() => {
    window.disk = () => Promise.reject(new DOMException('', 'QuotaExceededError'));
  });
  await pressShare(page);
  await expect(sheet.getByRole('alert')).toContainText('out of storage');
  expect(await temporaryFolders(page)).toBe(0);

  await page.evaluate(() => delete window.disk);
  expect((await openPdf((await downloadsOf(page))[0].bytes)).pages).toHaveLength(2);
});

test('Web Share gets the file, after one more tap when the first is too long ago', async ({
  page,
}) => {
  await openDocument(page);
  await openExportSheet(page, 'Low');
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'userActivation', { value: { isActive: false } });
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      window.shared = [file.name, file.type, await file.slice(0, 5).text()];
    };
  });
  await pressShare(page);
  await button(page.getByRole('dialog', { name: 'Ready to share' }), 'Share').click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(['Lease.pdf', 'application/pdf', '%PDF-']);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('Print opens the print dialog on the real pages, each on a whole A4 sheet', async ({
    page,
  }) => {
    await openDocument(page, {
      pages: [
        MARKED_PAGES[2],
        { drawing: { kind: 'receipt' } },
        { ...MARKED_PAGES[0], rotation: 90 },
      ],
    });
    await button(page, 'Print').click();
    const sheet = page.getByRole('dialog', { name: 'Print' });
    await sheet.getByRole('radio', { name: 'Low' }).click();
    await expect(button(sheet, 'Use HD')).toBeVisible();
    await page.evaluate(() => void (window.printed = new Promise((call) => (window.print = call))));
    await button(sheet, 'Print').click();
    await page.evaluate(() => window.printed);
    const { pages } = await openPdf(await page.pdf({ preferCSSPageSize: true }));
    const a4 = { width: expect.closeTo(210, 0), height: expect.closeTo(297, 0) };
    expect(pages.map(({ millimetres }) => millimetres)).toEqual([a4, a4, a4]);
    expect(pages.map(({ pixels }) => numberOn(pixels))).toEqual([3, 0, 1]);
  });
});
