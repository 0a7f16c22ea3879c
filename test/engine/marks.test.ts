import { boxCorners, FULL_FRAME, mapQuad } from '@flatleaf/engine/geometry/quad';
import type { Mark } from '@flatleaf/engine/model/marks';
import type { Box } from '@flatleaf/engine/model/plane';
import type { Sheet } from '@flatleaf/engine/model/sheet';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { developPage } from '../../apps/mobile/lib/features/documents/develop';
import { createLibrary } from '../../apps/mobile/lib/features/documents/library';
import { appendPage, sheetOf } from '../../apps/mobile/lib/features/documents/page';
import { INKS, MARKERS } from '../../apps/mobile/lib/features/markup/colours';
import { saveMarks } from '../../apps/mobile/lib/features/markup/saveMarks';
import { bootDevice } from '../support/device';
import { type EngineSession, openEngine } from '../support/engine';
import { boxAround, isBlack, isBlue, isYellow } from '../support/marks';
import { type ColourTest, isColoured, isDark, openImage, openPdf, shareOf } from '../support/pdf';
import { drawnSheet, makePdf, SENTENCES } from '../support/pdf-samples';

let session: EngineSession;
beforeAll(async () => {
  session = await openEngine();
});
afterAll(() => session.close());

const ids = { id: 'mark', pageId: 'page' };
const redaction = (box: Box, id = 'box'): Mark => ({
  ...ids,
  id,
  kind: 'redaction',
  corners: boxCorners(box),
});
const jpegOf = async (sheet: Sheet) =>
  (await session.engine.run('exportJpeg', { sheet, quality: 'low', footer: null })).bytes;

const INK = { x: 0.45, y: 0.68, w: 0.1, h: 0.04 };
const LETTER = { x: 0.3, y: 0.2515, w: 0.4, h: 0.004 };
const BESIDE_LETTER = { x: 0.3, y: 0.265, w: 0.4, h: 0.01 };

/** A line of print that has been highlighted twice, and a blue block for a signature. */
async function markedSheet(): Promise<Sheet> {
  const points = [0.1, 0.9].map((x) => ({ x, y: 0.254 }));
  const highlight: Mark = {
    ...ids,
    kind: 'highlight',
    colour: MARKERS.yellow,
    width: 0.07,
    points,
  };
  const block = { x: 0.5, y: 0.7, width: 0.2, aspect: 0.5, rotation: 0, path: 'M0 0H1000V500H0Z' };
  return {
    ...(await drawnSheet('<rect x="120" y="200" width="360" height="6"/>')),
    marks: [
      { ...ids, ...block, kind: 'signature', signatureId: 's', colour: INKS.blue },
      { ...highlight, colour: MARKERS.pink },
      highlight,
    ],
  };
}

test('a black-and-white page keeps its coloured marks, and print under a highlight stays black', async () => {
  const sheet = { ...(await markedSheet()), look: 'bw' as const };
  const [{ pixels }] = (
    await openPdf(await makePdf(session.engine, [{ sheet }]), { longEdge: 1200 })
  ).pages;
  expect(shareOf(pixels, isBlue, INK)).toBe(1);
  expect(shareOf(pixels, (...rgb) => isYellow(...rgb) && rgb[1] > 215, BESIDE_LETTER)).toBe(1);
  expect(shareOf(pixels, isBlack, LETTER)).toBe(1);
});

test('in a fax a blue signature is black, and highlights change nothing', async () => {
  const sheet = await markedSheet();
  const sheets = [sheet, { ...sheet, marks: sheet.marks.slice(0, 1) }, { ...sheet, marks: [] }];
  const fax = await makePdf(
    session.engine,
    sheets.map((each) => ({ sheet: each })),
    { layout: 'fax' },
  );
  const [marked, signed, plain] = (await openPdf(fax)).pages;
  expect(Buffer.compare(marked.images[0].bits!, signed.images[0].bits!)).toBe(0);
  expect([marked, plain].map(({ pixels }) => shareOf(pixels, isBlack, INK))).toEqual([1, 0]);
  expect(shareOf(plain.pixels, isDark)).toBeGreaterThan(0.003);
});

