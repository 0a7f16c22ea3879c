import { EngineError, toFailure } from '../model/failure';
import { LOAD_PART, type FromWorker, type ToWorker } from '../model/protocol';
import { jobs } from './catalogue';
import type { Job, JobTools } from './job';

interface Waiting {
  resolve: (value: unknown) => void;
  reject: (error: Error) => void;
}

const catalogue: Record<string, Job> = jobs;
const questions = new Map<number, Waiting>();
let asked = 0;

function send(message: FromWorker): void {
  self.postMessage(message);
}

function stubFor(callback: string): (argument: unknown) => Promise<unknown> {
  return (argument) =>
    new Promise((resolve, reject) => {
      questions.set(++asked, { resolve, reject });
      send({ type: 'question', question: asked, callback, argument });
    });
}

const tools: JobTools = {
  progress: (fraction) => send({ type: 'progress', fraction }),
  loadPart: stubFor(LOAD_PART) as JobTools['loadPart'],
};

async function start({ name, input, callbacks }: ToWorker & { type: 'start' }): Promise<void> {
  for (const callback of callbacks) input[callback] = stubFor(callback);
  try {
    send({ type: 'done', output: await catalogue[name](input as never, tools) });
  } catch (error) {
    send({ type: 'failed', failure: toFailure(error) });
  }
}

self.onmessage = ({ data: message }: MessageEvent<ToWorker>) => {
  if (message.type === 'start') return start(message);
  const waiting = questions.get(message.question);
  questions.delete(message.question);
  if (message.type === 'answer') waiting?.resolve(message.value);
  else waiting?.reject(new EngineError(message.failure.code, message.failure.message));
};
