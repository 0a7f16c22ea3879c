import { expect, test } from 'vitest';

import { writePdf } from './pdf';

test('200 pages stream to a slow disk, with at most three in memory', async () => {
  const engine = {
    run: async (job, { index }) =>
      ({ beginPdf: { header: 'head' }, makePdfPage: [`page ${index}`], endPdf: 'end' })[job],
  };
  const [written, held] = [[], []];
  await writePdf(engine, {
    pageCount: 200,
    loadPage(index) {
      held.push(index + 1 - written.length);
      return { sheet: { marks: [], back: null }, words: [] };
    },
    async write(piece) {
      await new Promise(setImmediate);
      if (piece.startsWith('page')) written.push(piece);
    },
  });
  expect(written).toEqual(Array.from({ length: 200 }, (_, index) => `page ${index}`));
  expect(Math.max(...held)).toBeLessThanOrEqual(3);
});
