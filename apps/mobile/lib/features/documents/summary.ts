import { z } from 'zod';

import type { StoredRecord } from './shelf';
import { pageSchema, recordSchema } from './types';

const coverSchema = pageSchema.pick({
  documentId: true,
  thumbnailPath: true,
  widthPx: true,
  heightPx: true,
  rotation: true,
});

/** What it takes to show a page's thumbnail. */
export type Cover = z.infer<typeof coverSchema>;

/** What the Library shows of a document. For a locked one it holds nothing from the pages. */
export const summarySchema = recordSchema
  .pick({
    id: true,
    title: true,
    createdAt: true,
    updatedAt: true,
    deletedAt: true,
    folder: true,
    locked: true,
  })
  .extend({
    /** Rises with every change to the document. */
    revision: z.number(),
    fileCount: z.number(),
    pageCount: z.number(),
    pendingPages: z.number(),
    /** Ready pages whose text has not been read. */
    unreadPages: z.number(),
    cover: coverSchema.nullable(),
  });
export type DocumentSummary = z.infer<typeof summarySchema>;

export function summarise({ number, value: record }: StoredRecord): DocumentSummary {
  const pages = typeof record.pages === 'string' ? [] : record.pages;
  return summarySchema.parse({
    ...record,
    revision: number,
    fileCount: record.files.length,
    pageCount: record.pageOrder.length,
    pendingPages: pages.filter(({ status }) => status === 'pending').length,
    unreadPages: pages.filter(({ status, textPath }) => status === 'ready' && !textPath).length,
    cover: pages.at(0) ?? null,
  });
}
