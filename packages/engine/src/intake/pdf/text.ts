import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import { OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import type { Word } from '../../model/words';
import { readFieldValues } from './fields';
import { splitWords, wordsOfRuns, type TextRun } from './runs';

/** Each character's advance in each font of a document, under the font's name and the character. */
export type Advances = Map<string, number>;

const USUAL_ADVANCE = 0.5;

/** `getTextContent` iterates over a stream, which WebKit cannot do. */
async function readItems(page: PDFPageProxy): Promise<TextItem[]> {
  const items: TextItem[] = [];
  const write = (chunk: { items: TextItem[] }): void => void items.push(...chunk.items);
  await page.streamTextContent().pipeTo(new WritableStream({ write }));
  return items;
}

/**
 * pdf.js places whole lines. A redaction must know exactly which words it covers, so the lines are
 * divided by the real widths of their glyphs.
 */
async function learnAdvances(page: PDFPageProxy, advances: Advances): Promise<void> {
  const { fnArray, argsArray } = await page.getOperatorList();
  let font = '';
  let unit = 0;
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.setFont) {
      [font] = argsArray[index] as [string];
      const { fontMatrix } = await new Promise<{ fontMatrix?: number[] }>(
        (loaded) => void page.commonObjs.get(font, loaded),
      );
      unit = Math.abs(fontMatrix?.[0] ?? 0.001);
    }
    if (operator !== OPS.showText) continue;
    const [glyphs] = argsArray[index] as [(number | { unicode: string; width: number })[]];
    for (const glyph of glyphs) {
      if (typeof glyph === 'number' || !glyph.width) continue;
      const letters = [...glyph.unicode.normalize('NFKC')];
      for (const letter of letters.filter((each) => !advances.has(font + each))) {
        advances.set(font + letter, (glyph.width * unit) / letters.length);
      }
      advances.set(font + glyph.unicode, glyph.width * unit);
    }
  }
}

function runOfItem(item: TextItem, viewport: PageViewport, advances: Advances): TextRun {
  const [a, b, c, d, x, y] = Util.transform(viewport.transform, item.transform) as number[];
  const vertical = item.dir === 'ttb';
  const fontSize = Math.hypot(c, d);
  return {
    text: item.str,
    // A vertical line hangs from its middle, where a horizontal one stands on its baseline.
    origin: vertical ? { x: x - 0.3 * a, y: y - 0.3 * b } : { x, y },
    angle: Math.atan2(b, a) + (vertical ? Math.PI / 2 : 0),
    length: Math.abs(vertical ? item.height : item.width) * viewport.userUnit,
    fontSize,
    rightToLeft: item.dir === 'rtl',
    advanceOf: (character) =>
      ((advances.get(item.fontName + character) ?? USUAL_ADVANCE) * Math.hypot(a, b)) / fontSize,
  };
}

export async function readWords(page: PDFPageProxy, advances: Advances): Promise<Word[]> {
  const items = await readItems(page);
  const unknown = items
    .filter(({ str }) => splitWords(str).length > 1)
    .flatMap(({ str, fontName }) => [...str].map((character) => fontName + character))
    .filter((key) => !advances.has(key));
  // Learning parses the page again, so it is done only for characters not met before.
  if (unknown.length > 0) await learnAdvances(page, advances);
  for (const key of unknown) advances.set(key, advances.get(key) ?? USUAL_ADVANCE);

  const viewport = page.getViewport({ scale: 1 });
  const runs = items.map((item) => runOfItem(item, viewport, advances));
  return [...wordsOfRuns(runs, viewport), ...(await readFieldValues(page, viewport))];
}
