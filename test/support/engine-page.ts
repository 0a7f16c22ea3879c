// The script of the page that engine.ts opens.
import { createEngine } from '@flatleaf/engine/client/engine';
import type { Engine, WorkerLink } from '@flatleaf/engine/client/types';
import { createWorkerTransport } from '@flatleaf/engine/client/workers.web';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import type { FromWorker } from '@flatleaf/engine/model/protocol';

declare global {
  interface Window {
    engine: Engine;
    fetchBytes: (address: string) => Promise<Bytes>;
    workerLink: (id: number) => WorkerLink;
    /** Hands a worker's message to Node; `null` reports its death. */
    relay: (id: number, message: FromWorker | null) => void;
  }
}

window.fetchBytes = async (address) => {
  const response = await fetch(address);
  if (!response.ok) throw new Error(`${address} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
};

const transport = createWorkerTransport((name) => window.fetchBytes(`/engine/${name}.bin`));
window.engine = createEngine(transport);

const links: WorkerLink[] = [];
window.workerLink = (id) =>
  (links[id] ??= transport.spawn({
    onMessage: (message) => window.relay(id, message),
    onDeath: () => window.relay(id, null),
  }));
