import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { build, type BuildOptions } from 'esbuild';

/** Makes the bytes of one file that ships as an app asset. */
export type Part = () => Promise<Uint8Array>;

/** A module under src/, bundled with its imports. */
export function bundled(entry: string, options: BuildOptions = {}): Part {
  return async () => {
    const { outputFiles } = await build({
      entryPoints: [fileURLToPath(new URL(`../src/${entry}`, import.meta.url))],
      bundle: true,
      minify: true,
      format: 'esm',
      target: ['safari16.4', 'chrome100'],
      ...options,
      write: false,
    });
    return outputFiles[0].contents;
  };
}

/** A file of an installed package, as it is. */
export function copied(specifier: string): Part {
  return () => readFile(createRequire(import.meta.url).resolve(specifier));
}
