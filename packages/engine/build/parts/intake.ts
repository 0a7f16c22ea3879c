import { readdirSync, readFileSync } from 'node:fs';

import { bundled, copied, type Part } from '../part';

const pdfjs = new URL('.', import.meta.resolve('pdfjs-dist/package.json'));

function filesIn(folder: string, pattern: RegExp): string[] {
  return readdirSync(new URL(folder, pdfjs)).filter((name) => pattern.test(name));
}

function partPerFile(folder: string, pattern: RegExp): Record<string, Part> {
  return Object.fromEntries(
    filesIn(folder, pattern).map((name) => [
      `pdfjs-${name.split('.')[0]}`,
      copied(`pdfjs-dist/${folder}/${name}`),
    ]),
  );
}

/** There are about 170 of these and few PDFs need any, so they share one part. */
const characterMaps: Part = () => {
  const maps = filesIn('cmaps', /\.bcmap$/).map((name) => [
    name,
    readFileSync(new URL(`cmaps/${name}`, pdfjs), 'base64'),
  ]);
  return Promise.resolve(new TextEncoder().encode(JSON.stringify(Object.fromEntries(maps))));
};

export const intakeParts: Record<string, Part> = {
  'pdfjs-reader': bundled('intake/pdf/reader.ts'),
  'pdfjs-parser': bundled('', {
    entryPoints: ['pdfjs-dist/legacy/build/pdf.worker.mjs'],
    format: 'iife',
    logOverride: { 'empty-import-meta': 'silent' },
  }),
  'pdfjs-cmaps': characterMaps,
  ...partPerFile('standard_fonts', /\.(pfb|ttf)$/),
  ...partPerFile('wasm', /^(jbig2|openjpeg)\.wasm$/),
};

/** libheif is under the LGPL, so it stays in files of its own. Phones convert HEIC natively. */
export const browserOnlyParts: Record<string, Part> = {
  heif: bundled('', {
    entryPoints: ['libheif-js/libheif-wasm/libheif.js'],
    external: ['fs', 'path', 'crypto'],
  }),
  'heif-wasm': copied('libheif-js/libheif-wasm/libheif.wasm'),
};
