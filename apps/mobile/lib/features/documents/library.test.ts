import { afterEach, describe, expect, it, vi } from 'vitest';

import { bootDevice, usedBytes } from '../../../../../test/support/device';
import { addDocument } from '../../../../../test/support/documents';
import { StorageFullError } from '../../platform/files/types';
import { encodeJson } from '../storage/json';
import { mergeDocuments, movePages, removePages, splitOff, turnPages } from './arrange';
import { DocumentLockedError, DocumentMissingError, PageMissingError } from './errors';
import { createLibrary } from './library';
import { findPage } from './page';
import { titleFrom, titleProblem } from './title';
import { daysLeft, deleteForGood, moveToTrash, purgeTrash, restoreFromTrash } from './trash';

const DAY = 86_400_000;

async function setUp(sample = { pages: 3 }) {
  const device = bootDevice();
  const library = createLibrary(device);
  const id = await addDocument(library, sample);
  const { pageOrder } = await library.details(id);
  const restart = () => createLibrary(bootDevice(device.disk));
  const paths = () => [...device.disk.files.keys()].filter((path) => path.includes(id));
  return { disk: device.disk, library, id, door: library.open(id), pageOrder, restart, paths };
}

afterEach(() => vi.useRealTimers());

describe('the library', () => {
  it('lists every document after the key-value store is lost or damaged', async () => {
    const { disk, library, id, restart } = await setUp();
    const before = await library.list();
    expect(before.documents).toMatchObject([{ id, pageCount: 3 }]);
    for (const key of disk.keyValue.keys()) disk.keyValue.set(key, '[{"id":');
    expect(await restart().list()).toEqual(before);
    disk.keyValue.clear();
    expect(await restart().list()).toEqual(before);
  });

  it('catches up when its list is behind the folders', async () => {
    const { disk, library, id, restart } = await setUp();
    await library.list();
    const behind = new Map(disk.keyValue);
    await library.describe(id, { title: 'Lease' });
    await library.list();
    disk.keyValue = behind;
    const restarted = restart();
    await restarted.recover();
    expect((await restarted.list()).documents[0].title).toBe('Lease');
  });

  it.each([
    ['damaged', 'record-1.json', new Uint8Array(40)],
    ['from a newer release', 'record-2.json', encodeJson({ format: 2 })],
  ])('reports and keeps a document whose record is %s', async (_, name, bytes) => {
    const { disk, id, restart, paths } = await setUp();
    disk.files.set(`documents/${id}/${name}`, bytes);
    disk.keyValue = new Map();
    const before = paths();
    const library = restart();
    await library.recover();
    await purgeTrash(library);
    expect(await library.list()).toEqual({ documents: [], unreadable: [id] });
    expect(paths()).toEqual(before);
  });

  it('reports a damaged record that its list still had, so that the purge gets past it', async () => {
    const { disk, library: before, id, restart } = await setUp();
    for (const expired of [id, await addDocument(before)])
      await before.describe(expired, { deletedAt: new Date(0).toISOString() });
    await before.list();
    disk.files.set(`documents/${id}/record-2.json`, new Uint8Array(40));
    const library = restart();
    await expect(purgeTrash(library)).rejects.toThrow();
    await purgeTrash(library);
    expect(await library.list()).toEqual({ documents: [], unreadable: [id] });
  });

  it('does not remove a document that was unreadable only for a moment', async () => {
    const { disk, id } = await setUp();
    disk.keyValue = new Map();
    const device = bootDevice(disk);
    vi.spyOn(device.files, 'read').mockRejectedValueOnce(new Error('Device busy'));
    const library = createLibrary(device);
    expect((await library.list()).unreadable).toEqual([id]);
    await library.shelf.destroy(id);
    expect(await library.list()).toMatchObject({ documents: [{ id }], unreadable: [] });
  });

  it('rewrites its stored list once for changes that come faster than it can be written', async () => {
    const device = bootDevice();
    const library = createLibrary(device);
    const ids = await Promise.all(Array.from({ length: 200 }, () => addDocument(library)));
    await library.list();
    const changes = Promise.all(ids.map((id) => moveToTrash(library, id)));
    const writes = vi.spyOn(device.keyValue, 'setItem').mockReturnValueOnce(changes);
    await changes;
    expect((await library.list()).documents.filter(({ deletedAt }) => deletedAt)).toHaveLength(200);
    expect(writes.mock.calls.length).toBeLessThan(40);
  });

  it('leaves nothing of a document whose making fails, and makes none without a page', async () => {
    const device = bootDevice();
    const library = createLibrary(device);
    const failing = library.create({}, async (draft) => {
      await draft.write(new Uint8Array(9), 'jpg');
      throw new RangeError('broken');
    });
    await expect(failing).rejects.toThrow('broken');
    await expect(library.create({}, async () => undefined)).rejects.toThrow();
    expect([...device.disk.files.keys()]).toEqual([]);
  });

  it('refuses an id that would leave the documents folder', async () => {
    const { library } = await setUp();
    await expect(library.open('../signatures').load()).rejects.toThrow(DocumentMissingError);
  });

  it('loses neither of two edits made at once', async () => {
    const {
      door,
      pageOrder: [a, b, c],
    } = await setUp();
    await Promise.all([turnPages(door, [a], -90), movePages(door, [a, b], 1)]);
    expect((await door.load()).pages).toMatchObject([
      { id: c },
      { id: a, rotation: 270 },
      { id: b },
    ]);
  });
});

