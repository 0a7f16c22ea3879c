import { bundled, copied, type Part } from '../part';

export const intakeParts: Record<string, Part> = {};

/** libheif is under the LGPL, so it stays in files of its own. Phones convert HEIC natively. */
export const browserOnlyParts: Record<string, Part> = {
  heif: bundled('', {
    entryPoints: ['libheif-js/libheif-wasm/libheif.js'],
    external: ['fs', 'path', 'crypto'],
  }),
  'heif-wasm': copied('libheif-js/libheif-wasm/libheif.wasm'),
};
