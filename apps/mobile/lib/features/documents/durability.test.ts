import { boxCorners } from '@flatleaf/engine/geometry/quad';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { bootDevice, usedBytes } from '../../../../../test/support/device';
import { mergeDocuments, movePages } from './arrange';
import { developPage } from './develop';
import { createLibrary } from './library';
import { appendPage, pathsOf } from './page';
import { moveToTrash, restoreFromTrash } from './trash';

vi.mock('../../platform/log');

const image = (text) => ({
  bytes: new TextEncoder().encode(text),
  extension: 'jpg',
  width: 3,
  height: 4,
});
const engine = {
  run: async (job) =>
    job === 'renderPage' ? { page: image('page'), thumbnail: image('thumb') } : image('thumb'),
};
const SEALS = [1, 2].map((n) => ({
  key: new Uint8Array(32).fill(n),
  lock: { id: `lock-${n}`, salt: '', rounds: 1, wrappedKey: '' },
}));
const SIGNATURE = {
  kind: 'signature',
  signatureId: 's',
  x: 0.5,
  y: 0.5,
  width: 0.2,
  aspect: 1,
  rotation: 0,
  colour: '#000000',
  path: 'M0 0',
};

function open(library, id) {
  for (const seal of SEALS) library.holdKey(id, seal);
  return library.open(id);
}

/** What a user would find, with every file read: documents by title. */
async function contentsOf(library) {
  const { documents, unreadable } = await library.list();
  expect(unreadable).toEqual([]);
  const contents = {};
  for (const { id, title, deletedAt, pageCount } of documents) {
    const door = open(library, id);
    const { pages, lock } = await door.load();
    expect(pageCount).toBe(pages.length);
    contents[title] = { trashed: deletedAt !== null, lock: lock?.id, pages: [] };
    for (const page of pages) {
      const files = await Promise.all(pathsOf(page).map(door.read));
      const images = files.map((bytes) => new TextDecoder().decode(bytes));
      contents[title].pages.push({ images, crop: page.corners?.[0].x, marks: page.marks.length });
    }
  }
  return contents;
}

const newPage = (name) => ({ images: [name], crop: undefined, marks: 0 });

/** Each edit as the app does it, and as it changes the model: one change for each commit. */
const EDITS = {
  create: ({ library, name }) => [
    () => library.create({ title: name }, (draft) => appendPage(draft, image(name))),
    (all) => (all[name] = { trashed: false, lock: undefined, pages: [newPage(name)] }),
  ],
  add: ({ door, title, name }) => [
    () => door.edit((draft) => appendPage(draft, image(name))),
    (all) => all[title].pages.push(newPage(name)),
  ],
  crop: ({ door, title, first, n }) => [
    () =>
      developPage(engine, door, first, () => ({
        corners: boxCorners({ x: n / 100, y: 0, w: 0.5, h: 1 }),
      })),
    ({ [title]: { pages } }) =>
      Object.assign(pages[0], { crop: n / 100, images: [pages[0].images[0], 'page', 'thumb'] }),
  ],
  reorder: ({ door, title, first }) => [
    () => movePages(door, [first], 1),
    ({ [title]: { pages } }) => pages.splice(1, 0, pages.shift()),
  ],
  sign: ({ door, title, name, first }) => [
    () => door.edit(({ pages }) => pages[0].marks.push({ ...SIGNATURE, id: name, pageId: first })),
    (all) => all[title].pages[0].marks++,
  ],
  lock: ({ door, title, n }) => [
    () => door.edit((draft) => (draft.seal = SEALS[n % 3] ?? null)),
    (all) => (all[title].lock = SEALS[n % 3]?.lock.id),
  ],
  merge: ({ library, model, door, title, other, name }) => {
    const lockOf = model[title].lock ? { door, title } : other;
    const pages = [title, other.title].flatMap((part) => structuredClone(model[part].pages));
    const { lock } = model[lockOf.title];
    const isMerged = ({ images }) => pages.some((page) => page.images[0] === images[0]);
    const copies = Object.keys(model)
      .filter((each) => model[each].trashed || [title, other.title].includes(each))
      .filter((each) => model[each].pages.some(isMerged));
    return [
      () => mergeDocuments(library, [door, other.door], { title: name, lockOf: lockOf.door }),
      (all) => (all[name] = { trashed: false, lock, pages }),
      ...copies.map((copy) => (all) => (all[copy].lock ??= lock)),
      (all) => (all[title].trashed = true),
      (all) => (all[other.title].trashed = true),
    ];
  },
  trash: ({ library, door, title }) => [
    () => moveToTrash(library, door.id),
    (all) => (all[title].trashed = true),
  ],
  restore: ({ library, door, title }) => [
    () => restoreFromTrash(library, door.id),
    (all) => (all[title].trashed = false),
  ],
};

async function pick(library, n) {
  const { documents } = await library.list();
  if (documents.length === 0) return {};
  const { id, title } = documents.sort((a, b) => a.title.localeCompare(b.title))[
    n % documents.length
  ];
  return { title, door: open(library, id), first: (await library.details(id)).pageOrder[0] };
}

/** Runs edits until one fails. Returns the states that the library may be in afterwards. */
async function runEdits(library, edits) {
  let model = {};
  for (const [index, { kind, n }] of edits.entries()) {
    const target = await pick(library, n);
    const scene = {
      library,
      model,
      n,
      name: `edit ${index}`,
      other: await pick(library, n + 1),
      ...target,
    };
    const [perform, ...commits] = EDITS[target.door ? kind : 'create'](scene);
    const states = [model];
    for (const commit of commits) {
      model = structuredClone(model);
      commit(model);
      states.push(model);
    }
    const [outcome] = await Promise.allSettled([perform()]);
    if (outcome.status === 'fulfilled') continue;
    expect(String(outcome.reason)).toMatch(/killed|StorageFullError/);
    return states;
  }
  return [model];
}

it('keeps every finished edit through a crash or a full disk at any write', async () => {
  const edit = fc.record({ kind: fc.constantFrom(...Object.keys(EDITS)), n: fc.nat(40) });
  const edits = fc.array(edit, { minLength: 8, maxLength: 16 });
  let interrupted = 0;

  const property = fc.asyncProperty(
    edits,
    fc.boolean(),
    fc.noBias(fc.nat(70)),
    async (list, crash, when) => {
      const device = bootDevice();
      const { disk } = device;
      const write = device.files.write;
      let writesLeft = when >> 1;
      if (crash) device.killAfter(when);
      else {
        device.files.write = (path, bytes) => {
          if (writesLeft-- === 0) disk.capacity = usedBytes(disk) + (bytes.length >> 1);
          return write(path, bytes);
        };
      }
      const possible = await runEdits(createLibrary(device), list);
      if (possible.length > 1) interrupted += 1;

      device.killAfter(0);
      disk.capacity = Infinity;
      const library = createLibrary(bootDevice(disk));
      await library.recover();
      expect(possible).toContainEqual(await contentsOf(library));

      const { documents } = await library.list();
      expect(disk.files.size, 'files left over').toBe(
        documents.reduce((sum, { fileCount }) => sum + fileCount + 1, 0),
      );
    },
  );

  await fc.assert(property, { seed: 20_270_108, numRuns: 300 });
  expect(interrupted).toBeGreaterThan(150);
});
