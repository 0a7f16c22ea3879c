import { givePremium, setStored } from '../support/browser-storage';
import { downloadsOf, openExportSheet } from '../support/export-sheet';
import { isDark, openPdf, shareOf } from '../support/pdf';
import { deskPhoto } from '../support/photos';
import { finishedScan, importPhotos } from '../support/scanning';
import { button, expect, test } from './fixtures';

test('sideways and upside-down photos export upright for a free user, with the text on the ink', async ({
  page,
}) => {
  const sideways = deskPhoto({ width: 2000, height: 1500, pose: { turn: 87 } });
  const upsideDown = deskPhoto({ width: 1500, height: 2000, pose: { turn: 183 } });
  const [phrase] = /([a-z]+ ){4}[a-z]+/.exec(sideways.text);
  await setStored(page, 'settings', { autoShutter: false });
  await page.goto('/scan');
  await importPhotos(page, { 'first.jpg': sideways.bytes, 'second.jpg': upsideDown.bytes });
  for (const number of [1, 2]) {
    await expect(page.getByText(`Photo ${number} of 2`)).toBeVisible();
    await button(page, 'Keep page').click();
  }
  await button(page, 'Done').click();
  await button(page, 'Recognise text').click();
  await expect(page.getByText('3 of 3 free recognitions left today')).toBeVisible();
  expect((await finishedScan(page)).pages).toMatchObject([{ rotation: 270 }, { rotation: 180 }]);

  await button(page, 'Recognise text').click();
  await expect(button(page, 'Read again')).toBeVisible({ timeout: 90_000 });
  await button(page, 'Back').click();
  await openExportSheet(page, 'Medium');
  const [{ bytes }] = await downloadsOf(page);
  const { pages } = await openPdf(bytes, { longEdge: 1600 });

  expect(pages).toHaveLength(2);
  for (const { text, runs, pixels } of pages) {
    expect(text).toContain(phrase);
    const lines = runs.filter((run) => run.text.length > 40);
    expect(lines.length).toBeGreaterThan(5);
    for (const { from, to } of lines) {
      const inkOn = (x, w) => shareOf(pixels, isDark, { x, w, y: from[1] - 0.006, h: 0.005 });
      expect(to[1]).toBeCloseTo(from[1]);
      expect(inkOn(from[0], to[0] - from[0])).toBeGreaterThan(0.2);
      expect(Math.min(inkOn(from[0], 0.02), inkOn(to[0] - 0.02, 0.02))).toBeGreaterThan(0);
      expect([inkOn(from[0] - 0.03, 0.02), inkOn(to[0] + 0.01, 0.02)]).toEqual([0, 0]);
    }
  }
});

for (const premium of [true, false]) {
  test(`a scan shared at once is searchable, ${premium ? 'unasked with Premium' : 'for one free recognition'}`, async ({
    page,
  }) => {
    const letter = deskPhoto({ width: 1500, height: 2000 });
    if (premium) await givePremium(page);
    await setStored(page, 'settings', { autoRecognise: true });
    await page.goto('/');
    // Idle reading never gets its turn, so only the export can read the page.
    await page.evaluate(() => void navigator.locks.request('idle', () => new Promise(() => {})));
    await importPhotos(page, { 'letter.jpg': letter.bytes }, 'Import photos');
    await button(page, 'Keep page').click();
    const sheet = await openExportSheet(page);
    const choice = sheet.getByRole('radio', { name: 'Make searchable' });
    await expect(choice).toBeChecked({ checked: premium });
    if (!premium) {
      await choice.click();
      await expect(sheet).toContainText('3 of 3 free recognitions left today');
    }
    const [{ bytes }] = await downloadsOf(page);
    expect((await openPdf(bytes)).pages[0].text).toContain(
      /([a-z]+ ){4}[a-z]+/.exec(letter.text)[0],
    );
    if (premium) return;
    await button(page, 'Recognise text').click();
    await button(page, 'Read again').click();
    await expect(page.getByText('2 of 3 free recognitions left today')).toBeVisible();
  });
}
