import { seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { faxField, newestFax, openFaxForm, sendFaxTo } from '../support/faxing';
import { findLeaks } from '../support/leaks';
import { button, expect, test } from './fixtures';
import { answer, card, downloadArchive, expectCards, restore, select } from './library-steps';

test('a locked document leaves nothing readable after a fax, a split, a merge and a restore', async ({
  page,
  context,
}) => {
  test.slow();
  const leaks = () => findLeaks(page, ['Okonkwo', 'Lindqvist', 'Abernathy', 'arrears', '"abcd1']);
  const expectClean = (after) => expect.poll(leaks, `storage after ${after}`).toEqual([]);
  async function unlock() {
    const password = page.getByLabel('Password', { exact: true });
    await password.fill('abcd1');
    await password.press('Enter');
    await expect(password).toBeHidden();
  }

  const pages = [{ text: 'Tenant Okonkwo' }, { text: 'Guarantor Lindqvist' }];
  await openFaxForm(page, { password: 'abcd1', pages });
  const reorder = page.url().replace(/fax$/, 'reorder');
  await unlock();
  await faxField(page, 'Cover note').fill('About the arrears');
  await sendFaxTo(page);
  await button(page, 'Continue').click();
  await expect(newestFax(page)).toContainText('Sending');
  await expectClean('a fax');

  await page.goto(reorder);
  await unlock();
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  await button(page, 'Split').click();
  await answer(page, 'Guarantee', 'Split');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expectClean('a split');

  await seed(page, (library) =>
    addDocument(library, { title: 'Letter', pages: [{ text: 'Witness Abernathy' }] }),
  );
  await page.goto('/');
  await select(page, ['Guarantee', 'Letter']);
  expect(await leaks(), 'a document with no lock').not.toEqual([]);
  await button(page, 'Merge').click();
  await answer(page, 'Papers', 'Merge');
  await unlock();
  await expectCards(page, ['Papers', 'Lease']);
  await expectClean('a merge');

  await page.goto('/backup');
  const archive = await downloadArchive(page);
  await expectClean('a backup');
  const { origin } = new URL(page.url());
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.reload();
  await restore(page, archive);
  await expect(page.getByText('2 documents restored.')).toBeVisible();
  await page.goto('/');
  await card(page, 'Papers').click();
  await unlock();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await expectClean('a restore');
});
