import { createReadStream } from 'node:fs';

import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { faxChunks } from '../db/schema';

const CHUNK_BYTES = 256 * 1024;

export async function storePdf(tx: Transaction, faxId: string, path: string): Promise<void> {
  let position = 0;
  for await (const bytes of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
    await tx.insert(faxChunks).values({ faxId, position: position++, bytes: bytes as Buffer });
  }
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
