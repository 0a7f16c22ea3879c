import { toFailure } from '../model/failure';
import type { FromWorker } from '../model/protocol';
import {
  PARTS_CHANNEL,
  SHELL_INBOX,
  SHELL_READY,
  type PartReply,
  type PartRequest,
} from '../model/shell';
import type { Transport, WorkerListener } from './types';
import { Wire } from './wire';

/** Never fetched. A secure origin is what gives the page blob workers and `crypto.subtle`. */
export const SHELL_ADDRESS = 'https://localhost/';

export interface WebViewTransport extends Transport {
  /** Takes each message that the page posts. */
  receive: (text: string) => void;
  /** Reports that the page is gone. Its workers die, and new ones wait for the next page. */
  reset: () => void;
}

/** Runs the engine in a web view that shows the part named `shell`. */
export function createWebViewTransport(
  loadPart: Transport['loadPart'],
  inject: (script: string) => void,
): WebViewTransport {
  const workers = new Map<string, WorkerListener>();
  let spawned = 0;
  let wire = createWire();

  function createWire(): Wire {
    return new Wire({
      post: (frame) => inject(`${SHELL_INBOX}(${JSON.stringify(frame)});true`),
      onMessage(channel, message) {
        if (channel === PARTS_CHANNEL) void supplyPart(message as PartRequest);
        else workers.get(channel)?.onMessage(message as FromWorker);
      },
      onClose: reportDeath,
    });
  }

  async function supplyPart({ name }: PartRequest): Promise<void> {
    const asker = wire;
    const reply = await loadPart(name).then<PartReply, PartReply>(
      (bytes) => ({ name, bytes }),
      (error) => ({ name, failure: toFailure(error) }),
    );
    if (asker === wire) wire.send(PARTS_CHANNEL, reply);
  }

  function reportDeath(channel: string): void {
    const listener = workers.get(channel);
    workers.delete(channel);
    listener?.onDeath();
  }

  function reset(): void {
    wire = createWire();
    [...workers.keys()].forEach(reportDeath);
  }

  return {
    loadPart,
    reset,
    receive(text) {
      if (text !== SHELL_READY) return wire.isConnected ? wire.receive(text) : undefined;
      // The system can reload the page without saying that the old one died.
      if (wire.isConnected) reset();
      wire.connect();
    },
    spawn(listener) {
      const channel = `worker-${++spawned}`;
      workers.set(channel, listener);
      return {
        send(message) {
          if (workers.has(channel)) wire.send(channel, message);
        },
        stop() {
          if (workers.delete(channel)) wire.close(channel);
        },
      };
    },
  };
}
