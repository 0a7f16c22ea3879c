import { z } from 'zod';

import type { DocumentSummary } from '../documents/summary';
import { fold } from './fold';

export const orderSchema = z.enum(['newest', 'oldest', 'title']);
export type Order = z.infer<typeof orderSchema>;

/** Puts "Bill 9" before "Bill 10". A collator would too, but on Android each comparison is a call into Java. */
function alphabeticalKey(name: string): string {
  return fold(name).replace(/\d+/g, (digits) => digits.padStart(16, '0'));
}

function sortedBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** The documents that are not in the trash. */
export function keptDocuments(documents: DocumentSummary[], order: Order): DocumentSummary[] {
  const sorted = sortedBy(
    documents.filter(({ deletedAt }) => deletedAt === null),
    ({ title, updatedAt, id }) =>
      `${order === 'title' ? alphabeticalKey(title) : ''}\n${updatedAt}${id}`,
  );
  return order === 'newest' ? sorted.reverse() : sorted;
}

export type TrashedDocument = DocumentSummary & { deletedAt: string };

/** The last one deleted comes first. */
export function trashedDocuments(documents: DocumentSummary[]): TrashedDocument[] {
  const trashed = documents.filter(
    (summary): summary is TrashedDocument => summary.deletedAt !== null,
  );
  return sortedBy(trashed, ({ deletedAt }) => deletedAt).reverse();
}

/** A folder is a name that documents carry, so it lasts for as long as one of them does. */
export function foldersOf(documents: DocumentSummary[]): string[] {
  const names = documents.flatMap(({ folder, deletedAt }) =>
    folder === null || deletedAt ? [] : folder,
  );
  return sortedBy([...new Set(names)], alphabeticalKey);
}
