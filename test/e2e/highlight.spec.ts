import { MARKERS } from '../../apps/mobile/lib/features/markup/colours';
import { pointsOn, sweep, touch } from '../support/fingers';
import {
  isYellow,
  openToMark,
  paperOf,
  press,
  saveAndReturn,
  storedMarks,
  touchPaper,
} from '../support/marks';
import { isDark, openImage, shareOf } from '../support/pdf';
import { button, expect, test } from './fixtures';

test('a wobbly stroke straightens over print that stays dark, and undo reaches it after saving', async ({
  page,
}) => {
  const id = await openToMark(page);
  await press(page, 'Highlight');
  await paperOf(page)
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.decode());
  const band = { x: 0.2, y: 0.085, w: 0.5, h: 0.03 };
  const print = shareOf(await openImage(await paperOf(page).screenshot()), isDark, band);
  expect(print).toBeGreaterThan(0.02);

  for (let i = 0; i < 5; i++)
    await page.getByRole('slider', { name: 'Marker width' }).press('ArrowRight');
  await touchPaper(
    page,
    ...[0, 6, -5, 4, 2].map((wobble, i) => ({ x: 0.15 + 0.15 * i, y: 0.1 + wobble / 1000 })),
  );
  await expect(button(page, 'Undo')).toBeEnabled();
  const marked = await openImage(await paperOf(page).screenshot());
  expect(shareOf(marked, isYellow, band)).toBeGreaterThan(0.6);
  expect(shareOf(marked, isDark, band)).toBeGreaterThan(print * 0.9);

  await page.getByRole('radio', { name: 'Pink' }).click();
  await touchPaper(page, ...sweep({ x: 0.2, y: 0.6 }, 0.4, 0));
  await saveAndReturn(page);
  const points = [0.15, 0.75].map((x) => ({
    x: expect.closeTo(x, 3),
    y: expect.closeTo(0.101, 3),
  }));
  const yellow = { colour: MARKERS.yellow, width: 0.05, points };
  expect(await storedMarks(page, id)).toMatchObject([[yellow, { colour: MARKERS.pink }]]);

  await press(page, 'Highlight', 'Undo');
  await saveAndReturn(page);
  expect(await storedMarks(page, id)).toMatchObject([[yellow]]);
});

test('zooming and moving the page draw nothing, and a stroke then lands under the finger', async ({
  page,
}) => {
  const id = await openToMark(page);
  await press(page, 'Highlight');
  const [left, right] = await pointsOn(
    paperOf(page),
    [0.3, 0.4].map((x) => ({ x, y: 0.3 })),
  );
  await touch(page, sweep(left, -40, 0), sweep(right, 40, 0));
  const mover = page.getByRole('checkbox', { name: 'Move the page' });
  await mover.click();
  await touch(page, sweep(left, 30, 60));
  await mover.click();
  await touchPaper(page, ...sweep({ x: 0.3, y: 0.32 }, 0.1, 0));
  await saveAndReturn(page);
  const points = [0.3, 0.4].map((x) => ({ x: expect.closeTo(x, 2), y: expect.closeTo(0.32, 2) }));
  expect(await storedMarks(page, id)).toMatchObject([[{ points }]]);
});
