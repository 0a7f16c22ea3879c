import { build } from 'esbuild';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'src/main.ts', 'pdf-worker': 'src/pdf/worker.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  sourcesContent: false,
  // The CommonJS libraries in the bundle load Node's own modules with require.
  banner: {
    js: "const require = (await import('node:module')).createRequire(import.meta.url);",
  },
});
