import { partAssets } from '@flatleaf/engine/assets';
import { createWorkerTransport } from '@flatleaf/engine/client/workers.web';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { Asset } from 'expo-asset';

import type { EngineHost } from './types';

/** What scanning, export and recognition need. They are fetched as soon as the app is up. */
const EVERYDAY = ['worker', 'pdf-writer', 'tesseract', 'tesseract-wasm', 'english-pack'];
const EVERYDAY_AFTER_MS = 500;
const THE_REST_AFTER_MS = 30_000;

/** Kept as blobs, which a browser can page out, so that a new worker needs no network. */
const parts = new Map<string, Promise<Blob>>();

async function download(name: string, priority: RequestPriority): Promise<Blob> {
  const response = await fetch(Asset.fromModule(partAssets[name]).uri, { priority });
  if (!response.ok) throw new Error(`The engine part ${name} answered ${response.status}.`);
  return response.blob();
}

function partOf(name: string, priority: RequestPriority): Promise<Blob> {
  let part = parts.get(name);
  if (!part) {
    parts.set(name, (part = download(name, priority)));
    part.catch(() => parts.delete(name));
  }
  return part;
}

async function loadPart(name: string): Promise<Bytes> {
  return new Uint8Array(await (await partOf(name, 'high')).arrayBuffer());
}

/**
 * Fetches parts before they are needed, so that the app goes on working when the network goes. It
 * starts no worker. A part that fails here is asked for again by the job that needs it, which reports.
 */
function stockUp(names: string[]): void {
  const fetchAll = (): void => void Promise.allSettled(names.map((name) => partOf(name, 'low')));
  void document.fonts.ready.then(() => navigator.onLine && fetchAll());
  addEventListener('online', fetchAll);
}

export function createEngineHost(): EngineHost {
  setTimeout(() => stockUp(EVERYDAY), EVERYDAY_AFTER_MS);
  setTimeout(() => stockUp(Object.keys(partAssets)), THE_REST_AFTER_MS);
  return { transport: createWorkerTransport(loadPart), Host: null };
}
