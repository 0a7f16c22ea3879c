import QuickLRU from 'quick-lru';

import type { Coordinator } from '../../platform/coordinator/types';
import type { FileStore } from '../../platform/files/types';
import { logFault } from '../../platform/log';
import { evenWhenFull } from '../storage/reserve';
import {
  readNewestRevision,
  revisionName,
  revisionNumbers,
  UnreadableRecordError,
  writeRevision,
  type Revision,
} from '../storage/revisions';
import { DocumentMissingError } from './errors';
import { idSchema, recordSchema, type DocumentRecord, type Lock } from './types';

const ROOT = 'documents';

/** Marks a folder that is being made or removed: with no record in it, it holds nothing to keep. */
const UNFINISHED = 'unfinished';

/** Begins the name of a file that is worked out from the record. Every change sweeps it first. */
export const DERIVED = 'derived-';

export type StoredRecord = Revision<DocumentRecord>;

export function folderOf(id: string): string {
  if (!idSchema.safeParse(id).success) throw new DocumentMissingError();
  return `${ROOT}/${id}`;
}

/** A file's name on the disk. It differs under each lock, so changing the lock replaces no file. */
export function storedName(path: string, lock: Lock | null): string {
  return lock ? `${path}.${lock.id}.sealed` : path;
}

/** The documents' folders, and the order of writes that keeps each whole. It knows of no keys. */
export class Shelf {
  private readonly cache = new QuickLRU<string, Promise<StoredRecord | null>>({ maxSize: 40 });
  private readonly listeners = new Set<(id: string) => void>();
  private readonly spared = new Set<string>();

  constructor(
    private readonly files: FileStore,
    private readonly coordinator: Coordinator,
    private readonly onUnreadable: (id: string) => void,
  ) {
    coordinator.listen(ROOT, (id) => {
      this.cache.delete(id);
      this.notify(id);
    });
  }

  async ids(): Promise<string[]> {
    return (await this.files.list(ROOT)).filter((name) => idSchema.safeParse(name).success);
  }

  onChange(listener: (id: string) => void): void {
    this.listeners.add(listener);
  }

  /** Null when there is no such document; an `UnreadableRecordError` when there is, but damaged. */
  find(id: string): Promise<StoredRecord | null> {
    const cached = this.cache.get(id);
    if (cached) return cached;
    const reading = this.readRecord(id);
    this.cache.set(id, reading);
    reading.catch(() => {
      this.cache.delete(id);
      this.onUnreadable(id);
    });
    return reading;
  }

  async get(id: string): Promise<DocumentRecord> {
    const found = await this.find(id);
    if (!found) throw new DocumentMissingError();
    return found.value;
  }

  /** Runs `work` on the current record while nothing else writes to the document. */
  hold<Result>(
    id: string,
    work: (current: StoredRecord | null) => Promise<Result>,
  ): Promise<Result> {
    return this.coordinator.exclusively(folderOf(id), async () => {
      const [newest] = revisionNumbers(await this.files.list(folderOf(id)));
      if ((await this.find(id))?.number !== newest) this.cache.delete(id);
      return work(await this.find(id));
    });
  }

  /**
   * One atomic change. `work` writes any new files and returns the record that uses them, or null
   * to change nothing. The record is written last, and only then is anything removed.
   */
  commit(
    id: string,
    work: (current: DocumentRecord | null) => Promise<DocumentRecord | null>,
  ): Promise<void> {
    return this.hold(id, async (before) => {
      await this.sweep(id, before);
      try {
        if (!before) await this.files.write(`${folderOf(id)}/${UNFINISHED}`, new Uint8Array());
        const value = await work(before?.value ?? null);
        if (!value) return;
        await this.requireNewFiles(value, before?.value.files);
        this.publish(id, { value, number: await writeRevision(this.files, folderOf(id), value) });
      } catch (error) {
        // The record may have been written before the failure, so the disk decides what is unused.
        this.cache.delete(id);
        throw error;
      } finally {
        await this.find(id)
          .then((standing) => this.sweep(id, standing))
          .catch(logFault);
      }
    });
  }

  /** Removes what an interrupted change left behind. */
  tidy(id: string): Promise<void> {
    return this.hold(id, (current) => this.sweep(id, current));
  }

  /** Keeps unused files from being swept until the returned function is called, or the app ends. */
  spare(id: string, names: string[]): () => Promise<void> {
    for (const name of names) this.spared.add(`${id}/${name}`);
    return () => {
      for (const name of names) this.spared.delete(`${id}/${name}`);
      return this.tidy(id);
    };
  }

  /** Removes a document for good if `due` agrees or, without `due`, if it still cannot be read. */
  destroy(id: string, due?: (record: DocumentRecord) => boolean): Promise<void> {
    const folder = folderOf(id);
    return this.coordinator.exclusively(folder, async () => {
      this.cache.delete(id);
      const reading = this.find(id);
      const current = await (due ? reading : reading.catch(() => null));
      if (current && !due?.(current.value)) return this.publish(id, current);
      await evenWhenFull(this.files, async () => {
        await this.files.remove(`${folder}/${UNFINISHED}`);
        await this.files.write(`${folder}/${UNFINISHED}`, new Uint8Array());
      });
      await this.sweep(id, null);
      this.publish(id, null);
    });
  }

  private async readRecord(id: string): Promise<StoredRecord | null> {
    const folder = folderOf(id);
    const read = (): Promise<StoredRecord | null> =>
      readNewestRevision(this.files, folder, recordSchema);
    const found = await read();
    if (found) return found;
    const names = await this.files.list(folder);
    if (names.length === 0 || names.includes(UNFINISHED)) return null;
    // Its first record may have been finished only just now.
    const finished = await read();
    if (!finished) throw new UnreadableRecordError(folder);
    return finished;
  }

  /** Only new files are checked, so that a page whose image was lost can still be deleted. */
  private async requireNewFiles(
    { id, files, lock }: DocumentRecord,
    earlier?: string[],
  ): Promise<void> {
    const [known, names] = [new Set(earlier), new Set(await this.files.list(folderOf(id)))];
    const absent = files.find((path) => !known.has(path) && !names.has(storedName(path, lock)));
    if (absent) throw new Error(`The file ${absent} is missing.`);
  }

  private async sweep(id: string, current: StoredRecord | null): Promise<void> {
    const folder = folderOf(id);
    const names = await this.files.list(folder);
    const used = new Set(
      current && [
        revisionName(current.number),
        ...current.value.files.map((path) => storedName(path, current.value.lock)),
      ],
    );
    // Records go first, so none outlives a file that it names. The mark goes last.
    const records = revisionNumbers(names).map(revisionName);
    const mark = names.filter((name) => name === UNFINISHED);
    const rest = names.filter((name) => name !== UNFINISHED && !this.isSpared(name, current));
    for (const name of new Set([...records, ...rest, ...mark])) {
      if (!used.has(name)) await this.files.remove(`${folder}/${name}`);
    }
    if (!current) await this.files.remove(folder);
  }

  /** A file spared under an earlier lock, or before there was one, would be a copy in the clear. */
  private isSpared(name: string, current: StoredRecord | null): boolean {
    if (!current || !this.spared.has(`${current.value.id}/${name}`)) return false;
    return name.endsWith(storedName('', current.value.lock));
  }

  private publish(id: string, record: StoredRecord | null): void {
    this.cache.set(id, Promise.resolve(record));
    this.coordinator.announce(ROOT, id);
    this.notify(id);
  }

  private notify(id: string): void {
    for (const listener of this.listeners) listener(id);
  }
}
