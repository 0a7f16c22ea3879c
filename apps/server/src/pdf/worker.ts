// The entry of the child processes that workers.ts starts.
import { readFile, writeFile } from 'node:fs/promises';

import { Refusal } from '../refusal';
import { preparePdf } from './prepare';
import type { PdfOutcome, PdfReply, PdfTask } from './task';

async function run({ path, request }: PdfTask): Promise<PdfOutcome> {
  try {
    const { bytes, pages } = await preparePdf(await readFile(path), request);
    await writeFile(path, bytes, { mode: 0o600 });
    return { pages };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, message: error.message };
    return { fault: String(error) };
  }
}

process.on('message', (task: PdfTask) => {
  void run(task).then((outcome) => {
    process.send?.({ outcome, heapBytes: process.memoryUsage().heapUsed } satisfies PdfReply);
  });
});
