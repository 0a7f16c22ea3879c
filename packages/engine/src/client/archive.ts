import type { ArchiveEntry, Exchange } from '../model/archive';
import type { Bytes } from '../model/bytes';
import { EngineError } from '../model/failure';
import type { RangedFile } from '../model/intake';
import type { Engine } from './types';

/** Runs `use` against a job that serves its requests, and settles only once `use` has. */
async function converse<Request, Reply, Result>(
  run: (exchange: Exchange<Request, Reply>) => Promise<void>,
  use: (ask: (request: Request) => Promise<Reply>) => Promise<Result>,
): Promise<Result> {
  let using: Promise<Result> | undefined;
  let handOver: (request: Request | null) => void;
  let asker: { resolve: (reply: Reply) => void; reject: (error: unknown) => void } | undefined;
  let failure: { error: unknown } | undefined;

  const ask = (request: Request): Promise<Reply> =>
    new Promise((resolve, reject) => {
      if (failure) throw failure.error;
      asker = { resolve, reject };
      handOver(request);
    });

  const exchange: Exchange<Request, Reply> = (last) => {
    // A job that starts a second time has lost its place in the archive.
    if (!last && using) throw new EngineError('crashed');
    const next = new Promise<Request | null>((resolve) => (handOver = resolve));
    const finish = (): void => handOver(null);
    if (last) asker?.resolve(last.reply);
    else (using = use(ask)).then(finish, finish);
    return next;
  };

  try {
    await run(exchange);
  } catch (error) {
    failure = { error };
    asker?.reject(error);
    await Promise.allSettled([using]);
    throw error;
  }
  return using!;
}

export type AddEntry = (name: string, bytes: Bytes) => Promise<unknown>;

/** Streams a ZIP of what `fill` adds, one entry at a time, into `write`. */
export function writeArchive<Result>(
  engine: Engine,
  write: (bytes: Bytes) => Promise<void>,
  fill: (add: AddEntry) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return converse<{ name: string; bytes: Bytes }, null, Result>(
    (exchange) => engine.run('writeArchive', { exchange, write }, { signal }),
    (ask) => fill((name, bytes) => ask({ name, bytes })),
  );
}

/** Use one entry at a time. Both calls reject if the entry is damaged. */
export interface OpenArchive {
  entries: ArchiveEntry[];
  read: (name: string) => Promise<Bytes>;
  check: (name: string) => Promise<unknown>;
}

/** Opens a ZIP for the length of `use`. */
export function readArchive<Result>(
  engine: Engine,
  { size, read }: RangedFile,
  use: (archive: OpenArchive) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let entries: ArchiveEntry[] = [];
  const onOpen = (found: ArchiveEntry[]): void => void (entries = found);
  return converse<{ name: string; keep: boolean }, Bytes, Result>(
    (exchange) => engine.run('readArchive', { size, read, onOpen, exchange }, { signal }),
    (ask) =>
      use({
        entries,
        read: (name) => ask({ name, keep: true }),
        check: (name) => ask({ name, keep: false }),
      }),
  );
}
