import type { Placement } from '@flatleaf/engine/model/marks';
import type { Page } from '@playwright/test';

import { seed } from '../support/browser-storage';
import { addDocument } from '../support/documents';
import { downloadsOf, openExportSheet } from '../support/export-sheet';
import { pointsOn, sweep, touch } from '../support/fingers';
import {
  isBlack,
  isBlue,
  openToMark,
  paperOf,
  press,
  saveAndReturn,
  scrawl,
  storedMarks,
  touchPaper,
} from '../support/marks';
import { openPdf, shareOf } from '../support/pdf';
import { button, expect, setHidden, test } from './fixtures';

const near = (value: number, digits = 2) => expect.closeTo(value, digits);

async function exportedPages(page: Page) {
  await openExportSheet(page, 'Low');
  return (await openPdf((await downloadsOf(page))[0].bytes)).pages;
}

async function drawOnPad(page: Page, points = scrawl(20)) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.click({ trial: true });
  await touch(page, await pointsOn(pad, points));
}

test('check 7: a signature outlives a restart, and shows on page 2 of the PDF', async ({
  page,
}) => {
  await seed(page, (library) => addDocument(library, { title: 'Lease', pages: 2 }));
  await page.goto('/signatures');
  await press(page, 'New signature');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await drawOnPad(page);
  await press(page, 'Save signature');
  await expect(page.getByText('Signature 1')).toBeVisible();

  await page.goto('/');
  await press(page, /^Lease,/, 'Sign', 'Next page');
  await touchPaper(page, { x: 0.7, y: 0.8 });
  await press(page, 'Signature', /^Signature 1/);
  await saveAndReturn(page);
  await expect(page.getByText('Page 2 of 2')).toBeVisible();

  const spot = { x: 0.55, y: 0.75, w: 0.3, h: 0.1 };
  const [first, second] = (await exportedPages(page)).map(({ pixels }) =>
    shareOf(pixels, isBlue, spot),
  );
  expect(first).toBe(0);
  expect(second).toBeGreaterThan(0.02);
});

