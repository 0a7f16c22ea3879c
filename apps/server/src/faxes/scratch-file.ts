import { randomUUID } from 'node:crypto';
import { readdir, rm, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { UPLOAD_TIMEOUT_MS } from '../listen';

const PREFIX = 'flatleaf-upload';

/** Lends a path for an upload, and removes the file afterwards. */
export async function withScratchFile<Result>(
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `${PREFIX}.${Date.now()}.${randomUUID()}`);
  try {
    return await use(path);
  } finally {
    await unlink(path).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/** Removes what a killed instance left behind, sparing what a running one may be using. */
export async function sweepScratchFiles(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    const [prefix, madeAt] = name.split('.');
    if (prefix === PREFIX && Date.now() - Number(madeAt) > 2 * UPLOAD_TIMEOUT_MS) {
      await rm(join(tmpdir(), name), { force: true });
    }
  }
}
