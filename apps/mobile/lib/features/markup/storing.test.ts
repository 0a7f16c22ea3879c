import { boxCorners } from '@flatleaf/engine/geometry/quad';
import { expect, test } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { addDocument } from '../../../../../test/support/documents';
import { addScrawl } from '../../../../../test/support/marks';
import { developPage } from '../documents/develop';
import { createLibrary } from '../documents/library';
import { saveMarks } from './saveMarks';
import { deleteSignature, listSignatures } from './signatures';
import { REDACTION, TICK } from './stamps';

const picture = (text: string) => ({
  bytes: new TextEncoder().encode(text),
  extension: 'jpg',
  width: 30,
  height: 40,
});
const engine = {
  run: async (job, { marks }) =>
    job === 'renderPage'
      ? { page: picture('page'), thumbnail: picture('') }
      : picture(marks.map(({ id }) => id).join()),
};
const tick = { ...TICK.mark, id: 'tick', x: 0.25, y: 0.25, width: 0.1 };
const box = { ...REDACTION.mark, id: 'box' };
const QUARTER = boxCorners({ x: 0, y: 0, w: 0.5, h: 0.5 });

async function openTwoPages() {
  const library = createLibrary(bootDevice());
  const door = library.open(await addDocument(library, { pages: 2 }));
  const stored = async () => (await door.load()).pages;
  return { door, pages: await stored(), stored };
}

test('saving keeps what another tab added, and draws it all into the thumbnail', async () => {
  const { door, pages, stored } = await openTwoPages();
  await saveMarks(engine, door, [{ base: pages[0], marks: [box] }]);
  await saveMarks(engine, door, [{ base: pages[0], marks: [tick] }]);
  const [first, second] = await stored();
  expect(first.marks).toEqual([box, tick]);
  expect(new TextDecoder().decode(await door.read(first.thumbnailPath))).toBe('box,tick');
  expect(second).toEqual(pages[1]);
});

test('marks made on an outline that has changed since are refused, and none is saved', async () => {
  const { door, pages, stored } = await openTwoPages();
  await developPage(engine, door, pages[1].id, () => ({ corners: QUARTER }));
  const marked = pages.map((base) => ({ base, marks: [box] }));
  await expect(saveMarks(engine, door, marked)).rejects.toThrow('was cropped');
  expect((await stored()).flatMap(({ marks }) => marks)).toEqual([]);
});

test('a mark saved while a re-crop is being drawn follows the paper, and a new filter moves none', async () => {
  const { door, pages, stored } = await openTwoPages();
  let saving;
  const slow = {
    async run(job, input) {
      await (saving ??= saveMarks(engine, door, [{ base: pages[0], marks: [tick] }]));
      return engine.run(job, input);
    },
  };
  await developPage(slow, door, pages[0].id, () => ({ corners: QUARTER }));
  await developPage(engine, door, pages[0].id, () => ({ colourMode: 'bw' }));
  expect((await stored())[0].marks).toMatchObject([{ x: 0.5, y: 0.5, width: expect.closeTo(0.2) }]);
});

test('an outline so slanted that it would turn a redaction inside out is refused', async () => {
  const { door, pages, stored } = await openTwoPages();
  await saveMarks(engine, door, [{ base: pages[0], marks: [box] }]);
  const corners = [
    { x: 0.45, y: 0.6 },
    { x: 0.55, y: 0.6 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ];
  await expect(developPage(engine, door, pages[0].id, () => ({ corners }))).rejects.toThrow(
    'too slanted',
  );
  expect((await stored())[0].marks).toEqual([box]);
});

test('a new signature takes the first number that is free', async () => {
  const device = bootDevice();
  const first = await addScrawl(device);
  await addScrawl(device);
  await deleteSignature(device, first.id);
  await addScrawl(device);
  const names = (await listSignatures(bootDevice(device.disk))).map(({ name }) => name);
  expect(names.sort()).toEqual(['Signature 1', 'Signature 2']);
});
