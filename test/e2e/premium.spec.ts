import { seed, setStored, setSwitches } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { button, expect, test } from './fixtures';

const HOUR = 3_600_000;
const TRIAL = 'Start 3-day free trial';

const premiumRow = (page) => page.getByRole('main').getByRole('button', { name: /^Premium/ });

async function openPaywall(page, billing) {
  await setSwitches(page, { billing });
  await page.goto('/settings');
  await premiumRow(page).click();
}

test('a locked feature opens the paywall, and a purchase lands in that feature', async ({
  page,
}) => {
  await page.goto(`/document/${await seed(page, (library) => addDocument(library))}`);
  await button(page, /^Protect/).click();
  await expect(page.getByText('Document passwords are part of Premium.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly\$4\.99/,
    /Yearly\$29\.99.*3 days free/,
    /Lifetime\$79\.99/,
  ]);
  await expect(
    page.getByText('Free for 3 days, then $29.99 a year until you cancel.'),
  ).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Protect/).click();
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await expect(page.getByText('One payment of $79.99. Nothing renews.')).toBeVisible();
  await button(page, 'Continue for $79.99 once').click();
  await expect(button(page, 'Lock document')).toBeVisible();
  await expect(page).toHaveURL(/\/protect/);
});

test('cancelling is silent, a refusal shows its reason, and a pending purchase says so', async ({
  page,
}) => {
  await openPaywall(page, 'refused');
  await button(page, TRIAL).click();
  await expect(page.getByText('Your card was declined.')).toBeVisible();

  await setSwitches(page, { billing: 'cancelled' });
  await button(page, TRIAL).click();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await setSwitches(page, { billing: 'pending' });
  await button(page, TRIAL).click();
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await button(page, 'Back').click();
  await expect(premiumRow(page)).toContainText('Free');
});

test('a slow purchase cannot be tapped twice', async ({ page }) => {
  await openPaywall(page, 'slow');
  await button(page, TRIAL).click();
  await expect(page.getByRole('button', { name: /trial|Restore/, disabled: true })).toHaveCount(2);
  await expect(premiumRow(page)).toContainText('Yearly');
});

test('Restore purchases finds what the store account has, or says that it has nothing', async ({
  page,
}) => {
  await openPaywall(page, 'instant');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no active Premium purchase')).toBeVisible();
  await setStored(page, 'dev.storeAccount', { premium: true, plan: 'lifetime', expiresAt: null });
  await button(page, 'Restore purchases').click();
  await expect(premiumRow(page)).toContainText('Lifetime');
});

test('Premium lasts three days past its expiry, and only while the store cannot be asked', async ({
  page,
  expectedInConsole,
}) => {
  expectedInConsole.push(/The store cannot be reached/);
  const bought = Date.parse('2027-03-01T12:00:00Z');
  const startAfter = async (hours) => {
    await page.clock.setSystemTime(bought + hours * HOUR);
    await page.goto('/settings');
  };
  await page.clock.setSystemTime(bought);
  await openPaywall(page, 'instant');
  await button(page, TRIAL).click();
  await expect(premiumRow(page)).toContainText('Yearly');

  await setSwitches(page, { billing: 'unreachable' });
  await startAfter(72 + 71);
  await expect(premiumRow(page)).toContainText('Yearly');
  await startAfter(72 + 73);
  await expect(premiumRow(page)).toContainText('Free');
  await premiumRow(page).click();
  await expect(page.getByText('The plans could not be loaded')).toBeVisible();

  await setSwitches(page, { billing: 'instant' });
  await startAfter(72 + 1);
  await expect(premiumRow(page)).toContainText('Free');
});
