import { fork, type ChildProcess } from 'node:child_process';
import { createReadStream } from 'node:fs';

import pLimit from 'p-limit';

import { Refusal } from '../refusal';
import { CHUNK_BYTES, tooComplex, type PdfReply, type PdfTask } from './task';

const WORKERS = 2;
const HEAP_FLAGS = ['--max-old-space-size=72', '--max-semi-space-size=2', '--single-threaded-gc'];
const TIME_LIMIT_MS = 20_000;
/** Files above this take turns, so that one worker is always there for ordinary faxes. */
const LARGE_FILE_BYTES = 4_000_000;
/** pdf-lib keeps every name that it has read, so a worker is replaced as its heap fills. */
const WORN_HEAP_BYTES = 50_000_000;

export interface PreparedPdf {
  pages: number;
  /** It is one piece, which is in memory. */
  isSmall: boolean;
  chunks: () => Iterable<Buffer> | AsyncIterable<Buffer>;
}

export interface PdfWorkers {
  /** Gives the upload as it will go to the line, or throws a `Refusal`. May overwrite its file. */
  prepare(task: PdfTask & { size: number }): Promise<PreparedPdf>;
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
    const worker = fork(entry, {
      execArgv: HEAP_FLAGS,
      stdio: 'ignore',
      serialization: 'advanced',
    });
    return worker.once('exit', () => idle.delete(worker));
  }

  async function run(task: PdfTask, isLarge: boolean): Promise<PreparedPdf> {
    const [worker = start()] = idle;
    idle.delete(worker);
    const { outcome, heapBytes } = await ask(worker, task);
    if (isClosed || isLarge || heapBytes > WORN_HEAP_BYTES) worker.kill();
    else idle.add(worker);

    if ('code' in outcome) throw new Refusal(outcome.code, outcome.message);
    if ('fault' in outcome) throw new Error(outcome.fault);
    const { pages, bytes } = outcome;
    return {
      pages,
      isSmall: bytes !== undefined,
      chunks: () => (bytes ? [bytes] : createReadStream(task.path, { highWaterMark: CHUNK_BYTES })),
    };
  }

  return {
    prepare({ path, size, request }) {
      const isLarge = size > LARGE_FILE_BYTES;
      const queue = (): Promise<PreparedPdf> => anyWorker(run, { path, request }, isLarge);
      return isLarge ? inTurn(queue) : queue();
    },
    close() {
      isClosed = true;
      for (const worker of idle) worker.kill();
    },
  };
}

function ask(worker: ChildProcess, task: PdfTask): Promise<PdfReply> {
  const timeLimit = setTimeout(() => worker.kill('SIGKILL'), TIME_LIMIT_MS);
  return new Promise<PdfReply>((resolve, reject) => {
    worker.on('message', resolve).on('error', reject);
    worker.on('close', (code, signal) => {
      // Node aborts when its heap is full.
      if (worker.killed || signal === 'SIGABRT') reject(tooComplex());
      else reject(new Error(`A PDF worker ended with ${String(signal ?? code)}.`));
    });
    worker.send(task);
  }).finally(() => {
    clearTimeout(timeLimit);
    for (const event of ['message', 'error', 'close']) worker.removeAllListeners(event);
  });
}
