import { createHash } from 'node:crypto';

import { bundled, type Part } from '../part';

/** The page may run its own script and the engine's parts, and may fetch nothing. */
const shell: Part = async () => {
  const script = new TextDecoder().decode(await bundled('webview/shell.ts', { format: 'iife' })());
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' 'wasm-unsafe-eval' blob:`,
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return new TextEncoder().encode(
    `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`,
  );
};

export const webViewParts: Record<string, Part> = { shell };
