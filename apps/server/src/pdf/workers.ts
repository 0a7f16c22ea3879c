import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';

import pLimit from 'p-limit';

import { Refusal } from '../refusal';
import { tooComplex, type PdfReply, type PdfTask } from './task';

const WORKERS = 2;
const HEAP_FLAGS = ['--max-old-space-size=72', '--max-semi-space-size=2'];
const TIME_LIMIT_MS = 20_000;
/** Files above this take turns, so that one worker is always there for ordinary faxes. */
const LARGE_FILE_BYTES = 4_000_000;
/** pdf-lib keeps every name that it has read, so a worker is replaced as its heap fills. */
const WORN_HEAP_BYTES = 50_000_000;

export interface PdfWorkers {
  /** Rewrites the upload as it will go to the line and returns its pages, or throws a `Refusal`. */
  prepare(task: PdfTask): Promise<number>;
  close(): void;
}

/**
 * Uploads are read in child processes with a capped heap and a time limit. Threads would not do:
 * one large allocation past a thread's cap aborts the whole process.
 */
export function createPdfWorkers(entry: URL): PdfWorkers {
  const idle = new Set<ChildProcess>();
  const anyWorker = pLimit(WORKERS);
  const inTurn = pLimit(1);
  let isClosed = false;

  function start(): ChildProcess {
    // What pdf-lib prints may quote the document.
    const worker = fork(entry, { execArgv: HEAP_FLAGS, stdio: 'ignore' });
    return worker.once('exit', () => idle.delete(worker));
  }

  async function run(task: PdfTask, isLarge: boolean): Promise<number> {
    const [worker = start()] = idle;
    idle.delete(worker);
    const { outcome, heapBytes } = await ask(worker, task);
    if (isClosed || isLarge || heapBytes > WORN_HEAP_BYTES) worker.kill();
    else idle.add(worker);

    if ('pages' in outcome) return outcome.pages;
    throw 'code' in outcome ? new Refusal(outcome.code, outcome.message) : new Error(outcome.fault);
  }

  return {
    async prepare({ path, request }) {
      const isLarge = (await stat(path)).size > LARGE_FILE_BYTES;
      const queue = (): Promise<number> => anyWorker(run, { path, request }, isLarge);
      return isLarge ? inTurn(queue) : queue();
    },
    close() {
      isClosed = true;
      for (const worker of idle) worker.kill();
    },
  };
}

async function ask(worker: ChildProcess, task: PdfTask): Promise<PdfReply> {
  const settled = new AbortController();
  const timeLimit = setTimeout(() => worker.kill('SIGKILL'), TIME_LIMIT_MS);
  try {
    worker.send(task);
    return await Promise.race([
      once(worker, 'message', settled).then(([reply]) => reply as PdfReply),
      once(worker, 'exit', settled).then(([code, signal]) => {
        // Node aborts when its heap is full.
        if (worker.killed || signal === 'SIGABRT') throw tooComplex();
        throw new Error(`A PDF worker ended with ${String(signal ?? code)}.`);
      }),
    ]);
  } finally {
    clearTimeout(timeLimit);
    settled.abort();
  }
}
