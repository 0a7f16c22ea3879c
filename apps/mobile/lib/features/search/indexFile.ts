import { z } from 'zod';

import { logFault } from '../../platform/log';
import type { Library } from '../documents/library';
import { readWords } from '../documents/pageText';
import { DERIVED, folderOf } from '../documents/shelf';
import type { DocumentSummary } from '../documents/summary';
import { encodeJson, parseJson } from '../storage/json';
import { piecesOf } from './match';

// A document's searchable text is one file in its own folder. Every change sweeps that file before
// it writes its record, so wherever the app is killed, no text outlasts a lock, a redaction or a purge.

/** Raise it when the schema or `piecesOf` changes, and every file is made again. */
const FORMAT = 3;

const indexSchema = z.object({
  format: z.literal(FORMAT),
  pages: z.array(z.object({ id: z.string(), number: z.number(), text: z.string() })),
});
export type IndexedPage = z.infer<typeof indexSchema>['pages'][number];

const pathOf = ({ id, revision }: DocumentSummary): string =>
  `${folderOf(id)}/${DERIVED}search-${revision}.json`;

export function hasSearchableText(summary: DocumentSummary): boolean {
  return !summary.locked && summary.pageCount > summary.pendingPages + summary.unreadPages;
}

async function rebuild(library: Library, summary: DocumentSummary): Promise<IndexedPage[]> {
  const door = library.open(summary.id);
  const pages: IndexedPage[] = [];
  for (const [index, page] of (await door.load()).pages.entries()) {
    // A damaged page says so in the Text view, and must not hide the others from a search.
    const words = await readWords(door, page).catch(logFault);
    if (words?.length)
      pages.push({ id: page.id, number: index + 1, text: piecesOf(words).join('') });
  }
  // On a full disk the search still works, from memory.
  await library.shelf
    .hold(summary.id, async (current) => {
      if (current?.number !== summary.revision || current.value.locked) return;
      await library.files.remove(pathOf(summary));
      await library.files.write(pathOf(summary), encodeJson({ format: FORMAT, pages }));
    })
    .catch(logFault);
  return pages;
}

/** A document's searchable pages. A file that is missing, behind or cut short is made again. */
export async function indexedPages(
  library: Library,
  summary: DocumentSummary,
): Promise<IndexedPage[]> {
  const [read] = await Promise.allSettled([library.files.readText(pathOf(summary))]);
  const stored = read.status === 'fulfilled' ? parseJson(indexSchema, read.value) : null;
  return stored?.pages ?? rebuild(library, summary);
}
