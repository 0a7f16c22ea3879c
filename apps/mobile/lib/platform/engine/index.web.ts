import { partAssets } from '@flatleaf/engine/assets';
import { createWorkerTransport } from '@flatleaf/engine/client/workers.web';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { Asset } from 'expo-asset';

import type { EngineHost } from './types';

/** Kept as blobs, which a browser can page out, so that a new worker needs no network. */
const parts = new Map<string, Blob>();

async function loadPart(name: string): Promise<Bytes> {
  let part = parts.get(name);
  if (!part) {
    const response = await fetch(Asset.fromModule(partAssets[name]).uri);
    if (!response.ok) throw new Error(`The engine part ${name} answered ${response.status}.`);
    parts.set(name, (part = await response.blob()));
  }
  return new Uint8Array(await part.arrayBuffer());
}

export function createEngineHost(): EngineHost {
  return { transport: createWorkerTransport(loadPart), Host: null };
}
