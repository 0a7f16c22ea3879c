import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { boxCorners } from '@flatleaf/engine/geometry/quad';
import { joinWords } from '@flatleaf/engine/model/words';
import { afterAll, expect, test, vi } from 'vitest';

import { openEngine } from '../support/engine';
import { blankPage, LETTER } from '../support/print';

const { engine, close } = await openEngine();
afterAll(close);

const sheet = blankPage().print('Total 42').sheet();
const french = new Uint8Array(
  readFileSync('node_modules/@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz'),
);

test('the paper inside the outline is turned and read, with no pack to load', async () => {
  const photo = blankPage({ turn: 88 }).print(LETTER).print('Another sheet', -250, 450).sheet();
  const shot = { ...photo.front, corners: boxCorners({ x: 0.3, y: 0.1, w: 0.6, h: 0.8 }) };
  const [loadPack, onProgress] = [vi.fn(), vi.fn()];

  expect(await engine.run('findUpright', { shot })).toBe(270);
  const words = await engine.run(
    'recognise',
    { sheet: { ...photo, front: shot }, language: 'eng', loadPack },
    { onProgress },
  );

  expect(joinWords(words)).toBe(LETTER);
  expect(loadPack).not.toHaveBeenCalled();
  const fractions = onProgress.mock.calls.flat();
  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('both sides of a card are read, each in its place on the sheet', async () => {
  const [front, back] = ['Name Erika Muster', 'Valid until 2031'].map(
    (text) => blankPage({ width: 856, height: 540, paper: '#cde' }).print(text).sheet().front,
  );
  const words = await engine.run('recognise', {
    sheet: { ...sheet, front, back },
    language: 'eng',
    loadPack: vi.fn(),
  });
  expect(joinWords(words)).toMatch(/^Name Erika Muster\s+Valid until 2031$/);
  expect(words.map(({ box }) => box.y > 0.5)).toEqual([false, false, false, true, true, true]);
  for (const { box } of words) expect([box.x > 0.29, box.x + box.w < 0.71]).toEqual([true, true]);
});

test('a pack is asked for once, even with English read in between', async () => {
  const loadPack = vi.fn(async () => french);
  for (const language of ['fra', 'eng', 'fra'] as const) {
    expect(joinWords(await engine.run('recognise', { sheet, language, loadPack }))).toBe(
      'Total 42',
    );
  }
  expect(loadPack).toHaveBeenCalledOnce();
});

test.each([
  ['cut short', french.slice(0, 100_000)],
  ['not a model', new Uint8Array(gzipSync('<html>Sign in to the network</html>'))],
])('a pack that is %s is refused, and a sound one still works', async (_, pack) => {
  await expect(
    engine.run('recognise', { sheet, language: 'deu', loadPack: async () => pack }),
  ).rejects.toMatchObject({ code: 'damaged-pack' });
  const words = await engine.run('recognise', {
    sheet,
    language: 'fra',
    loadPack: async () => french,
  });
  expect(joinWords(words)).toBe('Total 42');
});
