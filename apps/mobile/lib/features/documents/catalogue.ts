import type { FileStore } from '../../platform/files/types';
import type { KeyValueStore } from '../../platform/keyValue';
import { logFault } from '../../platform/log';
import { inBatches } from '../library/inBatches';
import { parseJson } from '../storage/json';
import { revisionNumbers } from '../storage/revisions';
import { DERIVED, folderOf, type Shelf } from './shelf';
import { summarise, summarySchema, type DocumentSummary } from './summary';

/** An edit rewrites one shard, and each stays far below Android's limit for one value. */
const SHARDS = 16;

/** The check of every folder pauses after each batch, to leave the thread to the screen. */
const PAUSE_MS = 20;

export interface Listing {
  documents: DocumentSummary[];
  /** Folders with no readable record. They are kept, and reported to the user. */
  unreadable: string[];
}

const shardSchema = summarySchema.array();
const shardOf = (id: string): number => parseInt(id.slice(-1), 36) % SHARDS || 0;
const shardKey = (shard: number): string => `library.${shard}`;

/**
 * The summaries of all documents. A copy in the key-value store makes the start quick, but the
 * folders are the truth: whatever is missing from the copy or behind is read from them again.
 */
export class Catalogue {
  private readonly summaries = new Map<string, DocumentSummary>();
  private readonly unreadable = new Set<string>();
  /** Changes that wait their turn. They are taken together, so each shard is written once. */
  private readonly changed: string[] = [];
  /** Updates run in order, and `list` waits for those under way. */
  private settled: Promise<void> | undefined;

  constructor(
    private readonly shelf: Shelf,
    private readonly files: FileStore,
    private readonly keyValue: KeyValueStore,
  ) {}

  async list(): Promise<Listing> {
    await this.load();
    return { documents: [...this.summaries.values()], unreadable: [...this.unreadable] };
  }

  has(id: string): boolean {
    return this.summaries.has(id);
  }

  update(id: string): Promise<void> {
    this.changed.push(id);
    return (this.settled = this.load().then(() => this.reread(this.changed.splice(0))));
  }

  /** Holds every summary against its folder, tidies what a crash left, and reports each repair. */
  async verify(onRepair: (id: string) => void): Promise<void> {
    const { documents } = await this.list();
    documents.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
    await inBatches(documents, async ({ id, revision, fileCount }) => {
      const names = (await this.files.list(folderOf(id))).filter(
        (name) => !name.startsWith(DERIVED),
      );
      if (revisionNumbers(names)[0] !== revision || names.length !== fileCount + 1) {
        await this.shelf.tidy(id).catch(logFault);
        await this.update(id);
        onRepair(id);
      }
      await new Promise((go) => setTimeout(go, PAUSE_MS));
    });
    // Last, because this waits for a document that another tab is still making.
    for (const id of await this.shelf.ids()) {
      if (!this.summaries.has(id) && !this.unreadable.has(id)) await this.shelf.tidy(id);
    }
  }

  private load(): Promise<void> {
    return (this.settled ??= this.readCopy().catch((error: unknown) => {
      this.settled = undefined;
      throw error;
    }));
  }

  private async readCopy(): Promise<void> {
    const [ids, ...shards] = await Promise.all([
      this.shelf.ids(),
      ...Array.from({ length: SHARDS }, (_, shard) =>
        this.keyValue.getItem(shardKey(shard)).catch(logFault),
      ),
    ]);
    const unknown = new Set(ids);
    for (const summary of shards.flatMap((shard) => parseJson(shardSchema, shard ?? null) ?? [])) {
      if (unknown.delete(summary.id)) this.summaries.set(summary.id, summary);
    }
    await this.reread([...unknown]);
  }

  private async reread(ids: string[]): Promise<void> {
    await inBatches(ids, (id) => this.summarise(id));
    for (const shard of new Set(ids.map(shardOf))) {
      const members = [...this.summaries.values()].filter(({ id }) => shardOf(id) === shard);
      await this.keyValue.setItem(shardKey(shard), JSON.stringify(members)).catch(logFault);
    }
  }

  private async summarise(id: string): Promise<void> {
    const [read] = await Promise.allSettled([this.shelf.find(id)]);
    const found = read.status === 'fulfilled' && read.value;
    if (found) this.summaries.set(id, summarise(found));
    else this.summaries.delete(id);
    this.unreadable[read.status === 'rejected' ? 'add' : 'delete'](id);
  }
}
