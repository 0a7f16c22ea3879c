import type { Bytes } from '../model/bytes';
import type { FromWorker, ToWorker } from '../model/protocol';
import type { jobs } from '../worker/catalogue';

type Jobs = typeof jobs;
export type JobName = keyof Jobs;
export type JobInput<Name extends JobName> = Parameters<Jobs[Name]>[0];
export type JobOutput<Name extends JobName> = Awaited<ReturnType<Jobs[Name]>>;

export interface RunOptions {
  /**
   * `live` has a worker of its own, and there a waiting job is cancelled by a newer one of the
   * same name. The other two share two workers, and `background` waits for `foreground`.
   */
  lane?: 'live' | 'foreground' | 'background';
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface Engine {
  /**
   * Rejects with an `EngineError`, or with whatever one of the input's callbacks threw. A job whose
   * worker dies is run again from its start, once, so callbacks must bear being repeated.
   */
  run: <Name extends JobName>(
    name: Name,
    input: JobInput<Name>,
    options?: RunOptions,
  ) => Promise<JobOutput<Name>>;
}

export interface WorkerListener {
  onMessage: (message: FromWorker) => void;
  onDeath: () => void;
}

export interface WorkerLink {
  send: (message: ToWorker) => void;
  /** Ends the worker. Its listener hears nothing more. */
  stop: () => void;
}

/** How the client reaches workers: directly in a browser, through a web view on a phone. */
export interface Transport {
  spawn: (listener: WorkerListener) => WorkerLink;
  loadPart: (name: string) => Promise<Bytes>;
}
