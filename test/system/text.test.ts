import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { type LanguageCode, LANGUAGES } from '@flatleaf/contract/languages';
import { turnBy } from '@flatleaf/engine/geometry/quad';
import type { Sheet } from '@flatleaf/engine/model/sheet';
import { joinWords } from '@flatleaf/engine/model/words';
import { findPacks } from '@flatleaf/server/packs/shelf';
import { afterAll, describe, expect, test } from 'vitest';

import { openEngine } from '../support/engine';
import { makePdf, SENTENCES } from '../support/pdf-samples';
import { blankPage, COLUMNS, LETTER } from '../support/print';

const packs = await findPacks(process.env.TESSDATA_PREFIX);
const { engine, close } = await openEngine();
afterAll(close);

const CJK_FONTS: Partial<Record<LanguageCode, string>> = {
  jpn: 'Noto Sans CJK JP',
  chi_sim: 'Noto Sans CJK SC',
  chi_tra: 'Noto Sans CJK TC',
};
const SAMPLES = LANGUAGES.map(({ code, name }, i) => ({
  code,
  name,
  // Tesseract's Ukrainian model hardly knows this rare capital.
  sentence: SENTENCES[i].replace('Ґанок', 'Паркан') + (code in CJK_FONTS ? '。' : '.'),
  type: { size: 32, font: CJK_FONTS[code] ?? 'Inter' },
}));

const onOneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

async function readAndExport(sheet: Sheet, language: LanguageCode) {
  const { content } = packs.find(({ pack }) => pack.code === language)!;
  const loadPack = async () =>
    new Uint8Array(typeof content === 'string' ? await readFile(content) : content);
  const words = await engine.run('recognise', { sheet, language, loadPack });
  const input = await makePdf(engine, [{ sheet, words }]);
  const extracted = execFileSync('pdftotext', ['-', '-'], { input, encoding: 'utf8' });
  return { read: joinWords(words), exported: onOneLine(extracted) };
}

const faithful = (text: string) => ({ read: text, exported: onOneLine(text) });

test.each(SAMPLES)(
  '$name is read with its pack and found in the PDF',
  async ({ code, sentence, type }) => {
    const sheet = blankPage().print(sentence, -400, 0, type).sheet();
    expect(await readAndExport(sheet, code)).toEqual(faithful(sentence));
  },
);

describe('the PDF keeps the reading order', () => {
  test.each([2, -3])('of a page skewed by %i°', async (turn) => {
    expect(await readAndExport(blankPage({ turn }).print(LETTER).sheet(), 'eng')).toEqual(
      faithful(LETTER),
    );
  });

  test('of a page that was shot sideways', async () => {
    const sheet = blankPage({ turn: 90 }).print(LETTER).sheet();
    expect(await readAndExport({ ...sheet, rotation: 270 }, 'eng')).toEqual(faithful(LETTER));
  });

  test.each([0, 2])('of two columns at %i°', async (turn) => {
    const sheet = blankPage({ turn }).print(COLUMNS[0], -350).print(COLUMNS[1], 20).sheet();
    expect(await readAndExport(sheet, 'eng')).toEqual(faithful(COLUMNS.join('\n\n')));
  });
});

describe('setting other scripts upright', () => {
  const turnOf = (page: ReturnType<typeof blankPage>) =>
    engine.run('findUpright', { shot: page.sheet().front });
  const samples = SAMPLES.filter(({ sentence }) => !/[a-z]/.test(sentence));

  test.each(samples)('$name prose is turned back', async ({ code, sentence, type }) => {
    const prose = (code in CJK_FONTS ? sentence : `${sentence} `).repeat(24);
    const lines = prose.match(code in CJK_FONTS ? /.{1,25}/g : /.{1,44} /g)!.join('\n');
    for (const turn of [0, 90, 180, 270]) {
      const found = await turnOf(
        blankPage({ width: 1300, height: 1200, turn }).print(lines, -450, -450, type),
      );
      // Traditional Chinese centres its stops, which leaves little to go by.
      expect([turnBy(0, -turn), ...(code === 'chi_tra' ? [0] : [])]).toContain(found);
    }
  });

  test.each(samples.filter(({ code }) => code in CJK_FONTS))(
    '$name written downwards is left',
    async ({ sentence, type }) => {
      const page = blankPage({ width: 1300, height: 1200 });
      [...sentence.replace('。', '︒').repeat(24)].forEach((character, i) =>
        page.print(character, 480 - 54 * Math.floor(i / 25), -400 + 32 * (i % 25), type),
      );
      expect(await turnOf(page)).toBe(0);
    },
  );
});
