import type { Bytes } from '@flatleaf/engine/model/bytes';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Cryptography } from '../../platform/cryptography/types';
import type { FileStore } from '../../platform/files/types';
import { encodeJson, parseJson } from '../storage/json';
import { UnreadableRecordError } from '../storage/revisions';
import { DocumentLockedError, DocumentMissingError } from './errors';
import { pathsOf } from './page';
import { folderOf, storedName, type Shelf } from './shelf';
import {
  pageSchema,
  type DocumentRecord,
  type Door,
  type Draft,
  type Lock,
  type Page,
  type Seal,
} from './types';

export interface DoorParts {
  files: FileStore;
  cryptography: Cryptography;
  shelf: Shelf;
  /** The keys of the documents that are unlocked now: two for one whose password is changing. */
  keys: ReadonlyMap<string, Seal[]>;
}

const pagesSchema = pageSchema.array();

/** The keychain entry that holds a document's password hash. */
export function passwordHashRefOf(id: string): string {
  return `password.${id}`;
}

/** A given `record` is that of a document that its first edit will bring into being. */
export function openDoor(
  { files, cryptography, shelf, keys }: DoorParts,
  id: string,
  given: { record?: DocumentRecord; seal?: Seal | null },
): Door {
  const kept = new Set(given.seal ? [given.seal] : keys.get(id));

  const locate = (path: string, lock: Lock | null = null): string =>
    `${folderOf(id)}/${storedName(path, lock)}`;

  function sealOf({ lock }: DocumentRecord): Seal | null {
    if (!lock) return null;
    keys.get(id)?.forEach((held) => kept.add(held));
    const seal = [...kept].find((held) => held.lock.id === lock.id);
    if (!seal) throw new DocumentLockedError();
    return seal;
  }

  async function read(path: string, seal: Seal | null): Promise<Bytes> {
    const stored = await files.read(locate(path, seal?.lock));
    return seal ? cryptography.decrypt(seal.key, stored) : stored;
  }

  async function write(path: string, bytes: Bytes, seal: Seal | null): Promise<string> {
    const stored = seal ? await cryptography.encrypt(seal.key, bytes) : bytes;
    await files.write(locate(path, seal?.lock), stored);
    return path;
  }

  async function pagesOf(record: DocumentRecord): Promise<Page[]> {
    if (typeof record.pages !== 'string') return record.pages;
    const seal = sealOf(record);
    const clear =
      seal && (await cryptography.decrypt(seal.key, toByteArray(record.pages) as Bytes));
    const pages = parseJson(pagesSchema, clear);
    if (!pages) throw new UnreadableRecordError(folderOf(id));
    return pages;
  }

  async function recordOf({ pages, seal }: Draft, before: DocumentRecord): Promise<DocumentRecord> {
    // Refuses to store what could not be read back, such as a corner that is not a number.
    const checked = pagesSchema.min(1).parse(pages);
    const paths = checked.flatMap(pathsOf);
    if (seal?.lock.id !== before.lock?.id) {
      for (const path of paths) await write(path, await read(path, sealOf(before)), seal);
    }
    return {
      ...before,
      updatedAt: new Date().toISOString(),
      pageOrder: checked.map((page) => page.id),
      locked: seal !== null,
      passwordHashRef: seal && passwordHashRefOf(id),
      lock: seal?.lock ?? null,
      files: paths,
      pages: seal
        ? fromByteArray(await cryptography.encrypt(seal.key, encodeJson(checked)))
        : checked,
    };
  }

  return {
    id,
    async load() {
      const record = await shelf.get(id);
      return { ...record, pages: await pagesOf(record) };
    },
    seal: async () => sealOf(await shelf.get(id)),
    read: async (path) => read(path, sealOf(await shelf.get(id))),
    addressOf: async (path) => ((await shelf.get(id)).lock ? null : files.addressOf(locate(path))),
    async edit(change, { quietly = false } = {}) {
      let result!: Awaited<ReturnType<typeof change>>;
      await shelf.commit(id, async (current) => {
        const before = current ?? given.record;
        if (!before) throw new DocumentMissingError();
        const seal = sealOf(before);
        const draft: Draft = {
          id,
          seal,
          pages: (await pagesOf(before)).map((page) => ({ ...page, marks: [...page.marks] })),
          newId: cryptography.uuid,
          write: (bytes, extension) => write(`${cryptography.uuid()}.${extension}`, bytes, seal),
        };
        result = await change(draft);
        const record = await recordOf(draft, before);
        return quietly ? { ...record, updatedAt: before.updatedAt } : record;
      });
      return result;
    },
  };
}
