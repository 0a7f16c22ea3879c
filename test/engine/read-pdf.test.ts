import { degrees, PDFName, PDFString, setGraphicsState } from '@cantoo/pdf-lib';
import { readPdfPages } from '@flatleaf/engine/client/read-pdf';
import { visibleWords } from '@flatleaf/engine/geometry/marks';
import { boxCorners } from '@flatleaf/engine/geometry/quad';
import { joinWords } from '@flatleaf/engine/model/words';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { composePdf, contractPdf, inRanges } from '../support/arriving-pdfs';
import { openEngine } from '../support/engine';
import { isColoured, isDark, openImage, shareOf } from '../support/pdf';

let session;
beforeAll(async () => void (session = await openEngine()));
afterAll(() => session.close());

async function read(bytes, password?) {
  const pages = [];
  const onPage = (page, index) => void (pages[index] = page);
  await readPdfPages(session.engine, inRanges(bytes), { password, onPage });
  return pages;
}

/** One page of 500 by 100 points, which is quick to draw. */
async function readStrip(draw) {
  const [page] = await read(await composePdf((pdf, font) => draw(pdf.addPage([500, 100]), font)));
  return { ...page, pixels: await openImage(page.image.bytes) };
}

const codeOf = (reading) => reading.catch(({ code }) => code);

