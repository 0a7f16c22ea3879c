import { mapQuad, turnPoint } from '@flatleaf/engine/geometry/quad';
import type { Mark } from '@flatleaf/engine/model/marks';
import type { Point } from '@flatleaf/engine/model/plane';
import type { Quality, Sheet } from '@flatleaf/engine/model/sheet';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { type EngineSession, openEngine } from '../support/engine';
import { isColoured, isDark, openImage, openPdf, shareOf } from '../support/pdf';
import { drawnSheet, makePdf } from '../support/pdf-samples';
import { deskPhoto } from '../support/photos';
import { levelOf } from '../support/rasters';

const LOOKS = ['color', 'grayscale', 'bw', 'enhanced'] as const;

let session: EngineSession;
beforeAll(async () => {
  session = await openEngine();
});
afterAll(() => session.close());

async function exported(sheet: Sheet, footer: string | null = null, quality: Quality = 'low') {
  return openImage((await session.engine.run('exportJpeg', { sheet, quality, footer })).bytes);
}

const around = ({ x, y }: Point) => ({ x: x - 0.01, y: y - 0.01, w: 0.02, h: 0.02 });
const spot = { x: 0.3, y: 0.2 };
const ids = { id: 'mark', pageId: 'page' };
const highlight: Mark = {
  ...ids,
  kind: 'highlight',
  colour: '#ffee55',
  width: 0.1,
  points: [spot, { x: 0.4, y: 0.2 }],
};
const tick: Mark = {
  ...ids,
  ...spot,
  kind: 'tick',
  path: 'M0 500L400 1000L1000 0L400 700Z',
  width: 0.2,
  aspect: 1,
  rotation: 0,
  colour: '#000000',
};

test('a tilted photo gives a white page of true shape with no desk, in every look', async () => {
  const photo = deskPhoto({ pose: { tilt: 30, turn: 8 }, shadow: 0.6, dimness: 0.3 });
  const corners = mapQuad(photo.corners, ({ x, y }) => ({ x: x + 0.004, y: y - 0.002 }));
  const sheet = { ...(await drawnSheet()), front: { image: photo.bytes, corners } };
  for (const look of LOOKS) {
    const page = await exported({ ...sheet, look });
    expect(page.width / page.height).toBeCloseTo(210 / 297, 2);
    expect(
      levelOf(page, [0, 0, page.width, 12], [page.width - 12, 0, 12, page.height]),
    ).toBeGreaterThan(252);
    expect(shareOf(page, isDark)).toBeGreaterThan(0.005);
    if (look === 'grayscale' || look === 'bw') expect(shareOf(page, isColoured)).toBe(0);
  }
});

test.each([1450, 2300, 4500])(
  'hairlines %i pixels across stay equally dark when shrunk',
  async (width) => {
    const columns = Array.from({ length: Math.floor(width / 41) - 1 }, (_, i) => 41 * (i + 1));
    const lines = columns.map((x) => `<rect x="${x}" width="1" height="200"/>`);
    const { page } = await session.engine.run('renderPage', {
      sheet: await drawnSheet(lines.join(''), width, 200),
      longEdge: 1200,
    });
    const pixels = await openImage(page.bytes);
    const ink = columns.map(
      (x) => 255 - levelOf(pixels, [Math.round((x * 1200) / width) - 4, 20, 9, 1]),
    );
    expect(Math.max(...ink) / Math.min(...ink)).toBeLessThan(1.35);
  },
);

test.each([0, 90, 180, 270] as const)('print and marks turn together by %i°', async (rotation) => {
  const sheet = await drawnSheet('<rect x="450" y="530" width="60" height="60"/>');
  const page = await exported({ ...sheet, look: 'bw', rotation, marks: [highlight] });
  expect([page.width, page.height]).toEqual(rotation % 180 ? [1200, 900] : [900, 1200]);
  expect(shareOf(page, isDark, around(turnPoint({ x: 0.8, y: 0.7 }, rotation)))).toBe(1);
  expect(shareOf(page, isColoured, around(turnPoint(spot, rotation)))).toBe(1);
});

test('black marks and the footer leave a black-and-white page 1-bit', async () => {
  const sheet: Sheet = { ...(await drawnSheet()), look: 'bw', rotation: 180, marks: [tick] };
  const file = await makePdf(session.engine, [{ sheet }], {
    quality: 'low',
    footer: 'Scanned with Flatleaf',
  });
  const [{ images, pixels }] = (await openPdf(file, { longEdge: 1200 })).pages;
  expect(images).toMatchObject([{ width: 900, height: 1200, oneBit: true }]);
  expect(shareOf(pixels, isDark, { x: 0.6, y: 0.7, w: 0.2, h: 0.2 })).toBeGreaterThan(0.03);
  expect(shareOf(pixels, isDark, { x: 0.4, y: 0.97, w: 0.2, h: 0.03 })).toBeGreaterThan(0.01);
  expect(shareOf(pixels, isDark, { x: 0, y: 0, w: 1, h: 0.6 })).toBe(0);
});

test('both sides of an ID card lie at true size, each the way it was shot', async () => {
  const black = '<rect width="100%" height="100%"/>';
  const [front, back] = [await drawnSheet(black, 800, 520), await drawnSheet(black, 300, 460)];
  const page = await exported({
    ...front,
    back: back.front,
    physicalSize: { width: 210, height: 297 },
  });
  const widthAt = (y: number) => 210 * shareOf(page, isDark, { x: 0, y, w: 1, h: 0.01 });
  expect([widthAt(0.33), widthAt(0.62)]).toEqual([expect.closeTo(85.6, 0), expect.closeTo(54, 0)]);
  expect(297 * shareOf(page, isDark, { x: 0.5, y: 0, w: 0.01, h: 1 })).toBeCloseTo(54 + 85.6, 0);
});

test('screen copies are unrotated and not enlarged, and only the thumbnail has marks', async () => {
  const sheet: Sheet = { ...(await drawnSheet('', 900, 1200)), rotation: 90, marks: [highlight] };
  const { page, thumbnail } = await session.engine.run('renderPage', { sheet });
  const again = await session.engine.run('renderThumbnail', {
    page: page.bytes,
    marks: sheet.marks,
  });
  expect([page.height, thumbnail.height, again.height]).toEqual([1200, 720, 720]);
  const copies = await Promise.all([page, thumbnail, again].map(({ bytes }) => openImage(bytes)));
  expect(copies.map((copy) => shareOf(copy, isColoured, around(spot)))).toEqual([0, 1, 1]);
});

test.each([
  [1, 1],
  [3000, 2],
  [7, 900],
])('a blank picture of %i×%i stays blank in every look', async (width, height) => {
  const { front } = await drawnSheet('', width, height);
  const previews = await session.engine.run('previewPage', {
    shot: front,
    looks: [...LOOKS],
    longEdge: 300,
  });
  for (const preview of previews) {
    expect(Math.max(preview.width, preview.height)).toBe(300);
    expect(shareOf(await openImage(preview.bytes), isDark)).toBe(0);
  }
});
