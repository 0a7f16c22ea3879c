import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LANGUAGES, type LanguageCode } from '@flatleaf/contract/languages';
import type { Pack } from '@flatleaf/contract/packs';

/** Where Debian, Fedora, other Unixes and Homebrew keep Tesseract's languages. */
const SYSTEM_TESSDATA = [
  '/usr/share/tesseract-ocr/5/tessdata',
  '/usr/share/tesseract-ocr/4.00/tessdata',
  '/usr/share/tesseract/tessdata',
  '/usr/share/tessdata',
  '/usr/local/share/tessdata',
  '/opt/homebrew/share/tessdata',
];

export interface ShelvedPack {
  pack: Pack;
  /** The path of a gzipped file, or the bytes where the server had to compress them itself. */
  content: string | Buffer;
}

/** The language packs on this machine: from their npm packages, else from a tessdata folder. */
export async function findPacks(tessdata?: string): Promise<ShelvedPack[]> {
  const shelf: ShelvedPack[] = [];
  for (const { code } of LANGUAGES) {
    const path = places(code, tessdata ? [tessdata] : SYSTEM_TESSDATA).find(existsSync);
    if (!path) continue;
    const isGzipped = path.endsWith('.gz');
    const file = await readFile(path);
    const bytes = isGzipped ? file : await promisify(gzip)(file);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    shelf.push({ pack: { code, size: bytes.length, sha256 }, content: isGzipped ? path : bytes });
  }
  return shelf;
}

function places(code: LanguageCode, tessdata: string[]): string[] {
  const packaged = `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`;
  const moduleFolders = createRequire(import.meta.url).resolve.paths(packaged) ?? [];
  return [
    ...moduleFolders.map((folder) => join(folder, packaged)),
    ...tessdata.map((folder) => join(folder, `${code}.traineddata`)),
  ];
}