test.each(['untouched', 'color', 'grayscale', 'bw', 'enhanced'] as const)(
  '%s: the files are the very same whatever is under a redaction',
  async (look) => {
    const filesOf = async (secret: string, marks: Mark[]) => {
      const page = await drawnSheet(
        `<text x="60" y="200" font-size="20">PIN</text><text x="200" y="200" font-size="20">${secret}</text>`,
      );
      const sheet = { ...page, look, marks, rotation: 90 as const };
      const {
        pages: [{ images, pixels }],
      } = await openPdf(await makePdf(session.engine, [{ sheet }]));
      expect(images).toHaveLength(1);
      return Buffer.concat([await jpegOf(sheet), Buffer.from(pixels.data)]);
    };
    const covered = [redaction({ x: 0.32, y: 0.22, w: 0.12, h: 0.04 })];
    const first = await filesOf('4711', covered);
    expect(first.equals(await filesOf('8090', covered))).toBe(true);
    expect(first.equals(await filesOf('4711 0815', covered))).toBe(false);
  },
);

test('on an ID card, redactions keep their secrets when the sides are re-cropped and turned', async () => {
  const { engine } = session;
  const [front, back] = await Promise.all(
    ['red', 'blue'].map(
      async (fill) =>
        (
          await drawnSheet(
            `<rect x="520" y="300" width="160" height="50" fill="${fill}"/>`,
            856,
            540,
          )
        ).front.image,
    ),
  );
  const library = createLibrary(bootDevice());
  const id = await library.create({}, async (draft) => {
    const reverse = { originalPath: await draft.write(back, 'png'), corners: FULL_FRAME };
    const card = {
      id: 'card',
      corners: FULL_FRAME,
      back: reverse,
      physicalSize: { width: 210, height: 297 },
    };
    await appendPage(draft, { bytes: front, extension: 'png', width: 856, height: 540 }, card);
  });
  const door = library.open(id);
  const stored = async () => (await door.load()).pages[0];
  const exported = async (changes = {}) =>
    openImage(await jpegOf({ ...(await sheetOf(door, await stored())), ...changes }));

  await developPage(engine, door, 'card', () => ({}));
  const bare = await exported();
  const isRed: ColourTest = (red, green) => red - green > 70;
  const marks = [isRed, isBlue].map((isSecret, i) => {
    const { x, y, w, h } = boxAround(bare, isSecret);
    return redaction({ x: x - 0.004, y: y - 0.004, w: w + 0.008, h: h + 0.008 }, `box${i}`);
  });
  await saveMarks(engine, door, [{ base: await stored(), marks }]);

  const tight = boxCorners({ x: 0.25, y: 0.2, w: 0.7, h: 0.7 });
  const turned = (by: number) => mapQuad(tight, (_, i) => tight[(i + by) % 4]);
  await developPage(engine, door, 'card', (page) => ({
    corners: turned(1),
    back: { ...page.back!, corners: turned(2) },
  }));
  expect(shareOf(await exported({ marks: [] }), isColoured)).toBeGreaterThan(0.002);
  expect(shareOf(await exported(), isColoured)).toBe(0);
  expect((await stored()).physicalSize).toEqual({ width: 210, height: 297 });
});

test('typed text in each language is traced to a small outline that matches its letters', async () => {
  for (const text of SENTENCES) {
    const lettering = (await session.engine.run('traceText', { text }))!;
    expect(lettering.path.length / text.length, text).toBeLessThan(1500);
    const [set, traced] = await session.page.evaluate(
      ([line, { path, ems }]) =>
        [false, true].map((fromOutline) => {
          const surface = new OffscreenCanvas(3000, 200).getContext('2d')!;
          surface.font = '96px Helvetica, Arial, sans-serif';
          if (fromOutline) {
            surface.scale((96 * ems) / 1000, (96 * ems) / 1000);
            surface.fill(new Path2D(path));
          } else surface.fillText(line, 20, 130);
          return surface.getImageData(0, 0, 3000, 200).data.reduce((ink, level) => ink + level);
        }),
      [text, lettering] as const,
    );
    expect(Math.abs(traced / set - 1), text).toBeLessThan(0.02);
  }
  expect(await session.engine.run('traceText', { text: '\u200B' })).toBeNull();
});

test("a signature's PNG is its ink on nothing", async () => {
  const drawing = { path: 'M0 0H1000L0 250Z', aspect: 0.25, colour: INKS.blue };
  const png = await openImage((await session.engine.run('renderSignature', drawing)).bytes);
  expect([png.width, png.height, png.data.at(-1)]).toEqual([800, 200, 0]);
  expect(shareOf(png, isBlue)).toBeCloseTo(0.5, 1);
});
