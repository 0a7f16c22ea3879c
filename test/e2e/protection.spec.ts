import { givePremium, seed, setStored, setSwitches } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { downloadsOf, openExportSheet, pressShare } from '../support/export-sheet';
import { findLeaks } from '../support/leaks';
import { openPdf } from '../support/pdf';
import { button, expect, setHidden, test } from './fixtures';

const field = (page, label) => page.getByLabel(label, { exact: true });
const pager = (page) => page.getByText('Page 1 of 2');
const opened = (page) => expect(button(page, 'Share')).toBeVisible();
const prompts = (page) => page.evaluate(() => Number(localStorage.getItem('dev.biometricPrompts')));

async function seedLease(page, more = {}) {
  await givePremium(page);
  const pages = [{ text: 'Tenant Okonkwo pays monthly' }, {}];
  return seed(page, (library) => addDocument(library, { title: 'Lease', pages, ...more }));
}

async function choosePassword(page, password, action = 'Lock document') {
  await field(page, 'New password').fill(password);
  await field(page, 'Repeat password').fill(password);
  await button(page, action).click();
}

async function enter(page, password) {
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

async function leaveAndReturn(page) {
  await setHidden(page, true);
  await setHidden(page, false);
}

test('check 8: a locked document asks for its password, and five wrong tries start a 30 s wait', async ({
  page,
}) => {
  await seedLease(page);
  await page.goto('/');
  await button(page, /^Lease,/).click();
  await button(page, 'Protect').click();
  await expect(page.getByText('A forgotten password cannot be recovered.')).toBeVisible();
  await choosePassword(page, 'abc');
  await expect(page.getByRole('alert').filter({ hasText: 'Use 4 to 32' })).toBeVisible();
  expect(await findLeaks(page, ['Okonkwo'])).not.toEqual([]);
  await choosePassword(page, 'abcd1');
  await opened(page);
  await expect.poll(() => findLeaks(page, ['Okonkwo', '"abcd1'])).toEqual([]);

  await button(page, 'Back').click();
  await expect(button(page, /^Lease,.*Locked/)).toBeVisible();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
  await button(page, /^Lease,/).click();
  const start = Date.now();
  await page.clock.setFixedTime(start);
  for (const answer of ['4 tries', '3 tries', '2 tries', '1 try', 'Try again in 30 s.']) {
    await enter(page, 'wrong');
    await expect(page.getByText(answer)).toBeVisible();
  }

  await page.clock.setFixedTime(start + 29_000);
  await page.reload();
  await enter(page, 'abcd1');
  await expect(page.getByText('Try again in 1 s.')).toBeVisible();
  await expect(button(page, 'Unlock')).toBeDisabled();
  await page.clock.setFixedTime(start + 30_000);
  await button(page, 'Unlock').click();
  await expect(pager(page)).toBeVisible();
});

test('a free user who follows a link to Protect meets the paywall before any lock is set', async ({
  page,
}) => {
  const id = await seed(page, (library) => addDocument(library));
  await page.goto(`/document/${id}/protect`);
  await choosePassword(page, 'abcd1');
  await expect(page.getByText('Document passwords are part of Premium.')).toBeVisible();
  expect(await findLeaks(page, [])).not.toEqual([]);
  await button(page, 'Start 3-day free trial').click();
  await expect.poll(() => findLeaks(page, [])).toEqual([]);
});

test('no link or step back through history gets past the lock', async ({ page }) => {
  const id = await seedLease(page, { password: 'abcd1' });
  for (const tool of ['reorder', 'protect']) {
    await page.goto(`/document/${id}/${tool}`);
    await expect(field(page, 'Password')).toBeVisible();
    await expect(page.locator('img[src^="blob:"]')).toHaveCount(0);
  }
  await page.goto('/');
  await button(page, /^Lease,/).click();
  await enter(page, 'abcd1');
  await opened(page);
  await page.goBack();
  await expect(button(page, 'Scan')).toBeVisible();
  await page.goForward();
  await expect(field(page, 'Password')).toBeVisible();
  await expect(pager(page)).toHaveCount(0);
});

test('a document that locks again leaves no picture or word behind its lock screen', async ({
  page,
}) => {
  const traces = [page.getByText('Okonkwo'), page.locator('img[src^="blob:"]').first()];
  await page.goto(
    `/document/${await seedLease(page, { password: 'abcd1', pages: [{ text: 'Okonkwo' }] })}/text`,
  );
  for (let round = 0; round < 2; round++) {
    await enter(page, 'abcd1');
    for (const trace of traces) await expect(trace).toBeAttached();
    await leaveAndReturn(page);
    await field(page, 'Password').waitFor();
    for (const trace of traces) expect(await trace.count()).toBe(0);
  }
});

test('changing and removing the password take the password, and a draft outlives a re-lock', async ({
  page,
}) => {
  await page.goto(`/document/${await seedLease(page, { password: 'abcd1' })}`);
  await enter(page, 'abcd1');
  await button(page, 'Protect').click();
  await button(page, 'Change password').click();
  await enter(page, 'abcd2');
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await enter(page, 'abcd1');
  await field(page, 'New password').fill('half typed');

  await leaveAndReturn(page);
  await expect(button(page, 'Change password')).toHaveCount(0);
  await enter(page, 'abcd1');
  await expect(button(page, 'Change password')).toBeVisible();
  await expect(field(page, 'New password')).toHaveValue('half typed');
  await choosePassword(page, 'пароль é', 'Change password');
  await opened(page);
  expect(await findLeaks(page, ['Okonkwo', 'пароль'])).toEqual([]);

  await setStored(page, 'dev.storeAccount', { premium: false });
  await page.reload();
  await enter(page, 'пароль é');
  await button(page, 'Protect').click();
  await button(page, /^Remove password/).click();
  await enter(page, 'пароль é');
  await opened(page);
  await page.reload();
  await opened(page);
});

test('biometrics open a document; a cancel, a lock-out and a new finger fall back to the password', async ({
  page,
}) => {
  await setSwitches(page, { biometrics: 'pass' });
  await page.goto(`/document/${await seedLease(page)}`);
  await button(page, 'Protect').click();
  await page.getByRole('switch', { name: 'Biometric unlock' }).click();
  await choosePassword(page, 'abcd1');
  await opened(page);
  await page.reload();
  await opened(page);
  expect(await prompts(page)).toBe(1);

  await setSwitches(page, { biometrics: 'cancelled' });
  await leaveAndReturn(page);
  await expect.poll(() => prompts(page)).toBe(2);
  await expect(button(page, 'Use biometrics')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await setSwitches(page, { biometrics: 'lockedOut' });
  await button(page, 'Use biometrics').click();
  await expect(page.getByText('Biometrics are unavailable')).toBeVisible();

  await setSwitches(page, { biometrics: 'changed' });
  await button(page, 'Use biometrics').click();
  await expect(page.getByText('biometric unlock is off')).toBeVisible();
  await expect(button(page, 'Use biometrics')).toHaveCount(0);
  await enter(page, 'abcd1');
  await opened(page);
});

test('a face or finger alone neither changes the password nor exports a PDF', async ({ page }) => {
  await setSwitches(page, { biometrics: 'pass' });
  await page.goto(`/document/${await seedLease(page, { password: 'abcd1' })}`);
  await enter(page, 'abcd1');
  await button(page, 'Protect').click();
  await page.getByRole('switch', { name: 'Biometric unlock' }).click();
  await expect(page.getByRole('switch', { name: 'Biometric unlock' })).toBeChecked();
  await button(page, 'Change password').click();
  await enter(page, 'abcd1');
  await field(page, 'New password').waitFor();
  await leaveAndReturn(page);
  await expect.poll(() => prompts(page)).toBe(1);
  await button(page, 'Change password').waitFor();
  await choosePassword(page, 'abcd2', 'Change password');
  await enter(page, 'abcd1');
  await opened(page);

  await page.reload();
  await openExportSheet(page, 'Low');
  await pressShare(page);
  const [{ bytes }] = await downloadsOf(page, 1, () => enter(page, 'abcd2'));
  await expect(openPdf(bytes)).rejects.toThrow('No password given');
  await openExportSheet(page, 'Low');
  const [again] = await downloadsOf(page);
  expect((await openPdf(again.bytes, { password: 'abcd2' })).pages).toHaveLength(2);
});

test('with the app lock on, a cold start, a deep link and a return show nothing before unlock', async ({
  page,
}) => {
  const id = await seedLease(page);
  await setSwitches(page, { biometrics: 'pass' });
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await setSwitches(page, { biometrics: 'cancelled' });
  for (const path of ['/', `/document/${id}`]) {
    await page.goto(path);
    await expect(page.getByText('Flatleaf is locked')).toBeVisible();
    await expect(page.getByText('Lease')).toHaveCount(0);
  }
  await setSwitches(page, { biometrics: 'pass' });
  await page.reload();
  await opened(page);

  await setSwitches(page, { biometrics: 'lockedOut' });
  await setHidden(page, true);
  await expect(pager(page)).toBeHidden();
  await setHidden(page, false);
  await expect(page.getByText('Too many tries.')).toBeVisible();
  await expect(button(page, 'Share')).toHaveCount(0);

  // The prompt itself sends the app to the background, which must not bring a second prompt.
  await setSwitches(page, { biometrics: 'waiting' });
  const before = await prompts(page);
  await button(page, 'Unlock').click();
  await expect.poll(() => prompts(page)).toBe(before + 1);
  await leaveAndReturn(page);
  await setSwitches(page, { biometrics: 'pass' });
  await opened(page);
  expect(await prompts(page)).toBe(before + 1);
});
