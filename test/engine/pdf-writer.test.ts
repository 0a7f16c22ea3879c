import { boundingBox, boxCorners, turnBy, turnPoint } from '@flatleaf/engine/geometry/quad';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { openEngine } from '../support/engine';
import { isColoured, isDark, openPdf, shareOf } from '../support/pdf';
import { drawnSheet, makePdf, SENTENCES, setWords } from '../support/pdf-samples';

const ROTATIONS = [0, 90, 180, 270];
const square = (x, y, size = 60, fill = 'black') =>
  `<rect x="${x}" y="${y}" width="${size}" height="${size}" fill="${fill}"/>`;
const densePrint = Array.from(
  { length: 60 },
  (_, row) =>
    `<text x="80" y="${100 + row * 30}" font-size="22">${SENTENCES[row % 5].repeat(3)}</text>`,
).join('');

let session;
let blank;
const exported = async (pages, order) => openPdf(await makePdf(session.engine, pages, order));

beforeAll(async () => {
  session = await openEngine();
  blank = await drawnSheet();
});
afterAll(() => session.close());

describe('pages', () => {
  test('each has its own picture, in order, though earlier ones load slower', async () => {
    const sheets = await Promise.all(
      [0, 1, 2, 3, 4, 5].map((i) => drawnSheet(square(i * 100, 0, 100))),
    );
    const loadPage = async (index) => {
      await new Promise((resolve) => setTimeout(resolve, index % 3 ? 0 : 200));
      return { sheet: sheets[index], words: [] };
    };
    const { pages } = await exported(sheets, { loadPage });
    const markers = pages.map(({ pixels }) =>
      sheets.findIndex(
        (_, i) => shareOf(pixels, isDark, { x: i / 6, y: 0, w: 1 / 6, h: 0.1 }) > 0.9,
      ),
    );
    expect(markers).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('all four corners show for every pair of neighbouring rotations', async () => {
    const sheet = await drawnSheet(
      square(0, 0, 60, '#900') + square(540, 0) + square(540, 740) + square(0, 740),
    );
    const everyPair = [...'00102031121322330'].map((digit) => digit * 90);
    const { pages } = await exported(
      everyPair.map((rotation) => ({ sheet: { ...sheet, rotation } })),
    );
    const corners = boxCorners({ x: 0, y: 0, w: 0.95, h: 0.95 }).map((at) => ({
      ...at,
      w: 0.05,
      h: 0.05,
    }));
    for (const { pixels } of pages) {
      for (const corner of corners) expect(shareOf(pixels, isDark, corner)).toBeGreaterThan(0.9);
    }
    const redCorner = ({ pixels }) =>
      corners.findIndex((at) => shareOf(pixels, isColoured, at) > 0.9);
    expect(pages.map((page) => redCorner(page) * 90)).toEqual(everyPair);
  });

  test('quality sets the pixels and the file size, and never the page box', async () => {
    const sheet = await drawnSheet(densePrint, 1237, 2000);
    const files = await Promise.all(
      ['low', 'medium', 'hd'].map((quality) => makePdf(session.engine, [{ sheet }], { quality })),
    );
    const pages = await Promise.all(files.map(async (file) => (await openPdf(file)).pages[0]));
    expect(pages.map(({ images }) => images[0].height)).toEqual([1200, 2000, 3300]);
    expect(files[1].length).toBeGreaterThan(1.5 * files[0].length);
    expect(files[2].length).toBeGreaterThan(1.5 * files[1].length);
    expect(pages[0].millimetres.height).toBeCloseTo(297, 1);
    for (const { millimetres } of pages) expect(millimetres).toEqual(pages[0].millimetres);
  });

  test('black and white is 1-bit, and small enough for 50 dense pages in 5 MB', async () => {
    const sheet = { ...(await drawnSheet(densePrint, 1414, 2000)), look: 'bw' };
    const file = await makePdf(session.engine, [{ sheet }], { quality: 'medium' });
    const [{ images, pixels }] = (await openPdf(file)).pages;
    expect(images).toMatchObject([{ width: 1414, height: 2000, oneBit: true }]);
    expect(shareOf(pixels, isDark)).toSatisfy((ink) => ink > 0.03 && ink < 0.3);
    expect(50 * file.length).toBeLessThan(5e6);
  });

  test('a fax turns a landscape page onto the sheet, below the header line, with no text', async () => {
    const frame =
      '<rect x="8" y="8" width="984" height="584" fill="none" stroke="navy" stroke-width="8"/>';
    const page = { sheet: await drawnSheet(frame, 1000, 600), words: setWords(['Not sent']) };
    const { pages } = await exported([page], { layout: 'fax', paper: 'letter' });
    const [{ millimetres, images, pixels, text }] = pages;
    expect(millimetres).toEqual({ width: expect.closeTo(215.9), height: expect.closeTo(279.4) });
    expect([images[0].oneBit, text]).toEqual([true, '']);
    const inkInRows = (y, h) => shareOf(pixels, isDark, { x: 0.3, y, w: 0.4, h });
    expect(inkInRows(0, 0.033)).toBe(0);
    expect(inkInRows(0.033, 0.03)).toBeGreaterThan(0.1);
    expect(inkInRows(0.96, 0.03)).toBeGreaterThan(0.1);
  });
});

describe('the text layer', () => {
  test('carries all 21 languages and leaves no ink', async () => {
    const { pages } = await exported([
      { sheet: blank },
      { sheet: blank, words: setWords(SENTENCES) },
    ]);
    expect(pages[1].text.split('\n')).toEqual(SENTENCES);
    expect(shareOf(pages[1].pixels, isDark)).toBe(0);
  });

  test('keeps the reading order of two skewed columns', async () => {
    const [left, right] = [SENTENCES.slice(0, 4), SENTENCES.slice(4, 8)];
    const words = [
      ...setWords(left, { slope: 0.03 }),
      ...setWords(right, { left: 0.55, slope: 0.03 }),
    ];
    const { pages } = await exported([{ sheet: blank, words }]);
    expect(pages[0].text.split('\n')).toEqual([...left, ...right]);
  });

  test('lies on the word at every rotation and turn', async () => {
    const upright = { x: 0.2, y: 0.1, w: 0.3, h: 0.05 };
    const cases = ROTATIONS.flatMap((rotation) => ROTATIONS.map((turn) => ({ rotation, turn })));
    const { pages } = await exported(
      cases.map(({ rotation, turn }) => {
        const box = boundingBox(boxCorners(upright).map((at) => turnPoint(at, turnBy(0, -turn))));
        return { sheet: { ...blank, rotation }, words: [{ text: 'Total', box, turn, after: '' }] };
      }),
    );
    cases.forEach(({ rotation, turn }, i) => {
      const near = (x) =>
        Object.values(turnPoint({ x, y: 0.14 }, turnBy(rotation, -turn))).map((at) =>
          expect.closeTo(at, 3),
        );
      expect(pages[i].runs).toEqual([{ text: 'Total', from: near(0.2), to: near(0.5) }]);
    });
  });

  test('leaves out what a redaction covers', async () => {
    const words = setWords(['Account 12345678 is closed']);
    const marks = [{ kind: 'redaction', id: 'r', pageId: 'p', corners: boxCorners(words[1].box) }];
    const { pages } = await exported([{ sheet: { ...blank, marks }, words }]);
    expect(pages[0].text).toBe('Account is closed');
  });
});

test.each(['abcd1', 'crème brûlée', 'пароль'])(
  'only the password %s opens it',
  async (password) => {
    const page = { sheet: await drawnSheet(square(0, 0, 600)), words: setWords(['Top secret']) };
    const file = await makePdf(session.engine, [page], { password, title: 'Лист 📄' });
    const { title, pages } = await openPdf(file, { password });
    expect([title, pages[0].text]).toEqual(['Лист 📄', 'Top secret']);
    expect(shareOf(pages[0].pixels, isDark)).toBeCloseTo(0.75, 1);
    await expect(openPdf(file)).rejects.toThrow('No password given');
    await expect(openPdf(file, { password: 'other' })).rejects.toThrow('Incorrect Password');
    expect(file.toString('latin1')).not.toMatch(/JFIF|FEFF041B/i);
  },
);
