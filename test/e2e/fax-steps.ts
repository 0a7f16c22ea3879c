import { receivedFaxes, receivedPdf } from '../../dev/backend/controls';
import { readDisk } from '../support/browser-storage';
import { newestFax } from '../support/faxing';
import { openPdf } from '../support/pdf';
import { expect } from './fixtures';

export const status = (page, name) => newestFax(page).getByText(name, { exact: true });
export const parcels = async (page) =>
  [...(await readDisk(page)).files.keys()].filter((path) => path.startsWith('outbox/'));

/** Moves the app's clock from poll to poll. */
export function reaches(page, name) {
  return expect(async () => {
    await page.clock.fastForward(30_000);
    await expect(status(page, name)).toBeVisible({ timeout: 1000 });
  }).toPass();
}

export async function onlyFaxAt({ url }) {
  const faxes = await receivedFaxes(url);
  expect(faxes).toHaveLength(1);
  return { ...faxes[0], ...(await openPdf(await receivedPdf(url, faxes[0].serverJobId))) };
}
