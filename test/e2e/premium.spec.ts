import { setSwitches } from '../support/browser-storage';
import { button, expect, test } from './fixtures';

test('the paywall shows three plans, their terms and why it opened', async ({ page }) => {
  await page.goto('/paywall?feature=fax');
  await expect(page.getByText('Sending faxes is part of Premium.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly\$4\.99/,
    /Yearly\$29\.99.*3 days free/,
    /Lifetime\$79\.99/,
  ]);
  await expect(
    page.getByText('Free for 3 days, then $29.99 a year until you cancel.'),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await expect(page.getByText('One payment of $79.99. Nothing renews.')).toBeVisible();
});

test('a refused purchase shows the reason', async ({ page }) => {
  await setSwitches(page, { billing: 'refused' });
  await page.goto('/paywall');
  await button(page, 'Start 3-day free trial').click();
  await expect(page.getByText('Your card was declined.')).toBeVisible();
});
