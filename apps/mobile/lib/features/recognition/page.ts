import type { LanguageCode } from '@flatleaf/contract/languages';
import type { RunOptions } from '@flatleaf/engine/client/types';
import { toFailure } from '@flatleaf/engine/model/failure';
import type { Word } from '@flatleaf/engine/model/words';

import { sameOutlines } from '../documents/develop';
import { sheetOf } from '../documents/page';
import { attachText, readPageText } from '../documents/pageText';
import type { Door, Page } from '../documents/types';
import type { Services } from '../services';
import { readPack, removePack } from './packs';

/** What was read on a page as it stood then. */
export interface Transcript {
  page: Page;
  language: LanguageCode;
  blocks: Word[];
}

export async function transcribe(
  parts: Pick<Services, 'engine' | 'files'>,
  door: Door,
  page: Page,
  language: LanguageCode,
  options: RunOptions,
): Promise<Transcript> {
  const sheet = await sheetOf(door, page);
  try {
    const blocks = await parts.engine.run(
      'recognise',
      { sheet, language, loadPack: () => readPack(parts, language) },
      options,
    );
    return { page, language, blocks };
  } catch (error) {
    if (toFailure(error).code === 'damaged-pack') await removePack(parts, language);
    throw error;
  }
}

/**
 * Leaves the document's date alone. A page that was retaken or cropped meanwhile stays unread, since
 * the words would lie in the wrong places, and one on which nothing was found keeps any text it had.
 */
export function saveTranscript(door: Door, transcript: Transcript): Promise<void> {
  const { page: read, blocks } = transcript;
  return door.edit(
    async (draft) => {
      const page = draft.pages.find(({ id }) => id === read.id);
      if (page?.originalPath !== read.originalPath || !sameOutlines(page, read)) return;
      const earlier = blocks.length === 0 ? await readPageText(door, page) : null;
      await attachText(draft, page, earlier ?? transcript);
    },
    { quietly: true },
  );
}
