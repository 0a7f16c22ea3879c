import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { EncodedImage } from '@flatleaf/engine/model/bytes';
import type { Size } from '@flatleaf/engine/model/plane';
import type { Look, Sheet } from '@flatleaf/engine/model/sheet';

import { PageMissingError } from './errors';
import type { Door, Draft, Page } from './types';

/** The four filters that the user picks from. */
export type FilterChoice = Exclude<Look, 'untouched'>;

type Filtering = Pick<Page, 'colourMode' | 'filter'>;

export function filteringOf(choice: FilterChoice): Filtering {
  return choice === 'enhanced'
    ? { colourMode: 'color', filter: 'enhanced' }
    : { colourMode: choice, filter: 'none' };
}

export function filterChoiceOf({ colourMode, filter }: Filtering): FilterChoice {
  return filter === 'enhanced' ? 'enhanced' : colourMode;
}

/** The unrotated size. */
export function sizeOf({ widthPx, heightPx }: Pick<Page, 'widthPx' | 'heightPx'>): Size {
  return { width: widthPx, height: heightPx };
}

export function pathsOf(page: Page): string[] {
  const { originalPath, back, processedPath, thumbnailPath, textPath } = page;
  return [originalPath, back?.originalPath, processedPath, thumbnailPath, textPath].flatMap(
    (path) => path ?? [],
  );
}

export function findPage({ pages }: { pages: Page[] }, pageId: string): Page {
  const page = pages.find(({ id }) => id === pageId);
  if (!page) throw new PageMissingError();
  return page;
}

/** Stores an original and appends its page, which is pending unless `settings` says otherwise. */
export async function appendPage(
  draft: Draft,
  original: EncodedImage,
  settings: Partial<Page> = {},
): Promise<Page> {
  const page: Page = {
    id: draft.newId(),
    documentId: draft.id,
    status: 'pending',
    origin: 'photo',
    originalPath: await draft.write(original.bytes, original.extension),
    corners: null,
    back: null,
    physicalSize: null,
    colourMode: 'color',
    filter: 'none',
    rotation: 0,
    processedPath: null,
    thumbnailPath: null,
    widthPx: original.width,
    heightPx: original.height,
    marks: [],
    textPath: null,
    ...settings,
  };
  draft.pages.push(page);
  return page;
}

/** Stores what the engine's `renderPage` gave, which makes a page of the draft ready. */
export async function attachRendering(
  draft: Draft,
  page: Page,
  rendering: { page: EncodedImage; thumbnail: EncodedImage },
): Promise<void> {
  page.processedPath = await draft.write(rendering.page.bytes, rendering.page.extension);
  page.thumbnailPath = await draft.write(rendering.thumbnail.bytes, rendering.thumbnail.extension);
  page.widthPx = rendering.page.width;
  page.heightPx = rendering.page.height;
  page.status = 'ready';
}

/** The engine's input for a page, for the screen, an export, a print and a fax alike. */
export async function sheetOf(door: Door, page: Page): Promise<Sheet> {
  const { back, physicalSize, rotation, marks } = page;
  const choice = filterChoiceOf(page);
  return {
    front: { image: await door.read(page.originalPath), corners: page.corners ?? FULL_FRAME },
    back: back && { image: await door.read(back.originalPath), corners: back.corners },
    look: page.origin === 'pdf' && choice === 'color' ? 'untouched' : choice,
    physicalSize,
    rotation,
    marks,
  };
}
