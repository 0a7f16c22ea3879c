import { mkdir, writeFile } from 'node:fs/promises';

import { bundled, type Part } from './part';
import { archiveParts } from './parts/archive';
import { browserOnlyParts, intakeParts } from './parts/intake';
import { pdfParts } from './parts/pdf';
import { textParts } from './parts/text';
import { webViewParts } from './parts/webview';

const parts: Record<string, Part> = {
  worker: bundled('worker/main.ts', { format: 'iife' }),
  ...archiveParts,
  ...intakeParts,
  ...pdfParts,
  ...textParts,
};

const partsByPlatform = {
  native: { ...parts, ...webViewParts },
  web: { ...parts, ...browserOnlyParts },
};

const dist = new URL('../dist/', import.meta.url);
await mkdir(dist, { recursive: true });
await Promise.all(
  Object.entries({ ...partsByPlatform.native, ...partsByPlatform.web }).map(async ([name, make]) =>
    writeFile(new URL(`${name}.bin`, dist), await make()),
  ),
);

// Metro finds assets by static `require` calls.
for (const [platform, shipped] of Object.entries(partsByPlatform)) {
  const rows = Object.keys(shipped).map((name) => `  '${name}': require('./${name}.bin'),\n`);
  const table = `export const partAssets = {\n${rows.join('')}};\n`;
  await writeFile(new URL(`table.${platform}.js`, dist), table);
}
await writeFile(new URL('assets.js', dist), "export { partAssets } from './table';\n");
