import { beforeEach, expect, test, vi } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { addDocument } from '../../../../../test/support/documents';
import { StorageFullError } from '../../platform/files/types';
import { createLibrary } from '../documents/library';
import { writeExport } from './exportFiles';

/** Its files are lists of what they were made from. */
const engine = {
  run: async (name, { password, sheet, style }) =>
    ({
      beginPdf: () => ({ header: `password ${password}` }),
      makePdfPage: () => [`${style.layout} ${sheet.look}`],
      endPdf: () => 'end',
      exportJpeg: () => ({ bytes: sheet.look }),
    })[name](),
};

async function add(name, _, fill) {
  const pieces = [name];
  await fill((piece) => pieces.push(piece));
  return { pieces };
}

let device;
let library;
beforeEach(() => {
  library = createLibrary((device = bootDevice()));
});

async function excerptOf(pages, extra = {}) {
  const door = library.open(await addDocument(library, { pages }));
  const indices = [...pages.keys()];
  return { door, scan: await door.load(), title: 'Bill', indices, password: null, ...extra };
}

async function run(product, excerpts, watch = {}) {
  const order = { product, excerpts, paper: 'a4', estimatedBytes: 1000 };
  const files = await writeExport({ engine, library }, order, add, {
    onPagesDone: vi.fn(),
    ...watch,
  });
  return files.map(({ pieces }) => pieces);
}

test('several documents give a PDF each, under their own passwords, but one print', async () => {
  const excerpts = [await excerptOf([{}]), await excerptOf([{ colourMode: 'bw' }])];
  const onPagesDone = vi.fn();
  expect(
    await run('pdf', [excerpts[0], { ...excerpts[1], password: 'abcd1' }], { onPagesDone }),
  ).toEqual([
    ['Bill.pdf', 'password null', 'fitted color', 'end'],
    ['Bill (2).pdf', 'password abcd1', 'fitted bw', 'end'],
  ]);
  expect(onPagesDone.mock.calls.flat()).toEqual([0, 1, 2]);
  expect(await run('sheets', excerpts)).toEqual([
    ['Bill.pdf', 'password null', 'print color', 'print bw', 'end'],
  ]);
});

test('a pending page is waited for, and exported as it turned out', async () => {
  const excerpt = await excerptOf([{ status: 'pending' }]);
  const files = run('jpeg', [excerpt]);
  await new Promise((resolve) => setTimeout(resolve, 20));
  await excerpt.door.edit(({ pages }) =>
    Object.assign(pages[0], { status: 'ready', colourMode: 'bw' }),
  );
  expect(await files).toEqual([['Bill 01.jpg', 'bw']]);
});

test('a pending page outside the range holds nothing up, and files keep their page numbers', async () => {
  const excerpt = await excerptOf([{ status: 'pending' }, {}], { indices: [1] });
  expect(await run('jpeg', [excerpt])).toEqual([['Bill 02.jpg', 'color']]);
});

test('the wait can be cancelled', async () => {
  const files = run('pdf', [await excerptOf([{ status: 'pending' }])], {
    signal: AbortSignal.timeout(20),
  });
  await expect(files).rejects.toThrow('cancelled');
});

test('an export that cannot fit is refused before it starts', async () => {
  const excerpt = await excerptOf([{}]);
  device.disk.capacity = 0;
  await expect(run('pdf', [excerpt])).rejects.toThrow(StorageFullError);
});
