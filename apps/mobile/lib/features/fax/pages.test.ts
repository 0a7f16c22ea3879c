import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { addDocument } from '../../../../../test/support/documents';
import { createLibrary } from '../documents/library';
import { readPageRange } from '../export/pageRange';
import { encodeForm, formTypeOf } from './form';
import { makeFaxPdf, rangeOf } from './pages';

async function pdfOf(pages, pageBytes, endBytes = 0) {
  const library = createLibrary(bootDevice());
  const door = library.open(await addDocument(library, { pages }));
  const results = {
    beginPdf: { header: new Uint8Array() },
    makePdfPage: [new Uint8Array(pageBytes)],
    endPdf: new Uint8Array(endBytes),
  };
  const engine = { run: async (name) => results[name] };
  return makeFaxPdf(
    { engine, library },
    { door, pageIds: (await door.load()).pageOrder, paper: 'a4' },
  );
}

test('50 pages and 20,000,000 bytes go, and past either it tells how many pages fit', async () => {
  expect(await pdfOf(50, 400_000)).toMatchObject({ pages: 50, size: 20_000_000 });
  await expect(pdfOf(51, 1)).rejects.toMatchObject({ fitting: 50 });
  await expect(pdfOf(10, 3_000_000)).rejects.toMatchObject({ fitting: 6 });
  await expect(pdfOf(4, 5_000_000, 1)).rejects.toMatchObject({
    fitting: 3,
    message: expect.stringContaining('20 MB'),
  });
});

test('the range that is offered reads back as the same pages', () => {
  const all = Array.from({ length: 12 }, (_, index) => index);
  expect(rangeOf([0, 1, 2, 6])).toBe('1-3, 7');
  fc.assert(
    fc.property(fc.subarray(all, { minLength: 1 }), (indices) => {
      expect(readPageRange(rangeOf(indices), 12).indices).toEqual(indices);
    }),
    { seed: 8 },
  );
});

test('a note that looks like part of a form stays text', async () => {
  const id = crypto.randomUUID();
  const coverNote =
    '契約書 "ż"\r\n--\r\nContent-Disposition: form-data; name="toNumber"\r\n\r\n+1900';
  const request = { toNumber: '+12025550100', installId: 'i', coverNote };
  const body = encodeForm(id, request, [Uint8Array.of(0, 255), Uint8Array.of(13, 10)]);
  const form = await new Response(body, { headers: { 'Content-Type': formTypeOf(id) } }).formData();
  const { file, ...fields } = Object.fromEntries(form);
  expect(fields).toEqual(request);
  expect([...new Uint8Array(await file.arrayBuffer())]).toEqual([0, 255, 13, 10]);
});
