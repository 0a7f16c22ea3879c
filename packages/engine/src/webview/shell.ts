// The script of the page in a phone's hidden web view. It relays between the app and the workers.
import type { WorkerLink } from '../client/types';
import { Wire } from '../client/wire';
import { createWorkerTransport } from '../client/workers.web';
import type { Bytes } from '../model/bytes';
import { EngineError, toFailure } from '../model/failure';
import { LOAD_PART, type ToWorker } from '../model/protocol';
import {
  PARTS_CHANNEL,
  SHELL_INBOX,
  SHELL_READY,
  type PartReply,
  type PartRequest,
} from '../model/shell';

declare const ReactNativeWebView: { postMessage: (text: string) => void };

const workers = new Map<string, WorkerLink>();
const partWaiters = new Map<string, (reply: PartReply) => void>();

/** A part crosses from the app once, however many workers come to need it. */
const parts = new Map<string, Promise<Blob>>();

const wire = new Wire({
  post: (frame) => ReactNativeWebView.postMessage(frame),
  onMessage(channel, message) {
    if (channel !== PARTS_CHANNEL) return workerOn(channel).send(message as ToWorker);
    const reply = message as PartReply;
    partWaiters.get(reply.name)?.(reply);
    partWaiters.delete(reply.name);
  },
  onClose(channel) {
    workers.get(channel)?.stop();
    workers.delete(channel);
  },
});

async function requestPart(name: string): Promise<Blob> {
  const reply = await new Promise<PartReply>((resolve) => {
    partWaiters.set(name, resolve);
    wire.send(PARTS_CHANNEL, { name } satisfies PartRequest);
  });
  if ('bytes' in reply) return new Blob([reply.bytes]);
  parts.delete(name);
  throw new EngineError(reply.failure.code, reply.failure.message);
}

async function loadPart(name: string): Promise<Bytes> {
  const part = parts.get(name) ?? requestPart(name);
  parts.set(name, part);
  return new Uint8Array(await (await part).arrayBuffer());
}

const { spawn } = createWorkerTransport(loadPart);

function workerOn(channel: string): WorkerLink {
  const worker: WorkerLink =
    workers.get(channel) ??
    spawn({
      onMessage(message) {
        if (message.type !== 'question' || message.callback !== LOAD_PART) {
          return wire.send(channel, message);
        }
        const { question } = message;
        loadPart(message.argument as string).then(
          (value) => worker.send({ type: 'answer', question, value }),
          (error) => worker.send({ type: 'refusal', question, failure: toFailure(error) }),
        );
      },
      onDeath() {
        workers.delete(channel);
        wire.close(channel);
      },
    });
  workers.set(channel, worker);
  return worker;
}

Object.assign(window, { [SHELL_INBOX]: (frame: string) => wire.receive(frame) });
wire.connect();
ReactNativeWebView.postMessage(SHELL_READY);
