import { turnBy } from '@flatleaf/engine/geometry/quad';

import { strings } from '../../i18n';
import { PlainError } from '../errors';
import { evenWhenFull } from '../storage/reserve';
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

async function copyPage(from: Door, page: Page, into: Draft): Promise<void> {
  const id = into.newId();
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
  const { pages, folder, ocrLanguage } = await door.load();
  const moved = pages.filter(({ id }) => pageIds.includes(id));
  if (moved.length === pages.length) throw new PlainError(strings.storage.splitNeedsRest);

  const details = { title, folder, ocrLanguage, seal: await door.seal() };
  const id = await library.create(details, async (draft) => {
    for (const page of moved) await copyPage(door, page, draft);
  });
  await (await removePages(library, door, pageIds)).finish();
  return id;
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
  const parts = await Promise.all(doors.map((door) => door.load()));
  const seal = await lockOf?.seal();
  if (!seal && parts.some(({ locked }) => locked)) throw new DocumentLockedError();

  const [{ folder, ocrLanguage }] = parts;
  const id = await library.create({ title, folder, ocrLanguage, seal }, async (draft) => {
    for (const [index, { pages }] of parts.entries()) {
      for (const page of pages) await copyPage(doors[index], page, draft);
    }
  });
  for (const door of doors) await moveToTrash(library, door.id);
  return id;
}
