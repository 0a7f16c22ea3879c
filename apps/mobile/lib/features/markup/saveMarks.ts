import type { Engine } from '@flatleaf/engine/client/types';
import type { Mark } from '@flatleaf/engine/model/marks';

import { strings } from '../../i18n';
import { sameOutlines } from '../documents/develop';
import type { Door, Page } from '../documents/types';
import { PlainError } from '../errors';

export interface MarkedPage {
  /** The page as it was when the user began on it. */
  base: Page;
  marks: Mark[];
}

/** Stores the marks of several pages, and thumbnails that show them, all or nothing. */
export function saveMarks(engine: Engine, door: Door, marked: MarkedPage[]): Promise<void> {
  return door.edit(async (draft) => {
    for (const { base, marks } of marked) {
      const page = draft.pages.find(({ id }) => id === base.id);
      if (!page) continue;
      if (!sameOutlines(base, page)) throw new PlainError(strings.markup.croppedMeanwhile);

      // What another tab has added meanwhile stays: it may be a redaction.
      const known = new Set([...base.marks, ...marks].map(({ id }) => id));
      page.marks = [...page.marks.filter(({ id }) => !known.has(id)), ...marks];

      if (!page.processedPath) continue;
      const input = { page: await door.read(page.processedPath), marks: page.marks };
      const { bytes, extension } = await engine.run('renderThumbnail', input);
      page.thumbnailPath = await draft.write(bytes, extension);
    }
  });
}
