// The entry of the child processes that workers.ts starts.
import { readFileSync, writeFileSync } from 'node:fs';
import { getHeapStatistics } from 'node:v8';

import { Refusal } from '../refusal';
import { preparePdf } from './prepare';
import { CHUNK_BYTES, type PdfOutcome, type PdfReply, type PdfTask } from './task';

async function run({ path, request }: PdfTask): Promise<PdfOutcome> {
  try {
    const { bytes, pages } = await preparePdf(readFileSync(path), request);
    if (bytes.length <= CHUNK_BYTES) return { pages, bytes: Buffer.from(bytes) };
    writeFileSync(path, bytes, { mode: 0o600 });
    return { pages };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, message: error.message };
    return { fault: String(error) };
  }
}

process.on('message', (task: PdfTask) => {
  void run(task).then((outcome) => {
    const heapBytes = getHeapStatistics().used_heap_size;
    process.send?.({ outcome, heapBytes } satisfies PdfReply);
  });
});
