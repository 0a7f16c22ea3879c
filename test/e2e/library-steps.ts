import type { Locator, Page } from '@playwright/test';

import { readLibrary } from '../support/browser-storage';
import { chooseFiles } from '../support/choose-file';
import { downloadsOf } from '../support/export-sheet';
import { button, expect } from './fixtures';

type Point = { x: number; y: number };

export function card(page: Page, title: string, role: 'button' | 'checkbox' = 'button') {
  return page.getByRole(role, { name: new RegExp(`^${title}, \\d+ page`) });
}

/** Waits until the Library shows just these documents, in this order. */
export async function expectCards(page: Page, titles: string[]) {
  const names = () =>
    card(page, '.+').evaluateAll((cards) => cards.map(({ ariaLabel }) => ariaLabel.split(', ')[0]));
  await expect.poll(names).toEqual(titles);
}

export async function select(page: Page, titles: string[]) {
  await button(page, 'Select').click();
  for (const title of titles) await card(page, title, 'checkbox').click();
}

export async function goTo(page: Page, destination: string) {
  await button(page, 'Open menu').click();
  await button(page.getByRole('navigation'), destination).click();
}

/** Types into the open dialog and presses its button. */
export async function answer(page: Page, text: string, action: string) {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await button(page.getByRole('dialog'), action).click();
}

export async function downloadArchive(page: Page) {
  const [{ name, bytes }] = await downloadsOf(page, 1, () => button(page, 'Create backup').click());
  expect(name).toMatch(/^Flatleaf backup [\d-]{10}\.zip$/);
  return bytes;
}

export function restore(page: Page, buffer: Buffer) {
  return chooseFiles(page, 'Restore from a backup', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

export async function storedPages(page: Page, id: string) {
  return (await (await readLibrary(page)).open(id).load()).pages;
}

export async function centreOf(target: Locator): Promise<Point> {
  await target.hover({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts one finger down for each stroke, waits for `hold`, then moves them all and lifts them. */
export async function touch(page: Page, strokes: [Point, Point][], hold?: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  const send = (type, share: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: strokes.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  await send('touchStart', 0);
  await hold?.();
  for (let step = 1; step <= 12; step++) await send('touchMove', step / 12);
  await hold?.();
  await send('touchEnd', 1);
  await session.detach();
}
