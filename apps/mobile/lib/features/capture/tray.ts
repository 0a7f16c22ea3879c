import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logFault } from '../../platform/log';
import { removePages } from '../documents/arrange';
import type { Library } from '../documents/library';
import { findPage } from '../documents/page';
import { deleteForGood } from '../documents/trash';
import type { Door, Draft, Page } from '../documents/types';
import type { PageQueue } from './queue';

/** A new document, the end of one that exists, or the place of one of its pages. */
export interface Destination {
  folder?: string;
  documentId?: string;
  retake?: Page;
}

interface TrayState {
  /** Null until a new document has its first page. */
  documentId: string | null;
  /** The pages added here, oldest first. */
  pageIds: string[];
  /** How many more are on their way to the disk. */
  arriving: number;
}

/** Appends one page to a draft. */
export type PageWriter = (draft: Draft) => Promise<Page>;

/** Stores the pages of one visit to the camera, in the order in which they were taken. */
export class Tray {
  readonly state: StoreApi<TrayState>;
  private readonly inTurn = new Mutex();

  constructor(
    private readonly library: Library,
    private readonly queue: PageQueue,
    private readonly destination: Destination,
  ) {
    const documentId = destination.documentId ?? null;
    this.state = createStore<TrayState>(() => ({ documentId, pageIds: [], arriving: 0 }));
  }

  /** A door that goes on working if the document locks. Null for a new one, which has no lock. */
  holdOpen(): Door | null {
    const { documentId } = this.destination;
    return documentId ? this.library.open(documentId) : null;
  }

  /** Resolves once the original is safely stored. The queue does the rest. */
  add(prepare: () => PageWriter | Promise<PageWriter>, held = this.holdOpen()): Promise<void> {
    this.state.setState(({ arriving }) => ({ arriving: arriving + 1 }));
    return this.inTurn.runExclusive(async () => {
      let stored: Partial<TrayState> = {};
      try {
        stored = await this.store(await prepare(), held);
      } finally {
        this.state.setState(({ arriving }) => ({ ...stored, arriving: arriving - 1 }));
      }
    });
  }

  /** Takes back the last page. A new document goes with its only page. */
  undo(): Promise<void> {
    const { library } = this;
    return this.inTurn.runExclusive(async () => {
      const { documentId, pageIds } = this.state.getState();
      if (!documentId || pageIds.length === 0) return;
      const removal = await removePages(library, library.open(documentId), pageIds.slice(-1));
      const unmade = removal.trashed && !this.destination.documentId;
      this.state.setState({
        documentId: unmade ? null : documentId,
        pageIds: pageIds.slice(0, -1),
      });
      await (unmade ? deleteForGood(library, documentId) : removal.finish());
    });
  }

  /** The document's id, once all that was taken is stored. */
  settled(): Promise<string | null> {
    return this.inTurn.runExclusive(() => this.state.getState().documentId);
  }

  private async store(write: PageWriter, held: Door | null): Promise<Partial<TrayState>> {
    const { library } = this;
    const { folder, retake } = this.destination;
    const { documentId, pageIds: earlier } = this.state.getState();
    const pageIds = [...earlier];
    const fill = async (draft: Draft): Promise<void> => {
      const page = await write(draft);
      if (retake) Object.assign(findPage(draft, retake.id), draft.pages.pop(), { id: retake.id });
      else pageIds.push(page.id);
    };

    const door = held ?? library.open(documentId ?? (await library.create({ folder }, fill)));
    if (documentId) await door.edit(fill);
    this.queue.finish(door).catch(logFault);
    return { documentId: door.id, pageIds };
  }
}
