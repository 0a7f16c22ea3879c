import {
  boundingBox,
  boxCorners,
  distance,
  FULL_FRAME,
  turnPoint,
} from '@flatleaf/engine/geometry/quad';
import type { Box, Rotation } from '@flatleaf/engine/model/plane';
import type { Locator, Page } from '@playwright/test';

import { appendPage, attachRendering } from '../../apps/mobile/lib/features/documents/page';
import { seed } from '../support/browser-storage';
import { downloadsOf, openExportSheet } from '../support/export-sheet';
import { sweep } from '../support/fingers';
import {
  addScrawl,
  boxAround,
  isBlue,
  isYellow,
  paperOf,
  press,
  saveAndReturn,
  touchPaper,
} from '../support/marks';
import { type ColourTest, isDark, openImage, type Pixels, shareOf } from '../support/pdf';
import { drawnSheet } from '../support/pdf-samples';
import { button, expect, test } from './fixtures';

test.use({ deviceScaleFactor: 3 });

const TOLERANCE = 0.005;
const isRed: ColourTest = (red, green) => red - green > 90;

/** Where each kind of mark is put, on the page as it is shown, and how to tell its pixels. */
const SPOTS = {
  signature: { x: 0.3, y: 0.25, isInk: isBlue },
  text: { x: 0.65, y: 0.25, isInk: isDark },
  highlight: { x: 0.3, y: 0.5, isInk: isYellow },
  tick: { x: 0.25, y: 0.75, isInk: isDark },
  redaction: { x: 0.7, y: 0.75, isInk: isDark },
};
/** The quarter of the page that a dark mark has to itself. */
const areaOf = ({ x, y, isInk }: (typeof SPOTS)['tick']): Box =>
  isInk === isDark
    ? { x: x < 0.5 ? 0.02 : 0.42, y: y < 0.5 ? 0.05 : 0.5, w: x < 0.5 ? 0.4 : 0.53, h: 0.45 }
    : { x: 0, y: 0, w: 1, h: 1 };

function boxesIn(pixels: Pixels, turnedBy: Rotation = 0): Box[] {
  return Object.values(SPOTS).map((spot) => {
    const area = boundingBox(boxCorners(areaOf(spot)).map((corner) => turnPoint(corner, turnedBy)));
    return boxAround(pixels, spot.isInk, area);
  });
}

/** A screenshot is cut at whole points, so its boxes are set back onto the element's own edges. */
async function boxesOn(paper: Locator, turnedBy?: Rotation): Promise<Box[]> {
  const pixels = await openImage(await paper.screenshot());
  const { x, y, width, height } = (await paper.boundingBox())!;
  const [across, down] = [pixels.width / 3 / width, pixels.height / 3 / height];
  return boxesIn(pixels, turnedBy).map((box) => ({
    x: box.x * across - (x % 1) / width,
    y: box.y * down - (y % 1) / height,
    w: box.w * across,
    h: box.h * down,
  }));
}

function expectSamePlaces(shown: Box[], exported: Box[]): void {
  Object.keys(SPOTS).forEach((kind, i) => {
    const gaps = boxCorners(shown[i]).map((corner, j) =>
      distance(corner, boxCorners(exported[i])[j]),
    );
    expect(Math.max(...gaps), kind).toBeLessThan(TOLERANCE);
  });
}

async function exportedPage(page: Page): Promise<Pixels> {
  await openExportSheet(page, 'JPEG', 'Medium');
  return openImage((await downloadsOf(page))[0].bytes);
}

/** Puts every kind of mark on a turned page that is blank but for a red secret. */
async function markPage(page: Page, rotation: Rotation): Promise<Box[]> {
  const secret = turnPoint(SPOTS.redaction, ((360 - rotation) % 360) as Rotation);
  const { front } = await drawnSheet(
    `<circle cx="${secret.x * 600}" cy="${secret.y * 800}" r="9" fill="red"/>`,
  );
  const image = { bytes: front.image, extension: 'png' as const, width: 600, height: 800 };
  const id = await seed(page, async (library, device) => {
    await addScrawl(device);
    return library.create({}, async (draft) => {
      const added = await appendPage(draft, image, {
        corners: FULL_FRAME,
        origin: 'pdf',
        rotation,
      });
      await attachRendering(draft, added, { page: image, thumbnail: image });
    });
  });
  await page.goto(`/document/${id}`);
  await press(page, 'Highlight');
  await touchPaper(page, ...sweep(SPOTS.highlight, 0.3, 0.04, 2));
  await saveAndReturn(page);

  await press(page, 'Sign');
  await touchPaper(page, SPOTS.text);
  await press(page, 'Date');
  await button(page, /^Placed text/).waitFor();
  await touchPaper(page, SPOTS.tick);
  await press(page, 'Tick');
  await touchPaper(page, SPOTS.redaction);
  await press(page, 'Redact');
  await touchPaper(page, SPOTS.signature);
  await press(page, 'Signature', /^Signature 1/);
  await button(page, 'Placed signature').waitFor();
  const shown = await boxesOn(paperOf(page));
  await saveAndReturn(page);
  return shown;
}

for (const rotation of [0, 90, 180, 270] as const) {
  test(`on a page turned by ${rotation}°, each kind of mark exports where the screen showed it`, async ({
    page,
  }) => {
    const shown = await markPage(page, rotation);
    const exported = await exportedPage(page);
    expectSamePlaces(shown, boxesIn(exported));
    expect(shareOf(exported, isRed)).toBe(0);
    const [, date] = shown;
    expect(date.w, 'the date stands upright').toBeGreaterThan(3 * date.h);
  });
}

test('after a re-crop and a turn, marks export where the pager shows them and the secret stays covered', async ({
  page,
}) => {
  const [signatureBefore] = await markPage(page, 0);
  await press(page, 'Edit page');
  for (const key of ['ArrowRight', 'ArrowDown']) {
    for (let i = 0; i < 8; i++)
      await page.getByRole('slider', { name: 'Top left corner' }).press(key);
  }
  await press(page, 'Rotate');
  await saveAndReturn(page);

  const shown = await boxesOn(page.getByRole('img', { name: 'Page 1' }), 90);
  const exported = await exportedPage(page);
  expectSamePlaces(shown, boxesIn(exported, 90));
  expect(signatureBefore.x - shown[0].y).toBeGreaterThan(0.02);
  expect(shareOf(exported, isRed)).toBe(0);
});
