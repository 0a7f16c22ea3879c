import { createHash } from 'node:crypto';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { bootDevice } from '../../../../../test/support/device';
import { addDocument } from '../../../../../test/support/documents';
import { mergeDocuments, splitOff } from '../documents/arrange';
import { DocumentLockedError } from '../documents/errors';
import { createLibrary } from '../documents/library';
import { pathsOf } from '../documents/page';
import { deleteForGood, moveToTrash } from '../documents/trash';
import { Keeper } from './keeper';
import { isUsablePassword } from './password';

vi.mock('../../platform/log');

/** One round in place of the stored number, which the browser tests run in full. */
const engine = {
  run: async (_, { password, salt }) => createHash('sha256').update(password).update(salt).digest(),
};

function boot(disk?) {
  const device = bootDevice(disk);
  const library = createLibrary(device);
  const sweepExports = vi.fn(async () => undefined);
  const keeper = new Keeper({ ...device, library, engine, biometrics: null, sweepExports });
  return { device, disk: device.disk, library, keeper, sweepExports };
}

async function setUp(password?) {
  const app = boot();
  const id = await addDocument(app.library, { pages: [{ text: 'confidential terms' }, {}] });
  const original = await filesOf(app.library.open(id));
  if (password) await app.keeper.setPassword(app.library.open(id), password);
  await app.library.list();
  return { ...app, id, original };
}

async function filesOf(door) {
  const files = await Promise.all((await door.load()).pages.flatMap(pathsOf).map(door.read));
  return files.map((bytes) => createHash('sha256').update(bytes).digest('hex'));
}

afterEach(() => vi.useRealTimers());

describe('a password', () => {
  it('has 4 to 32 code points, spaces included', () => {
    const typed = ['abc', 'abcd', '    ', '😀😀', '😀'.repeat(32), 'x'.repeat(33)];
    expect(typed.map(isUsablePassword)).toEqual([false, true, true, false, true, false]);
  });

  it('opens the document however its accents are encoded, and with no keychain', async () => {
    const { disk, id, original } = await setUp('caf\u00e9 1');
    disk.keychain.clear();
    const { keeper, library } = boot(disk);
    await expect(keeper.tryPassword(id, 'café 1 ')).rejects.toThrow('Wrong password');
    expect(await filesOf((await keeper.tryPassword(id, 'cafe\u0301 1')).door)).toEqual(original);
    const { passwordHashRef, lock } = await library.details(id);
    expect([...disk.keychain.keys()]).toEqual([passwordHashRef]);
    expect(lock.rounds).toBeGreaterThanOrEqual(600_000);
  });

  it('is refused for 30 s after five wrong tries, across a restart', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const { keeper, disk, id } = await setUp('abcd1');
    const tries = await Promise.allSettled(
      [1, 2, 3, 4, 5].map(() => keeper.tryPassword(id, 'nope')),
    );
    expect(tries.map(({ reason }) => /\d+/.exec(reason.message)[0])).toEqual([
      '4',
      '3',
      '2',
      '1',
      '30',
    ]);
    vi.advanceTimersByTime(29_999);
    await expect(boot(disk).keeper.tryPassword(id, 'abcd1')).rejects.toThrow('in 1 s');
    vi.advanceTimersByTime(1);
    await expect(boot(disk).keeper.tryPassword(id, 'abcd1')).resolves.toMatchObject({
      password: 'abcd1',
    });
  });

  it('leaves the keychain with its document', async () => {
    const { library, disk, id } = await setUp('abcd1');
    await moveToTrash(library, id);
    expect(disk.keychain.size).toBe(1);
    await deleteForGood(library, id);
    await vi.waitFor(() => expect(disk.keychain.size).toBe(0));
  });
});

describe('the parts that a merge left in the trash', () => {
  async function setUpMerge() {
    const app = await setUp();
    const { library, id, disk } = app;
    const doors = [id, await addDocument(library)].map((part) => library.open(part));
    const merged = library.open(await mergeDocuments(library, doors, { title: 'All' }));
    const readable = () =>
      [...disk.files.values()].some((bytes) => Buffer.from(bytes).includes('confidential'));
    return { ...app, merged, readable };
  }

  it('go under a lock that is set later, and follow a new password', async () => {
    const { keeper, library, id, merged, original, readable } = await setUpMerge();
    const unrelated = await addDocument(library);
    await moveToTrash(library, unrelated);
    const { door } = await keeper.setPassword(merged, 'first');
    expect(readable()).toBe(false);
    expect(await library.details(unrelated)).toMatchObject({ locked: false });
    await keeper.setPassword(door, 'second');
    await expect(keeper.tryPassword(id, 'first')).rejects.toThrow('Wrong password');
    expect(await filesOf((await keeper.tryPassword(id, 'second')).door)).toEqual(original);
  });

  it('go under the lock of a page that was split off again', async () => {
    const { keeper, library, merged, readable } = await setUpMerge();
    const part = await splitOff(library, merged, [(await merged.load()).pageOrder[0]], 'Part');
    await keeper.setPassword(library.open(part), 'first');
    expect(readable()).toBe(false);
  });

  it('go under the lock that a merge passes on', async () => {
    const { keeper, library, merged, readable } = await setUpMerge();
    const { door } = await keeper.setPassword(library.open(await addDocument(library)), 'first');
    await mergeDocuments(library, [merged, door], { title: 'More', lockOf: door });
    expect(readable()).toBe(false);
  });
});

describe('the key', () => {
  it('is dropped on leaving the document, though a running job keeps it', async () => {
    const { keeper, library, id, original, sweepExports } = await setUp('abcd1');
    const leave = keeper.visit(id);
    await keeper.tryPassword(id, 'abcd1');
    const job = library.open(id);
    sweepExports.mockClear();
    leave();
    await expect(library.open(id).load()).rejects.toThrow(DocumentLockedError);
    expect(await keeper.access(id)).toBeNull();
    expect(await filesOf(job)).toEqual(original);
    expect(sweepExports).toHaveBeenCalledOnce();
  });

  it('is not held when the user left the app while it was being derived', async () => {
    const { keeper, id } = await setUp('abcd1');
    keeper.visit(id);
    const unlocking = keeper.tryPassword(id, 'abcd1');
    keeper.closeAll();
    await unlocking;
    expect(await keeper.access(id)).toBeNull();
  });
});

it.each([
  ['locking', null, 'second'],
  ['changing the password', 'first', 'second'],
  ['removing the lock', 'first', null],
])('%s survives being killed at any step', async (_, before, after) => {
  const { disk: start, id, original } = await setUp(before);
  const outcomes = new Set();
  for (let steps = 0, finished = false; !finished; steps++) {
    const { keeper, device, disk } = boot(structuredClone(start));
    const { door } = await keeper.tryPassword(id, before ?? '');
    device.killAfter(steps);
    await Promise.allSettled([
      after ? keeper.setPassword(door, after) : keeper.removePassword(door),
    ]);
    finished = !device.killed();

    const next = boot(disk);
    await next.library.recover();
    const access = await Promise.any(
      [before, after].map((typed) => next.keeper.tryPassword(id, typed ?? '')),
    );
    expect(await filesOf(access.door)).toEqual(original);
    expect(disk.files.size, 'copies under another lock, or none').toBe(original.length + 1);
    outcomes.add(access.password);
  }
  expect([...outcomes]).toEqual([before, after]);
});
