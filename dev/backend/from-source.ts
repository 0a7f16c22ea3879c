import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { createPdfWorkers, type PdfWorkers } from '@flatleaf/server/pdf/workers';
import { build } from 'esbuild';

const SERVER = new URL('../../apps/server/', import.meta.url);

export const MIGRATIONS = new URL('migrations', SERVER);

/** The server's PDF workers, bundled on the spot so that nothing has to be built first. */
export async function createSourcePdfWorkers(): Promise<PdfWorkers> {
  const entry = new URL('.cache/pdf-worker.js', SERVER);
  // Renamed into place, as another backend may be starting a worker from it.
  const outfile = `${fileURLToPath(entry)}.${randomUUID()}`;
  const entryPoints = [fileURLToPath(new URL('src/pdf/worker.ts', SERVER))];
  await build({ entryPoints, outfile, bundle: true, platform: 'node', format: 'esm' });
  await rename(outfile, entry);
  return createPdfWorkers(entry);
}
