import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { faxChunks } from '../db/schema';
import { CHUNK_BYTES } from '../pdf/task';
import type { PreparedPdf } from '../pdf/workers';

export async function storePdfs(
  tx: Transaction,
  pdfs: (PreparedPdf & { id: string })[],
): Promise<void> {
  const rows: (typeof faxChunks.$inferInsert)[] = [];
  for (const { id, chunks } of pdfs) {
    let position = 0;
    for await (const bytes of chunks()) {
      const held = rows.reduce((sum, row) => sum + row.bytes.length, 0);
      if (held >= CHUNK_BYTES) await tx.insert(faxChunks).values(rows.splice(0));
      rows.push({ faxId: id, position: position++, bytes });
    }
  }
  await tx.insert(faxChunks).values(rows);
}

export async function* readStoredPdf(db: Database, faxId: string): AsyncIterable<Buffer> {
  for (let position = 0; ; position++) {
    const [chunk] = await db
      .select({ bytes: faxChunks.bytes })
      .from(faxChunks)
      .where(and(eq(faxChunks.faxId, faxId), eq(faxChunks.position, position)));
    if (!chunk) return;
    yield chunk.bytes;
  }
}

export async function deleteStoredPdf(tx: Transaction, faxId: string): Promise<void> {
  await tx.delete(faxChunks).where(eq(faxChunks.faxId, faxId));
}
