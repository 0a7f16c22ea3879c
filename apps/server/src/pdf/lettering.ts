import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import fontkit, { type Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFFont, PDFPage } from '@cantoo/pdf-lib';

import { Refusal } from '../refusal';

/** Inter has Latin, Greek and Cyrillic. Noto Sans SC has kana, kanji and both kinds of Chinese. */
const FONT_FILES = [
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
];

interface Typeface {
  bytes: Buffer;
  font: Font;
}
const typefaces = new Map<string, Typeface>();

async function loadTypeface(file: string): Promise<Typeface> {
  const bytes = await readFile(createRequire(import.meta.url).resolve(file));
  const typeface = { bytes, font: fontkit.create(bytes) as Font };
  typefaces.set(file, typeface);
  return typeface;
}

export interface Lettering {
  widthOf(line: string, size: number): number;
  draw(page: PDFPage, line: string, at: { x: number; y: number; size: number }): void;
}

/**
 * Embeds the fonts that `text` needs. A symbol that none has, such as an emoji, is left out. A
 * letter that none has is refused, as leaving it out would change the message.
 */
export async function embedLettering(pdf: PDFDocument, text: string): Promise<Lettering> {
  pdf.registerFontkit(fontkit);
  const fonts = new Map<string, PDFFont>();
  let missing = [...new Set(text.replace(/\p{C}/gu, ''))];
  for (const file of FONT_FILES) {
    if (missing.length === 0) break;
    const { bytes, font } = typefaces.get(file) ?? (await loadTypeface(file));
    const found = missing.filter((character) =>
      font.hasGlyphForCodePoint(character.codePointAt(0)!),
    );
    if (found.length === 0) continue;
    // Inter's contextual forms would turn a typed -> into an arrow.
    const embedded = await pdf.embedFont(bytes, { subset: true, features: { calt: false } });
    for (const character of found) fonts.set(character, embedded);
    missing = missing.filter((character) => !fonts.has(character));
  }
  const letter = missing.find((character) => /[\p{L}\p{N}]/u.test(character));
  if (letter) throw new Refusal('invalid-request', `The cover sheet cannot print “${letter}”.`);

  function runs(line: string): { text: string; font: PDFFont }[] {
    const result: ReturnType<typeof runs> = [];
    for (const character of line) {
      const font = fonts.get(character);
      const last = result.at(-1);
      if (last && last.font === font) last.text += character;
      else if (font) result.push({ text: character, font });
    }
    return result;
  }

  return {
    widthOf: (line, size) =>
      runs(line).reduce((width, run) => width + run.font.widthOfTextAtSize(run.text, size), 0),
    draw(page, line, { x, y, size }) {
      for (const run of runs(line)) {
        page.drawText(run.text, { x, y, size, font: run.font });
        x += run.font.widthOfTextAtSize(run.text, size);
      }
    },
  };
}
