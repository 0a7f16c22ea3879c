import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import { createEngine } from '@flatleaf/engine/client/engine';
import type { Engine, Transport, WorkerListener } from '@flatleaf/engine/client/types';
import type { FromWorker } from '@flatleaf/engine/model/protocol';
import { chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';
import express from 'express';
import { readFile } from 'node:fs/promises';

import { chromiumOptions } from './chromium';
import type {} from './engine-page';

const fromRoot = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export interface EngineSession {
  /** The built engine, called from Node. Time it in the page instead, as `window.engine`. */
  engine: Engine;
  page: Page;
  close: () => Promise<void>;
}

async function relayedTransport(page: Page): Promise<Transport> {
  const listeners: WorkerListener[] = [];
  await page.exposeFunction('relay', (id: number, message: FromWorker | null) =>
    message ? listeners[id].onMessage(message) : listeners[id].onDeath(),
  );
  return {
    loadPart: async (name) =>
      new Uint8Array(await readFile(fromRoot(`packages/engine/dist/${name}.bin`))),
    spawn(listener) {
      const id = listeners.push(listener) - 1;
      return {
        send: (message) =>
          void page
            .evaluate(([to, sent]) => window.workerLink(to).send(sent), [id, message] as const)
            .catch(listener.onDeath),
        stop: () => void page.evaluate((to) => window.workerLink(to).stop(), id),
      };
    },
  };
}

/**
 * Opens the built engine in Chromium. The page can also fetch /node_modules, and each of `folders`
 * under its key. Bytes must be plain `Uint8Array`s, not Node's `Buffer`s.
 */
export async function openEngine(folders: Record<string, string> = {}): Promise<EngineSession> {
  const { outputFiles } = await build({
    entryPoints: [fromRoot('test/support/engine-page.ts')],
    bundle: true,
    write: false,
    // tsx wraps named functions in this helper, those passed to `page.evaluate` included.
    banner: { js: 'var __name = (target) => target;' },
  });
  const site = express()
    .get('/', (_, response) => response.send('<!doctype html><script src="/page.js"></script>'))
    .get('/page.js', (_, response) => response.type('js').send(outputFiles[0].text));
  const mounts = {
    engine: fromRoot('packages/engine/dist'),
    node_modules: fromRoot('node_modules'),
    ...folders,
  };
  for (const [name, folder] of Object.entries(mounts)) site.use(`/${name}`, express.static(folder));
  const server = site.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
  return {
    engine: createEngine(await relayedTransport(page)),
    page,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
