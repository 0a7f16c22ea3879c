import { readLibrary, seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { downloadsOf } from '../support/export-sheet';
import { button, expect, test } from './fixtures';
import { answer, card, expectCards, select, storedPages } from './library-steps';

test('several documents move into a folder, which can be renamed and removed', async ({ page }) => {
  await seed(page, async (library) => {
    for (const title of ['Gas', 'Water', 'Visa']) await addDocument(library, { title });
  });
  await page.goto('/');
  await select(page, ['Gas', 'Water']);
  await button(page, 'Move').click();
  await button(page, 'New folder').click();
  await answer(page, ' Bills ', 'Create');
  await page.getByRole('radio', { name: 'Bills' }).click();
  await expect(card(page, '.+')).toHaveCount(2);

  await button(page, 'Options for Bills').click();
  await button(page, 'Rename folder').click();
  await answer(page, 'Home', 'Save');
  await expect(page.getByRole('radio', { name: 'Home' })).toBeChecked();
  await button(page, 'Options for Gas').click();
  await button(page, 'Move to folder').click();
  await button(page, 'No folder').click();
  await expectCards(page, ['Water']);

  await button(page, 'Options for Home').click();
  await button(page, /^Remove folder/).click();
  await expect(card(page, '.+')).toHaveCount(3);
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('several documents are shared, and deleted with an undo', async ({ page }) => {
  await seed(page, async (library) => {
    for (const title of ['Gas', 'Water', 'Visa']) await addDocument(library, { title });
  });
  await page.goto('/');
  await select(page, ['Gas', 'Water']);
  await button(page, 'Share').click();
  expect((await downloadsOf(page, 2)).map(({ name }) => name).sort()).toEqual([
    'Gas.pdf',
    'Water.pdf',
  ]);

  await button(page, 'Delete').click();
  await expectCards(page, ['Visa']);
  await button(page, 'Undo').click();
  await expect(card(page, '.+')).toHaveCount(3);
});

test('documents merge in the chosen order', async ({ page }) => {
  await seed(page, async (library) => {
    await addDocument(library, { title: 'Cover', pages: [{ rotation: 90 }] });
    await addDocument(library, { title: 'Body', pages: [{ rotation: 180 }, { rotation: 0 }] });
    await addDocument(library, { title: 'Annex', pages: [{ rotation: 270 }] });
  });
  await page.goto('/');
  await select(page, ['Body', 'Cover', 'Annex']);
  await button(page, 'Merge').click();
  await button(page, 'Move Cover up').click();
  await answer(page, 'Contract', 'Merge');
  await expectCards(page, ['Contract']);

  const { documents } = await (await readLibrary(page)).list();
  const pages = await storedPages(page, documents.find(({ deletedAt }) => !deletedAt).id);
  expect(pages.map(({ rotation }) => rotation)).toEqual([90, 180, 0, 270]);
});

test('a merge of locked documents takes the password that the user picks', async ({ page }) => {
  await seed(page, async (library) => {
    await addDocument(library, { title: 'Form' });
    await addDocument(library, { title: 'Passport', password: 'first' });
    await addDocument(library, { title: 'Visa', password: 'second' });
  });
  await page.goto('/');
  await select(page, ['Form', 'Passport', 'Visa']);
  await button(page, 'Merge').click();
  await answer(page, 'Papers', 'Merge');
  for (const [title, password] of [
    ['Passport', 'first'],
    ['Visa', 'second'],
  ]) {
    await page
      .getByRole('dialog')
      .filter({ hasText: title })
      .getByLabel('Password', { exact: true })
      .fill(password);
    await page.keyboard.press('Enter');
  }
  await button(page, 'The password of Visa').click();
  await expectCards(page, ['Papers']);
  await expect(card(page, 'Papers')).toHaveAccessibleName(/Locked$/);
  await expect(card(page, 'Papers').locator('img')).toHaveCount(0);

  await card(page, 'Papers').click();
  await page.getByLabel('Password', { exact: true }).fill('second');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
});

test('two tabs that edit one library at once lose nothing', async ({ page, context }) => {
  const id = await seed(page, async (library) => {
    await addDocument(library, { title: 'Note' });
    return addDocument(library, { title: 'Lease', pages: 2 });
  });
  const tabs = [page, await context.newPage()];
  for (const [index, tab] of tabs.entries()) {
    await tab.goto(`/document/${id}/reorder`);
    await tab.getByRole('checkbox', { name: `Page ${index + 1}` }).click();
  }
  for (let turns = 0; turns < 3; turns++)
    await Promise.all(tabs.map((tab) => button(tab, 'Rotate').click()));
  await expect
    .poll(async () => (await storedPages(page, id)).map(({ rotation }) => rotation))
    .toEqual([270, 270]);

  await Promise.all(
    ['Lease', 'Note'].map(async (title, index) => {
      await tabs[index].goto('/');
      await button(tabs[index], `Options for ${title}`).click();
      await button(tabs[index], 'Rename').click();
      await answer(tabs[index], `My ${title}`, 'Save');
    }),
  );
  for (const tab of tabs) await expectCards(tab, ['My Lease', 'My Note']);
  await page.reload();
  await expectCards(page, ['My Lease', 'My Note']);
});
