import { receivedFaxes, setFaxSwitches } from '../../dev/backend/controls';
import { TEST_NUMBERS } from '../../dev/backend/test-numbers';
import { seed } from '../support/browser-storage';
import { createDatabase } from '../support/database';
import { addDocument } from '../support/documents';
import { downloadsOf } from '../support/export-sheet';
import { faxField, newestFax, openFaxForm, sendFaxTo } from '../support/faxing';
import { findLeaks } from '../support/leaks';
import { isColoured, isDark, openImage, openPdf, shareOf } from '../support/pdf';
import { onlyFaxAt, parcels, reaches, status } from './fax-steps';
import { button, expect, test } from './fixtures';

test.beforeEach(async ({ page, backend }) => {
  await page.clock.install();
  await setFaxSwitches(backend.url, { sendingMs: 0 });
});

const withRealServer = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern.
  async databaseUrl({}, use) {
    const database = await createDatabase();
    await use(database.url);
    await database.drop();
  },
});

for (const [server, check] of Object.entries({ fake: test, real: withRealServer })) {
  check(
    `check 9: a 2-page fax goes queued, sending, delivered (${server} server)`,
    async ({ page, backend }) => {
      await setFaxSwitches(backend.url, { sendingMs: 600_000 });
      await openFaxForm(page, { pages: 2 }, false);
      // Another tab's upload comes first, which keeps this one queued for long enough to be seen.
      await page.evaluate(() => {
        void navigator.locks.request('fax-upload', () => new Promise((go) => (window.letGo = go)));
      });
      await faxField(page, 'Cover note').fill('Signed as agreed.\nMit Grüßen');
      await faxField(page, 'Your name').fill('Zoë Ward');
      await expect(page.getByText('2 pages + cover sheet')).toBeVisible();
      await sendFaxTo(page);
      await expect(page.getByText('These pages will leave your device')).toBeVisible();
      await button(page, 'Send fax').click();

      await expect(status(page, 'Queued')).toBeVisible();
      await page.evaluate(() => window.letGo());
      await expect(status(page, 'Sending')).toBeVisible();
      await setFaxSwitches(backend.url, { sendingMs: 0 });
      await reaches(page, 'Delivered');
      await expect.poll(() => parcels(page)).toEqual([]);

      const fax = await onlyFaxAt(backend);
      const sheet = { images: [{ oneBit: true, height: 2000 }] };
      expect(fax).toMatchObject({
        toNumber: TEST_NUMBERS.delivered,
        coverNote: 'Signed as agreed.\nMit Grüßen',
        senderName: 'Zoë Ward',
        pages: [sheet, sheet],
      });
      const [{ bytes }] = await downloadsOf(page, 1, () =>
        button(page, /^Share confirmation/).click(),
      );
      const { pages } = await openPdf(bytes);
      expect(pages).toHaveLength(1);
      for (const fact of ['Delivered', '+1 202 555 0100', 'Lease', '2 pages', fax.serverJobId]) {
        expect(pages[0].text).toContain(fact);
      }
    },
  );
}

test('check 11: the number 12 disables Send, with a message', async ({ page }) => {
  await openFaxForm(page);
  const number = faxField(page, 'Fax number');
  await number.fill('12');
  await expect(page.getByRole('alert')).toContainText('Invalid fax number');
  await expect(button(page, 'Send')).toBeDisabled();

  await number.clear();
  await button(page, 'Country: United States, +1').click();
  await page.getByLabel('Search by name or code').fill('kingdom');
  await page.getByRole('radio', { name: /United Kingdom/ }).click();
  await number.pressSequentially('02079460958');
  await expect(number).toHaveValue('020 7946 0958');
  await expect(page.getByText('Will be sent to +44 20 7946 0958')).toBeVisible();
  await number.fill('Fax: +49 (0)30 23125-000');
  await expect(button(page, 'Country: Germany, +49')).toBeVisible();
  await expect(button(page, 'Send')).toBeEnabled();
});

test('a refusal shows its reason, also on the Library, and Retry sends the fax', async ({
  page,
  backend,
  expectedInConsole,
}) => {
  expectedInConsole.push(/status of 422/);
  await setFaxSwitches(backend.url, { refuseWith: 'The line is closed today.' });
  await openFaxForm(page);
  await sendFaxTo(page);
  await expect(newestFax(page)).toContainText('The line is closed today.');

  await page.goto('/');
  await expect(page.getByText('A fax failed.')).toBeVisible();
  await button(page, 'View').click();
  await setFaxSwitches(backend.url, { refuseWith: null });
  await button(page, /^Retry/).click();
  await expect(status(page, 'Delivered')).toBeVisible();
  await onlyFaxAt(backend);

  await button(page, /^Remove:/).click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No faxes yet')).toBeVisible();
});

test('over 50 pages it says so and offers a range, and the preview is what is sent', async ({
  page,
  backend,
}) => {
  const corners = [
    [0.1, 0.1],
    [0.4, 0.1],
    [0.4, 0.3],
    [0.1, 0.3],
  ].map(([x, y]) => ({ x, y }));
  const marked = {
    id: 'last',
    rotation: 270,
    marks: [{ kind: 'redaction', id: 'r', pageId: 'last', corners }],
  };
  await openFaxForm(page, { pages: [...Array(50).fill({}), marked] });
  await faxField(page, 'Fax number').fill('202 555 0100');
  await expect(page.getByText('at most 50 pages, and this one has 51')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'Use pages 1-50').click();
  await expect(button(page, 'Send')).toBeEnabled();

  await faxField(page, 'Pages').fill('1, 51');
  const picture = button(page, 'Preview of page 51').locator('img');
  const preview = await openImage(
    await picture.evaluate(async ({ src }) => (await fetch(src)).bytes()),
  );
  await button(page, 'Send').dblclick();
  await expect(status(page, 'Delivered')).toBeVisible();
  const { pages } = await onlyFaxAt(backend);
  expect(pages).toHaveLength(2);
  for (const pixels of [preview, pages[1].pixels]) {
    expect(shareOf(pixels, isDark, { x: 0.62, y: 0.72, w: 0.2, h: 0.15 })).toBe(1);
    expect(shareOf(pixels, isDark)).toBeLessThan(0.2);
    expect(shareOf(pixels, isColoured)).toBe(0);
  }
});

test('a locked document asks first, leaves nothing readable, and needs its password for Retry', async ({
  page,
  backend,
}) => {
  const unlock = async () => {
    await page.getByLabel('Password', { exact: true }).fill('abcd1');
    await page.keyboard.press('Enter');
  };
  await openFaxForm(page, { password: 'abcd1', pages: [{ text: 'Tenant Okonkwo' }] });
  await unlock();
  await faxField(page, 'Cover note').fill('About the arrears');
  await sendFaxTo(page, TEST_NUMBERS.busy);
  await expect(page.getByText('A fax cannot carry a password.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(newestFax(page)).toContainText('busy');
  expect(await parcels(page)).toHaveLength(1);
  expect(await findLeaks(page, ['Okonkwo', 'arrears'])).toEqual([]);

  await button(page, /^Retry/).click();
  await unlock();
  await expect.poll(async () => (await receivedFaxes(backend.url)).length).toBe(2);
  await button(page, /^Retry/).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
});

test('a free user who follows a link meets the paywall', async ({ page }) => {
  await page.goto(`/document/${await seed(page, (library) => addDocument(library))}/fax`);
  await expect(page.getByText('Sending faxes is part of Premium.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'See Premium')).toBeVisible();
  await expect(faxField(page, 'Fax number')).toBeHidden();
});
