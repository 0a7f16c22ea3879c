import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', 'pdf-worker': 'src/pdf/worker.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Each process holds its source in memory. Names stay, so that stack traces can be read.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'external',
  // The CommonJS libraries in the bundle load Node's own modules with require.
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
});
