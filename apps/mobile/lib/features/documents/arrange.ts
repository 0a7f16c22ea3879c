import { turnBy } from '@flatleaf/engine/geometry/quad';

import { strings } from '../../i18n';
import { PlainError } from '../errors';
import { evenWhenFull } from '../storage/reserve';
import { lockCopies } from './copies';
import { DocumentLockedError } from './errors';
import type { Library } from './library';
import { findPage, pathsOf } from './page';
import { storedName } from './shelf';
import { moveToTrash, restoreFromTrash } from './trash';
import type { Door, Draft, Page } from './types';

export interface PageRemoval {
  /** No page would have been left, so the whole document went to the trash instead. */
  trashed: boolean;
  undo: () => Promise<void>;
  /** Gives up the undo and removes the files. Harmless after an undo. */
  finish: () => Promise<void>;
}

/** The pages keep their order, and the first of them ends up at `toIndex`. */
export function movePages(door: Door, pageIds: string[], toIndex: number): Promise<void> {
  return door.edit((draft) => {
    const moved = draft.pages.filter(({ id }) => pageIds.includes(id));
    draft.pages = draft.pages.filter(({ id }) => !pageIds.includes(id));
    draft.pages.splice(toIndex, 0, ...moved);
  });
}

export function turnPages(door: Door, pageIds: string[], degrees: number): Promise<void> {
  return door.edit((draft) => {
    for (const page of pageIds.map((id) => findPage(draft, id))) {
      page.rotation = turnBy(page.rotation, degrees);
    }
  });
}

export async function removePages(
  library: Library,
  door: Door,
  pageIds: string[],
): Promise<PageRemoval> {
  const { pageOrder } = await library.details(door.id);
  if (pageOrder.every((id) => pageIds.includes(id))) {
    await moveToTrash(library, door.id);
    const undo = (): Promise<void> => restoreFromTrash(library, door.id);
    return { trashed: true, undo, finish: () => Promise.resolve() };
  }

  return evenWhenFull(library.files, () =>
    door.edit((draft) => {
      const removed = [...draft.pages.entries()].filter(([, page]) => pageIds.includes(page.id));
      draft.pages = draft.pages.filter((page) => !pageIds.includes(page.id));
      const names = removed
        .flatMap(([, page]) => pathsOf(page))
        .map((path) => storedName(path, draft.seal?.lock ?? null));
      return {
        trashed: false,
        finish: library.shelf.spare(door.id, names),
        undo: () =>
          door.edit(({ pages }) => {
            for (const [index, page] of removed) {
              if (!pages.some(({ id }) => id === page.id)) pages.splice(index, 0, page);
            }
          }),
      };
    }),
  );
}

/** A copy keeps its page's id, by which `lockCopies` finds it. */
async function copyPage(from: Door, page: Page, into: Draft): Promise<void> {
  const id = into.pages.some((other) => other.id === page.id) ? into.newId() : page.id;
  const copy = async (path: string): Promise<string> =>
    into.write(await from.read(path), path.split('.')[1] as 'jpg' | 'png' | 'json');
  into.pages.push({
    ...page,
    id,
    documentId: into.id,
    originalPath: await copy(page.originalPath),
    back: page.back && { ...page.back, originalPath: await copy(page.back.originalPath) },
    processedPath: page.processedPath && (await copy(page.processedPath)),
    thumbnailPath: page.thumbnailPath && (await copy(page.thumbnailPath)),
    textPath: page.textPath && (await copy(page.textPath)),
    marks: page.marks.map((mark) => ({ ...mark, pageId: id })),
  });
}

/**
 * Moves pages into a new document under the same lock, and returns its id. It is made before the
 * pages leave the old one, so an interruption can leave them in both, but never in neither.
 */
export async function splitOff(
  library: Library,
  door: Door,
  pageIds: string[],
  title: string,
): Promise<string> {
  const { folder, ocrLanguage } = await library.details(door.id);
  return door.edit(async (source) => {
    const moved = source.pages.filter(({ id }) => pageIds.includes(id));
    source.pages = source.pages.filter(({ id }) => !pageIds.includes(id));
    if (source.pages.length === 0) throw new PlainError(strings.storage.splitNeedsRest);
    return library.create({ title, folder, ocrLanguage, seal: source.seal }, async (draft) => {
      for (const page of moved) await copyPage(door, page, draft);
    });
  });
}

/**
 * Joins documents, in order, into a new one and returns its id. The parts go to the trash. If any
 * is locked, `lockOf` names the one whose lock the result takes.
 */
export async function mergeDocuments(
  library: Library,
  doors: Door[],
  { title, lockOf }: { title: string; lockOf?: Door },
): Promise<string> {
  const seal = await lockOf?.seal();
  const { folder, ocrLanguage } = await library.details(doors[0].id);
  const id = await library.create({ title, folder, ocrLanguage, seal }, async (draft) => {
    for (const door of doors) {
      await library.shelf.hold(door.id, async () => {
        const { locked, pages } = await door.load();
        if (locked && !seal) throw new DocumentLockedError();
        for (const page of pages) await copyPage(door, page, draft);
      });
    }
  });

  const parts = doors.map((door) => door.id);
  if (seal) await lockCopies(library, library.open(id, seal), seal, parts);
  for (const part of parts) await moveToTrash(library, part);
  return id;
}
