import type { Bytes } from '@flatleaf/engine/model/bytes';
import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';

import { StorageFullError, type FileStore } from './types';

type Key = [folder: string, name: string];

/** A folder is an entry of its parent with no bytes, so that listing never walks a whole tree. */
interface Schema extends DBSchema {
  files: { key: Key; value: Bytes | null };
}

const database = openDB<Schema>('flatleaf', 1, {
  upgrade: (created) => void created.createObjectStore('files'),
});

let persistence: Promise<boolean> | undefined;

function keyOf(path: string): Key {
  const cut = path.lastIndexOf('/');
  return [path.slice(0, Math.max(cut, 0)), path.slice(cut + 1)];
}

function directlyIn(folder: string): IDBKeyRange {
  return IDBKeyRange.bound([folder], [folder, []]);
}

let reading: IDBPObjectStore<Schema, ['files'], 'files'> | undefined;

/** Reads that begin together share a transaction, since starting one costs more than a small read. */
function sharedRead(opened: IDBPDatabase<Schema>): NonNullable<typeof reading> {
  if (!reading) queueMicrotask(() => (reading = undefined));
  return (reading ??= opened.transaction('files').store);
}

export const files: FileStore = {
  async read(path) {
    const bytes = await sharedRead(await database).get(keyOf(path));
    if (!bytes) throw new Error(`There is no file ${path}.`);
    return bytes;
  },
  readText: async (path) => new TextDecoder().decode(await files.read(path)),
  async write(path, bytes) {
    // Asked at the first write, not at start, because Firefox shows a prompt.
    persistence ??= navigator.storage.persist();
    const { store, done } = (await database).transaction('files', 'readwrite');
    // A view would be stored with the whole buffer behind it, so it is copied out.
    const steps = [done, store.add(bytes.slice(), keyOf(path))];
    for (let [folder] = keyOf(path); folder; [folder] = keyOf(folder)) {
      steps.push(store.put(null, keyOf(folder)));
    }
    const failures = (await Promise.allSettled(steps)).flatMap((step) =>
      step.status === 'rejected' ? [step.reason as Error] : [],
    );
    if (failures.some(({ name }) => name === 'QuotaExceededError')) {
      throw new StorageFullError('The browser has no more room for this site.');
    }
    if (failures.length > 0) throw failures[0];
  },
  async list(folder) {
    const keys = await sharedRead(await database).getAllKeys(directlyIn(folder));
    return keys.map(([, name]) => name);
  },
  async remove(path) {
    const { store, done } = (await database).transaction('files', 'readwrite');
    const deeper = IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]);
    await Promise.all([
      done,
      ...[keyOf(path), directlyIn(path), deeper].map((key) => store.delete(key)),
    ]);
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  addressOf: () => null,
};
