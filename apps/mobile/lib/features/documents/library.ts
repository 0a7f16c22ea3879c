import type { Coordinator } from '../../platform/coordinator/types';
import type { Cryptography } from '../../platform/cryptography/types';
import type { FileStore } from '../../platform/files/types';
import type { KeyValueStore } from '../../platform/keyValue';
import { logFault } from '../../platform/log';
import { Catalogue, type Listing } from './catalogue';
import { openDoor } from './door';
import { DocumentMissingError } from './errors';
import { Shelf } from './shelf';
import { checkedTitle, titleFrom } from './title';
import {
  STORED_FORMAT,
  type Description,
  type DocumentDetails,
  type DocumentRecord,
  type Door,
  type Draft,
  type Seal,
} from './types';

export interface Device {
  files: FileStore;
  keyValue: KeyValueStore;
  coordinator: Coordinator;
  cryptography: Cryptography;
}

export type NewDocument = Partial<Omit<Description, 'deletedAt'>> & { seal?: Seal | null };

export interface Library {
  /** Every document, those in the trash too. */
  list: () => Promise<Listing>;
  details: (id: string) => Promise<DocumentDetails>;
  /** With the key that is held for the document, unless it is given one. */
  open: (id: string, seal?: Seal | null) => Door;
  /** Makes a document of the pages that `fill` adds, or nothing if it throws. Returns its id. */
  create: (details: NewDocument, fill: (draft: Draft) => Promise<unknown>) => Promise<string>;
  /** Needs no key, and leaves the document's date alone. */
  describe: (id: string, changes: Partial<Description>) => Promise<void>;
  /** Holds a locked document's key in memory, for every door that is opened until it is dropped. */
  holdKey: (id: string, seal: Seal) => void;
  dropKeys: (id: string) => void;
  /** Hears of a document that was made, changed, removed, unlocked or locked again. */
  subscribe: (listener: (id: string) => void) => () => void;
  /** Repairs what a crash left behind. Called once the first screen is up. */
  recover: () => Promise<void>;
  /** For deleting and for backups, which work on whole folders and need no key. */
  shelf: Shelf;
  files: FileStore;
}

function emptyRecord(
  id: string,
  { title, folder, ocrLanguage, seal }: NewDocument,
): DocumentRecord {
  const now = new Date().toISOString();
  return {
    format: STORED_FORMAT,
    id,
    title: titleFrom(title),
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    folder: folder ?? null,
    ocrLanguage: ocrLanguage ?? null,
    pageOrder: [],
    locked: Boolean(seal),
    passwordHashRef: null,
    lock: seal?.lock ?? null,
    files: [],
    pages: [],
  };
}

export function createLibrary({ files, keyValue, coordinator, cryptography }: Device): Library {
  const shelf = new Shelf(files, coordinator, (id) => {
    if (catalogue.has(id)) relist(id);
  });
  const catalogue = new Catalogue(shelf, files, keyValue);
  const keys = new Map<string, Seal[]>();
  const parts = { files, cryptography, shelf, keys };
  const listeners = new Set<(id: string) => void>();

  function notify(id: string): void {
    for (const listener of listeners) listener(id);
  }

  function relist(id: string): void {
    catalogue.update(id).catch(logFault);
    notify(id);
  }

  shelf.onChange(relist);

  return {
    shelf,
    files,
    list: () => catalogue.list(),
    details: (id) => shelf.get(id),
    open: (id, seal) => openDoor(parts, id, { seal }),
    async create(details, fill) {
      const record = emptyRecord(cryptography.uuid(), details);
      await openDoor(parts, record.id, { record, seal: details.seal }).edit(fill);
      return record.id;
    },
    describe: (id, changes) =>
      shelf.commit(id, (current) => {
        if (!current) throw new DocumentMissingError();
        const record = { ...current, ...changes };
        return Promise.resolve({ ...record, title: checkedTitle(record.title) });
      }),
    holdKey(id, seal) {
      keys.set(id, [...(keys.get(id) ?? []), seal]);
      notify(id);
    },
    dropKeys(id) {
      keys.delete(id);
      notify(id);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    recover: () => catalogue.verify(notify),
  };
}
