import { receivedFaxes, setFaxSwitches } from '../../dev/backend/controls';
import { faxField, newestFax, openFaxForm, sendFaxTo } from '../support/faxing';
import { onlyFaxAt, parcels, reaches, status } from './fax-steps';
import { button, expect, test } from './fixtures';

async function dropReply(route) {
  await route.fetch();
  await route.abort('connectionreset');
}

async function openFormOffline(page, expectedInConsole) {
  // The web build fetches its logo when the drawer first appears.
  expectedInConsole.push(/ERR_INTERNET_DISCONNECTED/);
  await openFaxForm(page);
  await expect(page.getByText(/Black and white · \d/)).toBeVisible();
  await page.context().setOffline(true);
}

test.beforeEach(async ({ page, backend }) => {
  await page.clock.install();
  await setFaxSwitches(backend.url, { sendingMs: 0 });
});

test('check 10: a fax sent offline stays queued, and goes on reconnect', async ({
  page,
  context,
  backend,
  expectedInConsole,
}) => {
  await openFormOffline(page, expectedInConsole);
  await sendFaxTo(page);
  await expect(newestFax(page)).toContainText('Waiting for a connection. Keep Flatleaf open');
  await page.clock.fastForward('10:00');
  await expect(status(page, 'Queued')).toBeVisible();
  expect(await receivedFaxes(backend.url)).toEqual([]);

  await context.setOffline(false);
  await expect(status(page, 'Delivered')).toBeVisible();
  await onlyFaxAt(backend);
});

test('a fax whose reply was lost shows as delivered after the app was closed for days', async ({
  page,
  context,
  backend,
  expectedInConsole,
}) => {
  expectedInConsole.push(/ERR_CONNECTION_RESET/);
  await context.route(`${backend.url}/faxes`, dropReply);
  await openFaxForm(page);
  await sendFaxTo(page);
  await expect(newestFax(page)).toContainText('Trying again');

  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await page.goto('/faxes');
  await expect(status(page, 'Delivered')).toBeVisible();
  await onlyFaxAt(backend);
});

test('replies that keep dropping, a restart and a second tab send one fax', async ({
  page,
  context,
  backend,
  expectedInConsole,
}) => {
  expectedInConsole.push(/ERR_CONNECTION_RESET/);
  let dropped = 0;
  await context.route(`${backend.url}/faxes`, async (route) => {
    if (dropped >= 3) return route.continue();
    await dropReply(route);
    dropped += 1;
  });
  await openFaxForm(page);
  await sendFaxTo(page);
  await expect(newestFax(page)).toContainText('Trying again');
  await expect(button(page, /^Cancel/)).toBeHidden();

  await page.reload();
  const other = await context.newPage();
  await other.goto('/faxes');
  await reaches(page, 'Delivered');
  await expect(status(other, 'Delivered')).toBeVisible();
  expect(dropped).toBeGreaterThanOrEqual(3);
  await onlyFaxAt(backend);
});

test('a queued fax can be cancelled, the sender is remembered, and a draft is guarded', async ({
  page,
  context,
  backend,
  expectedInConsole,
}) => {
  await openFormOffline(page, expectedInConsole);
  await faxField(page, 'Cover note').fill('First');
  await faxField(page, 'Your name').fill('Zoë Ward');
  await sendFaxTo(page);
  await button(page, /^Cancel:/).click();
  await button(page, 'Cancel fax').click();
  await expect(page.getByText('Fax cancelled')).toBeVisible();
  await context.setOffline(false);

  await button(page, 'Choose a document').click();
  await button(page, /^Lease,/).click();
  await button(page, 'Fax').click();
  await faxField(page, 'Cover note').fill('Second');
  await expect(faxField(page, 'Your name')).toHaveValue('Zoë Ward');
  await button(page, 'Back').click();
  await expect(page.getByText('Discard this fax?')).toBeVisible();
  expect([await parcels(page), await receivedFaxes(backend.url)]).toEqual([[], []]);
});
