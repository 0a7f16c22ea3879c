import { degrees, PDFDocument, PDFName, rgb } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';

import { numberedPdf } from '../../../../test/support/fax-calls';
import { isDark, openPdf, shareOf } from '../../../../test/support/pdf';
import { SENTENCES } from '../../../../test/support/pdf-samples';
import { openUpload } from './open';
import { preparePdf } from './prepare';

const isInk = (...channels) => Math.min(...channels) < 200;
const isRed = (red, green) => red > 200 && green < 100;
const isBlue = (red, _green, blue) => blue > 200 && red < 100;

async function prepared(upload, request = {}) {
  const { bytes } = await preparePdf(Buffer.from(upload), {
    toNumber: '+442079460958',
    ...request,
  });
  return (await openPdf(bytes, { longEdge: 421 })).pages;
}

test('metadata, which may unpack to any size, is dropped unread', async () => {
  const pdf = await PDFDocument.load(await numberedPdf(1));
  pdf.catalog.set(PDFName.of('Metadata'), pdf.context.register(pdf.context.flateStream('<xmp/>')));
  const opened = await openUpload(Buffer.from(await pdf.save()));
  expect(opened.catalog.has(PDFName.of('Metadata'))).toBe(false);
});

describe('fitting', () => {
  test.each(
    [0, 90, 180, -90].flatMap((turn) => [
      [2000, 2900, turn],
      [290, 200, turn],
    ]),
  )(
    'a page of %i×%i turned by %i fills an upright sheet below the header',
    async (width, height, turn) => {
      const pdf = await PDFDocument.create();
      const page = pdf.addPage([2 * width, 2 * height]);
      page.drawRectangle({ ...page.getMediaBox(), color: rgb(1, 0, 0) });
      page.drawRectangle({
        x: 40,
        y: 60,
        width: width + 20,
        height: height + 20,
        color: rgb(0, 0, 0),
      });
      page.setCropBox(50 + width, 70 + height, -width, -height);
      page.setRotation(degrees(turn));

      const [{ millimetres, pixels }] = await prepared(await pdf.save());
      expect([millimetres.width, millimetres.height].map(Math.round)).toEqual([210, 297]);
      expect(shareOf(pixels, isDark)).toBeGreaterThan(0.88);
      expect(shareOf(pixels, isRed)).toBe(0);
      for (const margin of [
        { x: 0, y: 0, w: 1, h: 0.025 },
        { x: 0, y: 0.994, w: 1, h: 1 },
        { x: 0, y: 0, w: 0.01, h: 1 },
        { x: 0.99, y: 0, w: 1, h: 1 },
      ]) {
        expect(shareOf(pixels, isInk, margin)).toBe(0);
      }
    },
  );

  test('annotations and patterns stay on their part of the page', async () => {
    const pdf = await PDFDocument.create();
    const { node } = pdf.addPage([2000, 2800]);
    const { context } = pdf;
    const stream = (...parts) => context.register(context.stream(...parts));
    const BBox = [0, 0, 2000, 2800];
    const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, XStep: 2000, YStep: 2800 };
    const P = stream('0 0 1 rg 0 0 1000 1400 re f', { ...tiling, BBox, Resources: {} });
    const N = stream('1 0 0 rg 0 0 2000 2800 re f', { Subtype: 'Form', BBox });
    node.set(PDFName.Resources, context.obj({ Pattern: { P } }));
    node.set(PDFName.Contents, stream('/Pattern cs /P scn 0 0 2000 2800 re f'));
    node.set(
      PDFName.Annots,
      context.obj([{ Subtype: 'Stamp', F: 4, Rect: [1000, 1400, 2000, 2800], AP: { N } }]),
    );

    const [{ pixels }] = await prepared(await pdf.save());
    expect(shareOf(pixels, isRed, { x: 0.55, y: 0.05, w: 0.4, h: 0.4 })).toBe(1);
    expect(shareOf(pixels, isBlue, { x: 0.05, y: 0.55, w: 0.4, h: 0.4 })).toBe(1);
    expect(shareOf(pixels, isInk, { x: 0.05, y: 0.05, w: 0.4, h: 0.4 })).toBe(0);
  });

  test('North America gets Letter, and there is no cover without a note', async () => {
    const pages = await prepared(await numberedPdf(), {
      toNumber: '+12025550100',
      senderName: 'Ann',
    });
    expect(pages.map(({ text }) => text)).toEqual(['Page 1', 'Page 2']);
    expect(pages[0].millimetres.height).toBeCloseTo(279.4);
  });
});

describe('the cover sheet', () => {
  const letters = (text) => text.replace(/[\s/]/g, '');

  test.each([
    ['all 21 languages', SENTENCES.join('\n')],
    ['one long word', 'W'.repeat(1000)],
    ['a thousand Chinese characters', '發票。'.repeat(333)],
    ['hundreds of lines', Array.from({ length: 250 }, (_, line) => line).join('\n')],
  ])('prints a note of %s whole, inside its margins', async (_name, coverNote) => {
    const sender = { senderName: '髙橋'.repeat(40), senderNumber: '03-1234-5678' };
    const [cover, ...rest] = await prepared(await numberedPdf(1), { coverNote, ...sender });

    expect(rest).toHaveLength(1);
    for (const text of [coverNote, ...Object.values(sender)]) {
      expect(letters(cover.text)).toContain(letters(text));
    }
    expect(shareOf(cover.pixels, isInk, { x: 0, y: 0.36, w: 1, h: 0.2 })).toBeGreaterThan(0.01);
    expect(shareOf(cover.pixels, isInk, { x: 0.91, y: 0, w: 1, h: 1 })).toBe(0);
    expect(shareOf(cover.pixels, isInk, { x: 0, y: 0.94, w: 1, h: 1 })).toBe(0);
  });

  test('joins accents typed apart, and leaves out emoji and control characters', async () => {
    const [cover] = await prepared(await numberedPdf(1), { coverNote: 'Cafe\u0301\t🙂\0ok' });
    expect(cover.text).toContain('Café ok');
  });
});
