import { subDays } from 'date-fns';

import { readDisk, seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { button, expect, test } from './fixtures';
import { answer, card, centreOf, expectCards, goTo, storedPages, touch } from './library-steps';

const EMPTY = 'No documents yet. Tap Scan to start.';

test('check 12: a deleted document waits in the trash and comes back with its pages', async ({
  page,
}) => {
  const id = await seed(page, (library) => addDocument(library, { title: 'Lease', pages: 3 }));
  const before = await storedPages(page, id);
  await page.goto('/');
  await button(page, 'Options for Lease').click();
  await button(page, 'Delete').click();
  await expect(page.getByText(EMPTY)).toBeVisible();

  await page.reload();
  await goTo(page, 'Trash');
  await expect(page.getByText('3 pages · 30 days left')).toBeVisible();
  await button(page, 'Restore Lease').click();
  await expect(page.getByText('The Trash is empty')).toBeVisible();

  await goTo(page, 'Library');
  await card(page, 'Lease').click();
  for (const name of ['Page 1', 'Page 2', 'Page 3']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('img', { name }).locator('img')).toHaveJSProperty(
      'naturalHeight',
      1200,
    );
  }
  expect(await storedPages(page, id)).toEqual(before);
});

test('the trash removes files after 30 days, one at a time, or all at once', async ({ page }) => {
  await seed(page, async (library) => {
    for (const [title, days] of Object.entries({ Expired: 31, Nearly: 29, Recent: 1, Today: 0 })) {
      const deletedAt = subDays(Date.now() - 7_200_000, days).toISOString();
      await library.describe(await addDocument(library, { title }), { deletedAt });
    }
  });
  await page.goto('/trash');
  await expect(page.getByText('1 page · 1 day left')).toBeVisible();
  await expect(button(page, /^Restore/)).toHaveCount(3);

  await button(page, 'Delete now: Recent').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete now: Nearly').click();
  await button(page, 'Delete now').click();
  await expect(button(page, /^Restore/)).toHaveCount(2);
  await expect(button(page, 'Restore Recent')).toBeVisible();

  await button(page, 'Empty Trash').click();
  await button(page, 'Delete now').click();
  await expect(page.getByText('The Trash is empty')).toBeVisible();
  expect(
    [...(await readDisk(page)).files.keys()].filter((path) => path.startsWith('documents/')),
  ).toEqual([]);
});

test('documents are sorted, renamed by a long press, and found by title', async ({ page }) => {
  await seed(page, async (library) => {
    for (const title of ['Bill 10', 'Zoo pass', 'Bill 9']) await addDocument(library, { title });
  });
  await page.goto('/');
  await button(page, 'Sort: Newest first').click();
  await page.getByRole('radio', { name: 'Title, A to Z' }).click();
  await expectCards(page, ['Bill 9', 'Bill 10', 'Zoo pass']);

  const spot = await centreOf(card(page, 'Bill 9'));
  await touch(page, [[spot, spot]], () => page.getByRole('dialog').waitFor());
  await button(page, 'Rename').click();
  await answer(page, '   ', 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await answer(page, 'Café <b>領収書', 'Save');
  await expectCards(page, ['Bill 10', 'Café <b>領収書', 'Zoo pass']);
  await page.reload();
  await expectCards(page, ['Bill 10', 'Café <b>領収書', 'Zoo pass']);

  await button(page, 'Search').click();
  for (const [typed, outcome] of [
    ['CAFE', '1 result'],
    ['b', '2 results'],
    ['tiger', 'Nothing found'],
    ['収書', '1 result'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await button(page, /^Café/).click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});

test('an unreadable record shows an error, never the empty state', async ({ page }) => {
  await seed(page, async (library, { disk }) => {
    await addDocument(library);
    await library.list();
    disk.keyValue.clear();
    for (const [path, bytes] of disk.files)
      if (path.endsWith('.json')) disk.files.set(path, bytes.slice(0, 40));
  });
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('1 document cannot be read');
  await expect(page.getByText(EMPTY)).toBeHidden();

  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('settings survive a restart, and work from the keyboard', async ({ page }) => {
  await page.goto('/settings');
  const choices = {
    'Colour mode': 'Grayscale',
    'Default format': 'JPEG',
    'Default quality': 'HD',
    Appearance: 'Dark',
  };
  await page.getByRole('switch', { name: 'Auto shutter' }).press('Space');
  for (const [setting, name] of Object.entries(choices)) {
    await page.getByRole('button', { name: setting }).press('Enter');
    await page.getByRole('radio', { name }).press('Space');
  }
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 23, 42)');

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Auto shutter' })).not.toBeChecked();
  for (const choice of Object.entries(choices))
    await expect(button(page, choice.join(' '))).toBeVisible();

  await button(page, 'Appearance Dark').press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Appearance Dark')).toBeFocused();
});