describe('reading a PDF', () => {
  it('gives every page at HD with its size and its own words', async () => {
    const pages = await read(await contractPdf(5));
    expect(pages.map(({ words }) => joinWords(words).slice(0, 20))).toEqual(
      [1, 2, 3, 4, 5].map((number) => `Clause ${number}\n\nThe tenant`),
    );
    expect(pages[4]).toMatchObject({
      image: { width: 2333, height: 3300 },
      physicalSize: { width: expect.closeTo(210), height: expect.closeTo(297) },
    });
    const seal = { x: 0.82, y: 0.07, w: 0.04, h: 0.03 };
    expect(shareOf(await openImage(pages[4].image.bytes), isColoured, seal)).toBe(1);
  });

  it('places each word of a line where its letters are', async () => {
    let widthOf;
    const { words } = await readStrip((page, font) => {
      widthOf = (text) => font.widthOfTextAtSize(text, 20);
      page.drawText('illiillii MMMMMM 4711 end', { x: 10, y: 40, size: 20, font });
    });
    expect(words[2].text).toBe('4711');
    expect(words[2].box.x * 500).toBeCloseTo(10 + widthOf('illiillii MMMMMM '), 0);
    expect(words[2].box.w * 500).toBeCloseTo(widthOf('4711'), 0);
  });

  it('follows columns, and keeps a footnote mark apart from its number', async () => {
    const { words } = await readStrip((page, font) => {
      const style = { size: 10, lineHeight: 12, font };
      page.drawText('left top\n100', { x: 10, y: 70, ...style });
      page.drawText('2', { x: 26.7, y: 62, ...style, size: 6 });
      page.drawText('right top\nright foot', { x: 250, y: 70, ...style });
    });
    expect(joinWords(words)).toBe('left top\n100 2\n\nright top\nright foot');
  });

  it.each([90, 180, 270])('keeps words on their ink on a page turned by %i°', async (turn) => {
    const { words, pixels } = await readStrip((page, font) => {
      page.drawText('HHHH', { x: 60, y: 50, size: 30, font });
      page.setCropBox(50, 10, 400, 80);
      page.setRotation(degrees(turn));
    });
    expect(words).toMatchObject([{ text: 'HHHH', turn: 360 - turn }]);
    expect(shareOf(pixels, isDark, words[0].box)).toBeGreaterThan(0.2);
  });

  it('shows a filled field, finds its value, and loses it under a redaction', async () => {
    const { words, pixels } = await readStrip((page, font) => {
      const field = page.doc.getForm().createTextField('name');
      field.setText('Ada Byron');
      field.addToPage(page, { x: 50, y: 40, width: 400, height: 20, borderWidth: 0, font });
    });
    const surname = { x: 0.18, y: 0.4, w: 0.1, h: 0.2 };
    expect(shareOf(pixels, isDark, surname)).toBeGreaterThan(0.05);
    expect(joinWords(words)).toBe('Ada Byron');
    expect(visibleWords(words, [{ kind: 'redaction', corners: boxCorners(surname) }])).toEqual([]);
  });

  it('shows the value of a field that is too low for one of its lines', async () => {
    const { pixels } = await readStrip((page, font) => {
      const form = page.doc.getForm();
      const field = form.createTextField('name');
      field.enableMultiline();
      field.setText('Ada Byron');
      field.addToPage(page, { x: 50, y: 20, width: 400, height: 8, borderWidth: 0, font });
      const [widget] = field.acroField.getWidgets();
      widget.setDefaultAppearance('/Helvetica 11 Tf');
      widget.dict.delete(PDFName.of('AP'));
      // As in a form that leaves its fields' drawing to the viewer.
      form.updateFieldAppearances = () => {};
    });
    expect(shareOf(pixels, isDark, { x: 0.1, y: 0.72, w: 0.07, h: 0.08 })).toBeGreaterThan(0.1);
  });

  it('reads Japanese through a character map that the file does not carry', async () => {
    const { words } = await readStrip((page) => {
      const { context } = page.doc;
      const [Registry, Ordering] = [PDFString.of('Adobe'), PDFString.of('Japan1')];
      const face = {
        Subtype: 'CIDFontType0',
        CIDSystemInfo: { Registry, Ordering },
        FontDescriptor: { FontName: 'HeiseiMin-W3', Flags: 6 },
      };
      const font = { Subtype: 'Type0', Encoding: '90ms-RKSJ-H', DescendantFonts: [face] };
      page.node.setFontDictionary(PDFName.of('J'), context.register(context.obj(font)));
      page.node.addContentStream(
        context.register(context.stream('BT /J 20 Tf 9 40 Td <93fa967b8cea> Tj ET')),
      );
    });
    expect(joinWords(words)).toBe('日本語');
  });

  it('applies a soft mask, as drop shadows have', async () => {
    const { pixels } = await readStrip((page) => {
      const { context } = page.doc;
      const leftHalf = context.stream('0 g 0 0 500 100 re f 1 g 0 0 250 100 re f', {
        Subtype: 'Form',
        BBox: [0, 0, 500, 100],
        Group: { S: 'Transparency', CS: 'DeviceGray' },
      });
      const state = context.obj({ SMask: { S: 'Luminosity', G: context.register(leftHalf) } });
      page.node.setExtGState(PDFName.of('Masked'), state);
      page.pushOperators(setGraphicsState('Masked'));
      page.drawRectangle({ x: 0, y: 0, width: 500, height: 100 });
    });
    expect(shareOf(pixels, isDark, { x: 0.1, y: 0.1, w: 0.3, h: 0.8 })).toBe(1);
    expect(shareOf(pixels, isDark, { x: 0.6, y: 0.1, w: 0.3, h: 0.8 })).toBe(0);
  });

  it('asks for a password, and tells a wrong one from none', async () => {
    const locked = await contractPdf(1, 'sésame');
    expect(await codeOf(read(locked))).toBe('pdf-needs-password');
    expect(await codeOf(read(locked, 'sesame'))).toBe('pdf-wrong-password');
    expect(await read(locked, 'sésame')).toHaveLength(1);
  });

  it('reads a file with stray bytes at both ends', async () => {
    const padded = Buffer.concat([Buffer.from('\r\n'), await contractPdf(1), Buffer.alloc(500)]);
    expect(await read(padded)).toHaveLength(1);
  });

  it('names the cause for each file that it refuses', async () => {
    const endless = await composePdf((pdf) => Array.from({ length: 2001 }, () => pdf.addPage()));
    const heavy = readPdfPages(session.engine, { size: 200_000_001, read: expect.unreachable }, {});

    expect(await codeOf(heavy)).toBe('pdf-too-large');
    expect(await codeOf(read(endless))).toBe('pdf-too-many-pages');
    expect(await codeOf(read(Buffer.alloc(0)))).toBe('file-empty');
    expect(await codeOf(read(Buffer.from('<html>Sign in</html>')))).toBe('not-a-pdf');
    expect(await codeOf(read((await contractPdf(2)).subarray(0, -200)))).toBe('pdf-damaged');
    expect(await codeOf(read(Buffer.from('%PDF-1.7\nnothing\n%%EOF')))).toBe('pdf-damaged');
  });
});