test('the pad saves a dot but not nothing, and a deleted signature stays on signed pages', async ({
  page,
}) => {
  const id = await seed(page, (library) => addDocument(library));
  await page.goto(`/document/${id}`);
  await press(page, 'Sign', 'Signature');
  for (const wipe of ['Undo', 'Clear']) {
    await drawOnPad(page, scrawl(4));
    await press(page, wipe);
    await expect(button(page, 'Save signature')).toBeDisabled();
  }
  await drawOnPad(page, [{ x: 0.5, y: 0.5 }]);
  await press(page, 'Close', 'Keep drawing', 'Save signature');
  await saveAndReturn(page);

  await page.goto('/signatures');
  await press(page, 'Options for Signature 1', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Initials');
  await press(page, 'Rename', 'Options for Initials', 'Delete', 'Delete');
  await expect(page.getByText('No signatures yet')).toBeVisible();
  expect(await storedMarks(page, id)).toMatchObject([
    [{ kind: 'signature', path: expect.stringMatching(/^M/) }],
  ]);
});

test('fingers drag, pinch and twist a signature, and zoom the page beside it', async ({ page }) => {
  const id = await openToMark(page);
  await press(page, 'Sign', 'Signature', /^Signature 1/);
  const paper = (await paperOf(page).boundingBox())!;
  const { width } = (await button(page, 'Placed signature').boundingBox())!;
  await touchPaper(page, ...sweep({ x: 0.5, y: 0.5 }, -0.1, 0.2));
  const [{ x, y }, away] = await pointsOn(paperOf(page), [
    { x: 0.4, y: 0.7 },
    { x: 0.5, y: 0.2 },
  ]);
  await touch(page, sweep({ x: x - 20, y }, -4, -18), sweep({ x: x + 20, y }, 4, 18));

  await touch(
    page,
    sweep({ ...away, x: away.x - 30 }, -30, 0),
    sweep({ ...away, x: away.x + 30 }, 30, 0),
  );
  await expect
    .poll(async () => (await paperOf(page).boundingBox())!.width / paper.width)
    .toBeCloseTo(2);
  await saveAndReturn(page);
  expect(await storedMarks(page, id)).toMatchObject([
    [
      {
        x: near(0.4),
        y: near(0.7),
        width: near((1.5 * width) / paper.width),
        rotation: near(36.9, 0),
      },
    ],
  ]);
});

test('a form is filled in with keys alone, and changed again later', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-04T23:30:00-05:00');
  const id = await openToMark(page, { pages: 2 });
  await press(page, 'Sign', 'Tick');
  for (const key of ['Shift+ArrowLeft', 'Shift+ArrowUp', '+', ']'])
    await button(page, 'Placed tick').press(key);
  await press(page, 'Next page', 'Date', 'Text', 'Add');
  await expect(page.getByRole('alert')).toHaveText('Type some text.');
  await page.getByRole('textbox').fill('Łódź');
  await press(page, 'Add');
  await expect(button(page, 'Placed text: Łódź')).toBeVisible();
  await saveAndReturn(page);
  const [[tick], [date, town]] = (await storedMarks(page, id)) as Placement[][];
  expect(tick).toMatchObject({
    x: near(0.456),
    y: near(0.469),
    width: near(0.0266, 3),
    rotation: 5,
  });
  expect(date).toMatchObject({ text: '03/04/2027' });

  await page.goto(`/document/${id}/sign`);
  await button(page, 'Placed tick').press('Delete');
  await press(page, 'Next page');
  await button(page, 'Placed text: Łódź').press('Enter');
  await press(page, 'Edit text');
  await page.getByRole('textbox').fill('ŁódźŁódź');
  await press(page, 'Change');
  await expect(button(page, 'Placed text: ŁódźŁódź')).toBeVisible();
  await saveAndReturn(page);
  expect(await storedMarks(page, id)).toMatchObject([
    [],
    [date, { width: near(2 * town.width), y: near(town.y) }],
  ]);
});

test('a redaction, sized with a mouse, takes its pixels and words out of the PDF', async ({
  page,
}) => {
  await openToMark(page, { pages: [{ text: 'Pay to account DE89 3704 0044 by Friday' }] });
  await press(page, 'Sign');
  await touchPaper(page, { x: 0.54, y: 0.107 });
  await press(page, 'Redact');
  const [corner] = await pointsOn(button(page, 'Redaction box'), [{ x: 1, y: 1 }]);
  await page.mouse.move(corner.x + 9, corner.y + 9);
  await page.mouse.down();
  await page.mouse.move(corner.x + 12, corner.y + 209, { steps: 3 });
  await page.mouse.up();
  await saveAndReturn(page);

  const [{ text, pixels }] = await exportedPages(page);
  expect(text.split(/\s+/).filter(Boolean)).toEqual(['Pay', 'to', 'account', 'by', 'Friday']);
  expect(shareOf(pixels, isBlack, { x: 0.41, y: 0.1, w: 0.27, h: 0.39 })).toBe(1);
});

test('unsaved marks outlive a re-lock, and leaving asks first unless all is undone', async ({
  page,
}) => {
  const unlock = async () => {
    await page.getByLabel('Password', { exact: true }).fill('abcd1');
    await page.keyboard.press('Enter');
  };
  await openToMark(page, { password: 'abcd1' });
  await unlock();
  await press(page, 'Sign', 'Tick', 'Undo', 'Back', 'Sign', 'Tick', 'Duplicate');
  await setHidden(page, true);
  await setHidden(page, false);
  await unlock();
  await press(page, 'Back', 'Keep editing');
  await expect(button(page, 'Placed tick')).toHaveCount(2);
  await page.evaluate(() => history.back());
  await press(page, 'Discard', 'Sign');
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(button(page, 'Placed tick')).toHaveCount(0);
});
