import { boxCorners } from '@flatleaf/engine/geometry/quad';

import { givePremium, readDisk, readLibrary, seed, setStored } from '../support/browser-storage';
import { addDocument, wordsOf } from '../support/documents';
import { downloadsOf, openExportSheet } from '../support/export-sheet';
import { openPdf } from '../support/pdf';
import { flatPage } from '../support/photos';
import { button, expect, test } from './fixtures';
import { goTo, storedPages } from './library-steps';

const OFFLINE = /ERR_INTERNET_DISCONNECTED/;

/** A run of words that is printed on the first generated page. */
const [PHRASE] = /([a-z]+ ){4}[a-z]+/.exec(flatPage({ number: 1, longEdge: 100 }).text);

/** An outline round the bare corner of a page. */
const BLANK = { corners: boxCorners({ x: 0, y: 0, w: 0.04, h: 0.04 }) };

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const usedToday = (page, count) =>
  setStored(page, 'entitlement', {
    premium: false,
    plan: 'none',
    expiresAt: null,
    freeOcrUsedToday: count,
    // The day only moves forward, so midnight cannot reset this.
    ocrDay: '2999-01-01',
  });
const packFiles = async (page) =>
  [...(await readDisk(page)).files.keys()].filter((path) => path.startsWith('packs/'));

