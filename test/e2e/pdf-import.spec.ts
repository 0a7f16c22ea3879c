import { joinWords } from '@flatleaf/engine/model/words';

import { readWords } from '../../apps/mobile/lib/features/documents/pageText';
import { contractPdf } from '../support/arriving-pdfs';
import { readDisk, readLibrary, seed } from '../support/browser-storage';
import { choosePdfs } from '../support/choose-file';
import { addDocument } from '../support/documents';
import { button, expect, test } from './fixtures';

async function documentFiles(page) {
  return [...(await readDisk(page)).files].filter(([path]) => path.startsWith('documents/'));
}

test('a PDF becomes a searchable document with its pages in order', async ({ page }) => {
  await page.goto('/');
  await choosePdfs(page, { 'Lease 2027.PDF': await contractPdf(4) });
  await expect(button(page, 'Add pages')).toBeVisible({ timeout: 40_000 });

  const library = await readLibrary(page);
  const door = library.open((await library.list()).documents[0].id);
  const headings = (await door.load()).pages.map(async (each) =>
    joinWords((await readWords(door, each)).slice(0, 2)),
  );
  expect(await Promise.all(headings)).toEqual(['Clause 1', 'Clause 2', 'Clause 3', 'Clause 4']);

  await button(page, 'Back').click();
  await expect(button(page, /^Lease 2027, 4 pages/)).toBeVisible();
});

test('a PDF with a password joins a locked document and is stored encrypted', async ({ page }) => {
  const id = await seed(page, (library) => addDocument(library, { password: 'abcd1' }));
  await page.goto(`/document/${id}`);
  const password = page.getByLabel('Password', { exact: true });
  await password.fill('abcd1');
  await password.press('Enter');
  await button(page, 'Add pages').click();
  await choosePdfs(page, { 'Annex.pdf': await contractPdf(1, 'sesame') });

  await password.fill('guess');
  await button(page, 'Open').click();
  await expect(page.getByText('Wrong password. Try again.')).toBeVisible();
  await password.fill('sesame');
  await button(page, 'Open').click();

  await expect(page.getByRole('radio', { name: 'Page 2' })).toBeVisible();
  const stored = Buffer.concat((await documentFiles(page)).map(([, bytes]) => bytes));
  expect([stored.includes('tenant'), stored.includes('JFIF\0')]).toEqual([false, false]);
});

test('a broken PDF is named with its cause, and the others still come in', async ({ page }) => {
  const whole = await contractPdf(1);
  await page.goto('/');
  await choosePdfs(page, {
    'Cut.pdf': whole.subarray(0, -300),
    'Login.pdf': Buffer.from('<html>Sign in</html>'),
    'Whole.pdf': whole,
  });
  await expect(page.getByRole('alert')).toContainText([
    'This PDF is damaged or cut off.',
    'This file is not a PDF.',
  ]);
  await button(page, 'Done').click();
  expect(await (await readLibrary(page)).list()).toMatchObject({
    documents: [{ title: 'Whole' }],
    unreadable: [],
  });
});

test('cancelling an import leaves nothing behind', async ({ page }) => {
  await page.goto('/');
  await choosePdfs(page, { 'Long.pdf': await contractPdf(60) });
  await expect(page.getByText(/Page \d+ of 60/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByText('No documents yet. Tap Scan to start.')).toBeVisible();
  expect(await documentFiles(page)).toHaveLength(0);
});
