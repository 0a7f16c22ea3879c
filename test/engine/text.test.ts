import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Sheet, Shot } from '@flatleaf/engine/model/sheet';
import { joinWords } from '@flatleaf/engine/model/words';
import { afterAll, expect, test, vi } from 'vitest';

import { wordErrors } from '../../bench/text/errors';
import { openEngine } from '../support/engine';
import { deskPhoto, flatPage } from '../support/photos';

const { engine, close } = await openEngine();
afterAll(close);

const sheetOf = (front: Shot): Sheet => ({
  front,
  back: null,
  physicalSize: null,
  look: 'bw',
  rotation: 0,
  marks: [],
});
const receipt = flatPage({ kind: 'receipt', longEdge: 1000 });
const sheet = sheetOf({ image: receipt.bytes, corners: FULL_FRAME });
const french = new Uint8Array(
  readFileSync('node_modules/@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz'),
);

test('a page photographed sideways in a shadow is turned and read, with no pack to load', async () => {
  const photo = deskPhoto({
    width: 2400,
    height: 1800,
    pose: { turn: 86, fill: 0.6 },
    shadow: 0.4,
  });
  const [a, b, c, d] = photo.corners;
  const shot: Shot = { image: photo.bytes, corners: [d, a, b, c] };
  const [loadPack, onProgress] = [vi.fn(), vi.fn()];

  expect(await engine.run('findUpright', { shot })).toBe(270);
  const words = await engine.run(
    'recognise',
    { sheet: sheetOf(shot), language: 'eng', loadPack },
    { onProgress },
  );

  expect(wordErrors(joinWords(words), photo.text)).toBeLessThan(0.05 * words.length);
  expect(new Set(words.map(({ turn }) => turn))).toEqual(new Set([270]));
  expect(loadPack).not.toHaveBeenCalled();
  const fractions = onProgress.mock.calls.flat();
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual(fractions.toSorted((x, y) => x - y));
  expect(fractions.at(-1)).toBe(1);
});

test('a pack is asked for once by each worker', async () => {
  const loadPack = vi.fn(async () => french);
  const first = await engine.run('recognise', { sheet, language: 'fra', loadPack });
  expect(first.length).toBeGreaterThan(10);
  expect(await engine.run('recognise', { sheet, language: 'fra', loadPack })).toEqual(first);
  expect(loadPack).toHaveBeenCalledOnce();
});

test.each([
  ['cut short', french.slice(0, 100_000)],
  ['not a model', new Uint8Array(gzipSync('<html>Sign in to the network</html>'))],
])('a pack that is %s is refused, and English still works', async (_, pack) => {
  const loadPack = async () => pack;
  await expect(engine.run('recognise', { sheet, language: 'deu', loadPack })).rejects.toMatchObject(
    { code: 'damaged-pack' },
  );
  expect(joinWords(await engine.run('recognise', { sheet, language: 'eng', loadPack }))).toMatch(
    /total/i,
  );
});
