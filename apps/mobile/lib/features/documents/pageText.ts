import { visibleWords } from '@flatleaf/engine/geometry/marks';
import { joinWords, type Word } from '@flatleaf/engine/model/words';

import { encodeJson, parseJson } from '../storage/json';
import { UnreadableRecordError } from '../storage/revisions';
import {
  pageTextSchema,
  STORED_FORMAT,
  type Door,
  type Draft,
  type Page,
  type PageText,
} from './types';

/** All that was read on a page, redacted words included. Anything that shows or sends text uses `readWords`. */
export async function readPageText(door: Door, { textPath }: Page): Promise<PageText | null> {
  if (!textPath) return null;
  const text = parseJson(pageTextSchema, await door.read(textPath));
  if (!text) throw new UnreadableRecordError(textPath);
  return text;
}

/** A page's words, without those under a redaction. */
export async function readWords(door: Door, page: Page): Promise<Word[]> {
  return visibleWords((await readPageText(door, page))?.blocks ?? [], page.marks);
}

export async function attachText(
  draft: Draft,
  page: Page,
  { language, blocks }: Pick<PageText, 'language' | 'blocks'>,
): Promise<void> {
  const text: PageText = {
    format: STORED_FORMAT,
    pageId: page.id,
    language,
    text: joinWords(blocks),
    blocks,
    createdAt: new Date().toISOString(),
  };
  page.textPath = await draft.write(encodeJson(text), 'json');
}
