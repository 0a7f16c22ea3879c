import type { Page } from '@playwright/test';

import { seed, setStored } from '../support/browser-storage';
import { addDocument, type SampleDocument } from '../support/documents';
import { deskPhoto } from '../support/photos';
import { importPhotos } from '../support/scanning';
import { button, expect, test } from './fixtures';
import { answer, card, centreOf, expectCards, storedPages, touch } from './library-steps';

async function openLease(page: Page, pages: SampleDocument['pages']) {
  const id = await seed(page, (library) => addDocument(library, { title: 'Lease', pages }));
  const ids = (await storedPages(page, id)).map((stored) => stored.id);
  await page.goto('/');
  await card(page, 'Lease').click();
  /** The stored pages, each by the number that it began with. */
  const order = async () =>
    (await storedPages(page, id)).map((stored) => ids.indexOf(stored.id) + 1);
  return { id, order };
}

const picture = (page: Page, number: number) =>
  page.getByRole('img', { name: `Page ${number}`, exact: true });
const cell = (page: Page, number: number) =>
  page.getByRole('checkbox', { name: `Page ${number}`, exact: true });
const stroke = (from: number, to: number) => [
  { x: from, y: 350 },
  { x: to, y: 350 },
];

test('the pager swipes, and zooms by a pinch or a double tap', async ({ page }) => {
  await openLease(page, 3);
  await picture(page, 1).waitFor();
  // The finger comes to rest before it lifts, which makes this a drag and not a flick.
  await touch(page, [stroke(350, 30)], () => page.waitForTimeout(200));
  await expect(page.getByText('Page 2 of 3')).toBeVisible();

  const width = async () => Math.round((await picture(page, 2).boundingBox()).width);
  const fitted = await width();
  await touch(page, [stroke(160, 40), stroke(230, 350)]);
  await expect.poll(width).toBeGreaterThan(fitted * 1.5);

  // While zoomed, a swipe moves about the page and does not turn it.
  const { x } = await picture(page, 2).boundingBox();
  await touch(page, [stroke(350, 30)]);
  await expect.poll(async () => (await picture(page, 2).boundingBox()).x).toBeLessThan(x);
  await expect(page.getByText('Page 2 of 3')).toBeVisible();

  await page.getByRole('radio', { name: 'Page 3' }).click();
  await page.getByRole('radio', { name: 'Page 2' }).click();
  await expect.poll(width).toBe(fitted);
  await picture(page, 2).dblclick();
  await expect.poll(width).toBeGreaterThan(fitted * 1.5);
});

test('with 200 pages, at most three full images are mounted and the grid uses thumbnails', async ({
  page,
}) => {
  const [id, pageOrder] = await seed(page, async (library) => {
    const created = await addDocument(library, { pages: 200 });
    return [created, (await library.details(created)).pageOrder];
  });
  const fullImages = () =>
    page
      .locator('img')
      .evaluateAll((images) => images.filter((image) => image.naturalHeight > 1000).length);
  await page.goto(`/document/${id}?page=${pageOrder[149]}`);
  await expect(picture(page, 150)).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Page 150' })).toBeInViewport();
  await page.getByRole('radio', { name: 'Page 152' }).click();
  await expect(picture(page, 152)).toBeInViewport();
  await expect.poll(fullImages).toBe(3);

  await button(page, 'Reorder').click();
  await expect(cell(page, 1).locator('img')).toHaveJSProperty('naturalHeight', 400);
  await cell(page, 200).scrollIntoViewIfNeeded();
  await expect(cell(page, 200).locator('img')).toHaveJSProperty('naturalHeight', 400);
  await expect(cell(page, 1).locator('img')).toHaveCount(0);
  expect(await fullImages()).toBeLessThanOrEqual(3);
  await button(page, 'Back').click();
  await expect(picture(page, 152)).toBeInViewport();
});

test('a document is renamed, a deleted page comes back, and the last page takes the document along', async ({
  page,
}) => {
  const { order } = await openLease(page, 2);
  await button(page, 'Rename').click();
  await answer(page, 'Flat', 'Save');
  await expect(page.getByRole('heading', { name: 'Flat' })).toBeVisible();

  await page.getByRole('radio', { name: 'Page 2' }).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete page 2').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await expect(picture(page, 2).locator('img')).toHaveJSProperty('naturalHeight', 1200);

  await page.getByRole('radio', { name: 'Page 1' }).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete page 1').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  expect(await order()).toEqual([2]);

  await button(page, 'Delete').click();
  await button(page, 'Delete document').click();
  await expect(page.getByText('No documents yet.')).toBeVisible();
  await button(page, 'Undo').click();
  await expectCards(page, ['Flat']);
});

test('Delete document trashes all of it, though a page arrived while the menu was open', async ({
  page,
  context,
}) => {
  await setStored(page, 'settings', { autoShutter: false });
  const { id, order } = await openLease(page, 3);
  const other = await context.newPage();
  await other.goto(`/document/${id}/add`);
  await importPhotos(other, { 'late.jpg': deskPhoto({ width: 600, height: 800 }).bytes });

  await button(page, 'Delete').click();
  await button(other, 'Keep page').click();
  await expect(page.getByText('Page 4 of 4')).toBeAttached();
  await other.close();
  await button(page, 'Delete document').click();
  await expect(page.getByText('No documents yet.')).toBeVisible();
  expect(await order()).toEqual([1, 2, 3, 0]);
});

test('pages are reordered by dragging and by number, rotated, split off and deleted', async ({
  page,
}) => {
  const { id, order } = await openLease(page, 6);
  await button(page, 'Reorder').click();
  await touch(page, [[await centreOf(cell(page, 1)), await centreOf(cell(page, 5))]], () =>
    page.waitForTimeout(1000),
  );
  await expect.poll(order).toEqual([2, 3, 4, 5, 1, 6]);
  await expect(button(page, 'Move')).toBeDisabled();

  await cell(page, 6).tap();
  await cell(page, 5).tap();
  await button(page, 'Move').click();
  await answer(page, '7', 'Move');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 6.');
  await answer(page, '2', 'Move');
  await expect.poll(order).toEqual([2, 1, 6, 3, 4, 5]);

  await button(page, 'Rotate').click();
  await expect
    .poll(async () => (await storedPages(page, id)).map(({ rotation }) => rotation))
    .toEqual([0, 90, 90, 0, 0, 0]);

  await button(page, 'Split').click();
  await answer(page, 'Annex', 'Split');
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await cell(page, 1).tap();
  await button(page, 'Delete').click();
  await expect.poll(order).toEqual([3, 4, 5]);
  await page.goto('/');
  await expect(card(page, 'Annex')).toHaveAccessibleName(/2 pages/);
});

test('a page that failed says so, and Retry finishes it', async ({ page }) => {
  const { id } = await openLease(page, [{ status: 'failed' }]);
  await expect(page.getByRole('alert')).toContainText('could not be processed');
  await button(page, 'Retry').click();
  await expect.poll(async () => (await storedPages(page, id))[0].status).toBe('ready');
  await expect(page.getByRole('alert')).toBeHidden();
});
