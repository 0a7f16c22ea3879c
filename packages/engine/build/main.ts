import { mkdir, writeFile } from 'node:fs/promises';

import { bundled, type Part } from './part';
import { archiveParts } from './parts/archive';
import { intakeParts } from './parts/intake';
import { pageParts } from './parts/page';
import { pdfParts } from './parts/pdf';
import { textParts } from './parts/text';

const parts: Record<string, Part> = {
  worker: bundled('worker/main.ts', { format: 'iife' }),
  ...archiveParts,
  ...intakeParts,
  ...pageParts,
  ...pdfParts,
  ...textParts,
};

const dist = new URL('../dist/', import.meta.url);
await mkdir(dist, { recursive: true });
await Promise.all(
  Object.entries(parts).map(async ([name, make]) =>
    writeFile(new URL(`${name}.bin`, dist), await make()),
  ),
);

// Metro finds assets by static `require` calls.
const rows = Object.keys(parts).map((name) => `  '${name}': require('./${name}.bin'),\n`);
await writeFile(new URL('assets.js', dist), `export const partAssets = {\n${rows.join('')}};\n`);