describe('an edit that comes while pages are being copied', () => {
  /** Replaces a page's thumbnail at the moment when its original is first read. */
  async function setUpRace() {
    const device = bootDevice();
    const library = createLibrary(device);
    const door = library.open(await addDocument(library, { pages: 2 }));
    const [{ id: pageId, originalPath }] = (await door.load()).pages;
    const { read } = device.files;
    const race = { library, door, pageId, edit: null };
    device.files.read = async (path) => {
      if (path.endsWith(originalPath)) {
        race.edit ??= Promise.allSettled([
          door.edit(async (draft) => {
            findPage(draft, pageId).thumbnailPath = await draft.write(new Uint8Array(7), 'jpg');
          }),
        ]);
        await new Promise((later) => setTimeout(later));
      }
      return read(path);
    };
    return race;
  }

  it('is not reported as saved and then lost by a split', async () => {
    const race = await setUpRace();
    await splitOff(race.library, race.door, [race.pageId], 'Part');
    expect(await race.edit).toMatchObject([{ reason: expect.any(PageMissingError) }]);
  });

  it('does not break a merge', async () => {
    const { library, door } = await setUpRace();
    const doors = [door, library.open(await addDocument(library))];
    const merged = await mergeDocuments(library, doors, { title: 'All' });
    expect((await library.details(merged)).pageOrder).toHaveLength(3);
  });
});

describe('titles', () => {
  it('counts characters as people do, and tidies what is pasted', () => {
    expect(titleProblem('😀'.repeat(120))).toBeNull();
    expect(titleProblem('x'.repeat(121))).toMatch(/120/);
    expect(titleProblem(' \u00a0\n')).toBe('Enter a name.');
    expect(titleFrom('\ufeff Cafe\u0301\r\n bill ')).toBe('Café bill');
    expect(titleFrom()).toMatch(/^Scan \d{4}-\d\d-\d\d \d\d\.\d\d$/);
  });
});

describe('deleting', () => {
  it('purges after 30 days and not before', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const { library, id, paths } = await setUp();
    await moveToTrash(library, id);
    vi.advanceTimersByTime(30 * DAY - 1);
    await purgeTrash(library);
    expect(daysLeft((await library.details(id)).deletedAt)).toBe(1);
    vi.advanceTimersByTime(1);
    await purgeTrash(library);
    expect(paths()).toEqual([]);
    expect((await library.list()).documents).toEqual([]);
  });

  it('never purges a restored document, even when the list still has it in the trash', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const { disk, library, id, restart } = await setUp();
    await moveToTrash(library, id);
    await library.list();
    const behind = new Map(disk.keyValue);
    await restoreFromTrash(library, id);
    await library.list();
    disk.keyValue = behind;
    vi.advanceTimersByTime(31 * DAY);
    await purgeTrash(restart());
    expect((await restart().open(id).load()).pages).toHaveLength(3);
  });

  it('works on a full disk', async () => {
    const { disk, library, id, door, pageOrder, paths } = await setUp();
    await purgeTrash(library);
    disk.capacity = usedBytes(disk);
    await expect(turnPages(door, pageOrder, 90)).rejects.toThrow(StorageFullError);
    await moveToTrash(library, id);
    await deleteForGood(library, id);
    expect(paths()).toEqual([]);
  });

  it('can undo the deletion of pages until it is finished', async () => {
    const { library, door, pageOrder, paths } = await setUp();
    const [whole, count] = [(await door.load()).pages, paths().length];
    const removal = await removePages(library, door, [pageOrder[0], pageOrder[2]]);
    await removal.undo();
    await removal.finish();
    expect((await door.load()).pages).toEqual(whole);
    expect(paths()).toHaveLength(count);
    await (await removePages(library, door, [pageOrder[1]])).finish();
    expect(paths()).toHaveLength(count - 3);
  });

  it('trashes the document in place of its last page', async () => {
    const { library, door, pageOrder } = await setUp({ pages: 1 });
    expect(await removePages(library, door, pageOrder)).toMatchObject({ trashed: true });
    expect(await door.load()).toMatchObject({ pageOrder, deletedAt: expect.any(String) });
  });
});

describe('under a lock', () => {
  const seal = { key: new Uint8Array(32), lock: { id: 'a', salt: '', rounds: 1, wrappedKey: '' } };

  async function lock({ library, id, door }) {
    library.holdKey(id, seal);
    await door.edit((draft) => void (draft.seal = seal));
    await door.load();
    library.dropKeys(id);
  }

  it('no clear file stays, not even of a page whose deletion could be undone', async () => {
    const made = await setUp();
    await removePages(made.library, made.door, [made.pageOrder[0]]);
    await lock(made);
    expect(made.paths().filter((path) => !path.endsWith('.sealed'))).toEqual([
      expect.stringMatching(/record-3/),
    ]);
    expect((await made.library.list()).documents).toMatchObject([{ cover: null, pageCount: 2 }]);
  });

  it('a split or a merge takes no page out from under it', async () => {
    const made = await setUp();
    const { library, door, pageOrder } = made;
    await lock(made);
    const part = await splitOff(library, door, [pageOrder[1]], 'Part');
    await expect(library.open(part).load()).rejects.toThrow(DocumentLockedError);

    const doors = [library.open(await addDocument(library)), door];
    await expect(mergeDocuments(library, doors, { title: 'All' })).rejects.toThrow(
      DocumentLockedError,
    );
    const merged = await mergeDocuments(library, doors, { title: 'All', lockOf: door });
    await expect(library.open(merged).load()).rejects.toThrow(DocumentLockedError);
    library.holdKey(merged, seal);
    expect((await library.open(merged).load()).pages).toHaveLength(3);
  });
});
