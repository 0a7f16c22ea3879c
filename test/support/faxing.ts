import type { Locator, Page } from '@playwright/test';

import { givePremium, seed, setStored } from './browser-storage';
import { addDocument, type SampleDocument } from './documents';

/** Opens Fax send on a new document, as a Premium user who has `agreed` to the notice before. */
export async function openFaxForm(
  page: Page,
  sample: SampleDocument = {},
  agreed = true,
): Promise<void> {
  await givePremium(page);
  await setStored(page, 'settings', { autoRecognise: false });
  await setStored(page, 'faxSender', { agreed });
  const id = await seed(page, (library) => addDocument(library, { title: 'Lease', ...sample }));
  await page.goto(`/document/${id}/fax`);
}

export function faxField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name: new RegExp(`^${name}`) });
}

export async function sendFaxTo(page: Page, number = '202 555 0100'): Promise<void> {
  await faxField(page, 'Fax number').fill(number);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** The newest job's card in Fax history. */
export function newestFax(page: Page): Locator {
  return page.getByRole('group', { name: /^Fax to/ }).first();
}
