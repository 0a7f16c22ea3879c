import { LONG_JOB_WORKERS } from '@flatleaf/engine/client/engine';
import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Rotation } from '@flatleaf/engine/model/plane';
import { Semaphore } from 'async-mutex';

import { logFault } from '../../platform/log';
import { developPage, type Adjustment } from '../documents/develop';
import { DocumentLockedError, DocumentMissingError, PageMissingError } from '../documents/errors';
import { findPage } from '../documents/page';
import type { Door, Page } from '../documents/types';
import type { Services } from '../services';
import type { Crop } from './outline';
import { uprightTurnOf } from './proof';

const BACKGROUND = { lane: 'background' } as const;

/** A page that is gone needs no work, and a locked one waits to be unlocked. */
function unlessOutOfReach(error: unknown): undefined {
  const kinds = [DocumentLockedError, DocumentMissingError, PageMissingError];
  if (!kinds.some((kind) => error instanceof kind)) throw error;
}

function stillWaits(page: Page, queued: Page): boolean {
  return page.status === 'pending' && page.originalPath === queued.originalPath;
}

/**
 * Turns pending pages into ready or failed ones. It stores nothing of its own: the pages' status is
 * the queue, so it outlives a screen or a crash, and any tab can take it up.
 */
export class PageQueue {
  private readonly workers = new Semaphore(LONG_JOB_WORKERS);
  private readonly queued = new Map<string, Promise<void>>();
  private readonly turns = new Map<string, Promise<Rotation>>();
  /** Documents that could not be written to. A change to any other may have made room. */
  private readonly stalled = new Set<string>();

  constructor(private readonly parts: Pick<Services, 'library' | 'engine' | 'coordinator'>) {}

  /** Follows every document that changes or is unlocked, until the returned function is called. */
  follow(): () => void {
    const { library } = this.parts;
    return library.subscribe((changed) => {
      for (const id of [changed, ...this.stalled]) this.finish(library.open(id)).catch(logFault);
      this.stalled.clear();
    });
  }

  /** Takes up what was left pending, in the documents that need no key. */
  async resume(): Promise<void> {
    const { library } = this.parts;
    const unfinished = (await library.list()).documents.filter(({ pendingPages }) => pendingPages);
    await Promise.all(unfinished.map(({ id }) => this.finish(library.open(id))));
  }

  /** For a page that was kept before it was known which way up it goes. */
  expectTurn({ originalPath }: Page, turn: Promise<Rotation>): void {
    this.turns.set(originalPath, turn);
  }

  /** Gives a failed page another go. Resolves when it is ready or has failed again. */
  async retry(door: Door, pageId: string): Promise<void> {
    await door.edit((draft) => {
      const page = findPage(draft, pageId);
      if (page.status === 'failed') page.status = 'pending';
    });
    await this.finish(door);
  }

  /** Resolves when the document has no pending page. The door keeps its key until then. */
  async finish(door: Door): Promise<void> {
    for (;;) {
      const scan = await door.load().catch(unlessOutOfReach);
      const pending = (scan?.pages ?? []).flatMap(({ id, status }, position) =>
        status === 'pending' ? [this.enqueue(door, id, position)] : [],
      );
      if (pending.length === 0) return;
      await Promise.all(pending);
    }
  }

  /** Early pages go first, so that a new scan does not wait for another document's long batch. */
  private enqueue(door: Door, pageId: string, position: number): Promise<void> {
    const name = `page/${door.id}/${pageId}`;
    const work =
      this.queued.get(name) ??
      this.workers
        .runExclusive(
          () => this.parts.coordinator.exclusively(name, () => this.process(door, pageId)),
          1,
          -position,
        )
        .catch(unlessOutOfReach)
        .catch((error: unknown) => {
          this.stalled.add(door.id);
          throw error;
        })
        .finally(() => this.queued.delete(name));
    this.queued.set(name, work);
    return work;
  }

  private async process(door: Door, pageId: string): Promise<void> {
    const queued = findPage(await door.load(), pageId);
    if (queued.status !== 'pending') return;
    try {
      const { corners, rotation } = await this.cropOf(door, queued);
      // Whatever the user has set meanwhile stands.
      const adjust = (page: Page): Adjustment | null =>
        stillWaits(page, queued)
          ? { corners: page.corners ?? corners, rotation: page.rotation || rotation }
          : null;
      await developPage(this.parts.engine, door, pageId, adjust, BACKGROUND);
    } catch (error) {
      await door.edit(
        (draft) => {
          const page = findPage(draft, pageId);
          if (!stillWaits(page, queued)) return;
          logFault(error);
          page.status = 'failed';
        },
        { quietly: true },
      );
    } finally {
      this.turns.delete(queued.originalPath);
    }
  }

  private async cropOf(door: Door, { corners, originalPath }: Page): Promise<Crop> {
    if (corners) return { corners, rotation: (await this.turns.get(originalPath)) ?? 0 };
    const { engine } = this.parts;
    const image = await door.read(originalPath);
    const found = (await engine.run('findOutline', { image }, BACKGROUND)) ?? FULL_FRAME;
    return { corners: found, rotation: await uprightTurnOf(engine, { image, corners: found }) };
  }
}
