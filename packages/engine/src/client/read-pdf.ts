import type { ImportedPage, RangedFile } from '../model/intake';
import { LONG_JOB_WORKERS } from './engine';
import type { Engine } from './types';

/** Below this, starting a second reader takes longer than it saves. */
const PAGES_WORTH_SHARING = 4;

export interface PdfReadOptions {
  password?: string;
  signal?: AbortSignal;
  /** Takes each page once, not always in order. */
  onPage: (page: ImportedPage, index: number, pageCount: number) => void | Promise<void>;
}

/**
 * Reads every page of a PDF, with the workers sharing a long one. A worker that dies goes on from
 * the page that it was drawing. No `onPage` is still running when this settles.
 */
export async function readPdfPages(
  engine: Engine,
  { size, read }: RangedFile,
  { password, signal, onPage }: PdfReadOptions,
): Promise<void> {
  const readers: Promise<void>[] = [];
  const failures: unknown[] = [];
  let pageCount = 0;
  let handedOut = 0;

  async function runReader(): Promise<void> {
    let current: number | null = null;
    let taking: void | Promise<void> = undefined;

    async function choosePage(count: number): Promise<number | null> {
      await taking;
      if (failures.length > 0) return null;
      pageCount = count;
      if (current === null && handedOut < count) current = handedOut++;
      if (count >= PAGES_WORTH_SHARING && readers.length < LONG_JOB_WORKERS)
        readers.push(runReader());
      return current;
    }

    function takePage(page: ImportedPage): void | Promise<void> {
      if (current !== null) taking = onPage(page, current, pageCount);
      current = null;
      return taking;
    }

    await engine
      .run('readPdf', { size, read, password, choosePage, takePage }, { signal })
      .finally(() => taking)
      .catch((error) => failures.push(error));
  }

  readers.push(runReader());
  for (const reader of readers) await reader;
  if (failures.length > 0) throw failures[0];
}
