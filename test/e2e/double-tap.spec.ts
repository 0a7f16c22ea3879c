import { seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { pointsOn } from '../support/fingers';
import { button, expect, test } from './fixtures';

test('the second half of a double tap does not press what the first half brought up', async ({
  page,
}) => {
  await page.goto(`/document/${await seed(page, (library) => addDocument(library))}`);
  await button(page, 'Share').click({ trial: true });
  const touchPoints = await pointsOn(button(page, 'Share'), [{ x: 0.5, y: 0.5 }]);
  const browser = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  // Each tap carries its own time, so the machine's speed does not matter.
  async function tapAt(seconds: number) {
    const timestamp = start + seconds;
    await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  }

  const sheet = page.getByRole('dialog', { name: 'Export' });
  await tapAt(0);
  await sheet.getByRole('radio', { name: 'Low' }).click();
  await tapAt(0.2);
  await sheet.getByRole('radio', { name: 'Medium' }).click();
  await expect(sheet).toBeVisible();
  await tapAt(1);
  await expect(sheet).toBeHidden();
});
