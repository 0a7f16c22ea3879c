import { givePremium, seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { findLeaks } from '../support/leaks';
import { button, expect, test } from './fixtures';

const field = (page) => page.getByLabel('Search titles and text');

test.beforeEach(async ({ page }) => {
  await givePremium(page);
  await seed(page, async (library) => {
    const pages = [
      { text: 'Terms' },
      { text: 'The rent is paid each month to Zoë Okonkwo by bank' },
    ];
    await addDocument(library, { title: 'Lease', pages });
    await addDocument(library, { title: 'Receipt', pages: [{ text: 'Bread and milk' }] });
  });
  await page.goto('/');
  await button(page, 'Search').click();
  await field(page).fill('ZOE okon');
});

test('a hit shows a snippet, and opens its page with the words marked', async ({ page }) => {
  await expect(page.getByText('1 result', { exact: true })).toBeVisible();
  await expect(button(page, /^Lease/)).toContainText('…each month to Zoë Okonkwo by bank');
  await button(page, /^Lease/).click();
  await expect(page.getByText('Page 2 of 2')).toBeVisible();

  const sheet = page.getByRole('img', { name: 'Page 2' });
  await expect(sheet.locator('rect')).toHaveCount(2);
  const [paper, mark] = [
    await sheet.boundingBox(),
    await sheet.locator('rect').first().boundingBox(),
  ];
  expect((mark.x + mark.width / 2 - paper.x) / paper.width).toBeCloseTo(0.845);
  expect((mark.y + mark.height / 2 - paper.y) / paper.height).toBeCloseTo(0.1075);
});

test('once locked, a document is found by title only and its text is in no store', async ({
  page,
}) => {
  await button(page, /^Lease/).click();
  expect(await findLeaks(page, ['Okonkwo'])).toContainEqual(expect.stringContaining('search'));
  const id = /document\/([\w-]+)/.exec(page.url())[1];
  await button(page, 'Protect').click();
  await page.getByLabel('New password', { exact: true }).fill('abcd1');
  await page.getByLabel('Repeat password', { exact: true }).fill('abcd1');
  await button(page, 'Lock document').click();
  await expect(button(page, 'Share')).toBeVisible();
  await button(page, 'Back').click();

  await expect(page.getByText('Nothing found')).toBeVisible();
  await field(page).fill('e');
  await expect(button(page, /^Receipt/)).toContainText('Bread');
  await expect(button(page, /^Lease/)).not.toContainText('Terms');
  const anotherDocument = new RegExp(`^documents/(?!${id}).*jpg$`);
  const leaks = await findLeaks(page, ['Okonkwo']);
  expect(leaks.filter((name) => !anotherDocument.test(name))).toEqual([]);
});

test('each page that a search found can be opened from its result', async ({ page }) => {
  await field(page).fill('t');
  await button(page, 'Page 2').click();
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
});