async function open(page, sample, screen = '') {
  const id = await seed(page, (library) => addDocument(library, { title: 'Lease', ...sample }));
  await page.goto(`/document/${id}${screen}`);
  return id;
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('check 5: with 3 recognitions used the paywall opens, and as Premium the text appears', async ({
  page,
}) => {
  await usedToday(page, 3);
  await open(page, { pages: 1 });
  await button(page, /^Recognise text/).click();
  await expect(page.getByText('You have used today’s 3 free text recognitions.')).toBeVisible();
  await button(page, 'Start 3-day free trial').click();
  await expect(page.getByText(PHRASE)).toBeVisible();
});

test('check 6: offline, a page is recognised, selected, copied and exported', async ({
  page,
  context,
  expectedInConsole,
}) => {
  // The browser asks for the tab's icon at each screen. The app itself must ask for nothing.
  expectedInConsole.push(OFFLINE);
  const failed = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  const parts = ['worker', 'pdf-writer', 'tesseract', 'tesseract-wasm', 'english-pack'].map(
    (name) =>
      page.waitForEvent('requestfinished', (request) => request.url().includes(`/${name}.`)),
  );
  await open(page, { pages: 1 });
  await Promise.all(parts);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  await button(page, 'Recognise text').click();
  await expect(page.getByText('3 of 3 free recognitions left today')).toBeVisible();
  await button(page, 'Recognise text').click();
  await page.getByText(PHRASE).dblclick({ position: { x: 8, y: 8 } });
  const selected = await page.evaluate(() => getSelection().toString());
  expect(selected).toMatch(/^\w+$/);
  await page.keyboard.press('ControlOrMeta+c');
  expect(await clipboard(page)).toBe(selected);

  await button(page, 'Copy all').click();
  await expect.poll(() => clipboard(page)).toContain(PHRASE);

  await button(page, 'Back').click();
  await openExportSheet(page, 'Low');
  const [{ bytes }] = await downloadsOf(page);
  expect((await openPdf(bytes)).pages[0].text).toContain(PHRASE);
  expect(failed.filter((url) => url.startsWith('http'))).toEqual([]);
});

test('a blank page says so, and uses no recognition', async ({ page }) => {
  await open(page, { pages: [BLANK] }, '/text');
  await button(page, 'Recognise text').click();
  await expect(page.getByText('No text found on this page.', { exact: true })).toBeVisible();
  await button(page, 'Read again').click();
  await expect(page.getByText('3 of 3 free recognitions left today')).toBeVisible();
});

test('the last free run can be cancelled, and finished after a restart', async ({ page }) => {
  await usedToday(page, 2);
  const id = await open(page, { pages: Array(5).fill({ drawing: { kind: 'receipt' } }) }, '/text');
  await expect(page.getByText('1 of 3 free recognitions left today')).toBeVisible();
  await button(page, 'Recognise text').click();
  await expect(button(page, 'Cancel')).toBeVisible();
  // Pressed from inside the page, so that a slow machine cannot miss the moment.
  await page.waitForFunction(() => {
    const buttons = [...document.querySelectorAll('button')];
    if (!buttons.some(({ ariaLabel }) => ariaLabel === 'Copy page 1')) return false;
    buttons.find(({ textContent }) => textContent === 'Cancel').click();
    return true;
  });
  await expect(page.getByText('Finishing this run uses no recognition')).toBeVisible();

  await page.goto(`/document/${id}`);
  await button(page, 'Recognise text').click();
  await button(page, /^Read \d more page/).click();
  await button(page, 'Read again').click();
  expect((await storedPages(page, id)).filter(({ textPath }) => textPath)).toHaveLength(5);
  await expect(page.getByText('No free recognitions left today')).toBeVisible();
  await button(page, 'Read again in English').click();
  await expect(page).toHaveURL(/paywall/);
});

test('redacted words are not shown or sent, and a locked document asks first', async ({ page }) => {
  const text = 'Tenant Okonkwo pays';
  const marks = [
    { kind: 'redaction', id: 'r', pageId: 'p', corners: boxCorners(wordsOf(text)[1].box) },
  ];
  await open(page, { pages: [{ text, marks }, { text: 'monthly' }], password: 'abcd1' }, '/text');
  await page.getByLabel('Password', { exact: true }).fill('abcd1');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Tenant pays')).toBeVisible();

  await button(page, 'Share text').click();
  await expect(page.getByText('Text cannot carry a password.')).toBeVisible();
  const [{ name, bytes }] = await downloadsOf(page, 1, () => button(page, 'Continue').click());
  expect([name, String(bytes)]).toEqual(['Lease.txt', 'Tenant pays\n\nmonthly']);
  await button(page, 'Copy page 1').click();
  await button(page, 'Continue').click();
  await expect.poll(() => clipboard(page)).toBe('Tenant pays');
});

test('a pack needs internet once, a cut download is not installed, and Retry works', async ({
  page,
  context,
  backend,
  expectedInConsole,
}) => {
  expectedInConsole.push(OFFLINE);
  await givePremium(page);
  const id = await open(page, { pages: [{ text: 'earlier' }] }, '/text');
  await expect(page.getByText('earlier')).toBeVisible();
  await context.setOffline(true);
  await button(page, /^English/).click();
  await expect(page.getByRole('radio')).toHaveCount(21);
  await expect(page.getByRole('radio', { name: 'On this device' })).toHaveText([/English/]);
  await page.getByLabel('Search languages').fill('deut');
  await page.getByRole('radio').click();
  await expect(page.getByText('Language pack needs internet once.', { exact: true })).toBeVisible();

  await context.setOffline(false);
  const url = `${backend.url}/language-packs/deu`;
  const body = Buffer.from(await (await fetch(url)).arrayBuffer()).subarray(0, 500_000);
  await page.route(url, (route) => route.fulfill({ body }), { times: 1 });
  await button(page, 'Retry').click();
  await expect(page.getByText('The download did not arrive whole')).toBeVisible();
  expect(await packFiles(page)).toEqual([]);

  await button(page, 'Retry').click();
  await expect(page.getByText(PHRASE)).toBeVisible();
  await expect(button(page, /^German.*On this device/)).toBeVisible();
  expect(await (await readLibrary(page)).details(id)).toMatchObject({ ocrLanguage: 'deu' });
});

test.describe('on a Norwegian phone', () => {
  test.use({ locale: 'nb-NO' });

  test('the language is the device’s, and a pack that the server lacks says so', async ({
    page,
  }) => {
    await page.route('**/language-packs', (route) => route.fulfill({ json: { packs: [] } }));
    await open(page, { pages: 1 }, '/text');
    await button(page, 'Recognise text').click();
    await expect(page.getByText('The server has no Norwegian language pack.')).toBeVisible();
  });

  test('Settings says that idle reading waits for the pack', async ({ page }) => {
    await givePremium(page);
    await page.goto('/settings');
    await expect(page.getByText('Starts once Norwegian is downloaded')).toBeVisible();
  });
});

test('Settings downloads, cancels and removes packs', async ({ page }) => {
  await page.goto('/settings');
  await button(page, /^Languages/).click();
  await page.route('**/language-packs/pol', () => {});
  await button(page, 'Download Polish').click();
  await expect(page.getByText(/^0 B of [\d.]+ MB$/)).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, 'Download French').click();
  await button(page, 'Remove French').click();
  expect(await packFiles(page)).toEqual(['packs/fra.traineddata.gz', 'packs/fra.whole']);
  await button(page, 'Remove').click();
  await expect(button(page, 'Download French')).toBeVisible();
  expect(await packFiles(page)).toEqual([]);
});

test('with Premium and the switch on, new pages become searchable by themselves', async ({
  page,
}) => {
  await givePremium(page);
  await seed(page, (library) => addDocument(library, { title: 'Lease' }));
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Read new pages' }).click();
  await goTo(page, 'Library');
  await button(page, 'Search').click();
  await page.getByLabel('Search titles and text').fill(PHRASE);
  await expect(button(page, /^Lease/)).toContainText(PHRASE);
});
