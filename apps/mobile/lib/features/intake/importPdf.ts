import { readPdfPages } from '@flatleaf/engine/client/read-pdf';
import type { Engine } from '@flatleaf/engine/client/types';
import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import { EngineError, stopIfCancelled, toFailure } from '@flatleaf/engine/model/failure';
import type { RangedFile } from '@flatleaf/engine/model/intake';

import { appendPage, attachRendering } from '../documents/page';
import { attachText } from '../documents/pageText';
import type { Door, Draft, Page } from '../documents/types';
import { explain } from '../explain';
import type { Services } from '../services';

/** The end of a document, or a new one in a folder. */
export type Destination = Door | { folder: string | null };

export interface PdfImport {
  destination: Destination;
  signal: AbortSignal;
  onProgress: (pagesDone: number, pageCount: number) => void;
  /** Gives a password for which `problemWith` answers null, or null if the user gives up. */
  askPassword: (
    problemWith: (password: string) => Promise<string | null>,
  ) => Promise<string | null>;
}

async function appendPdf(
  engine: Engine,
  draft: Draft,
  file: RangedFile,
  { signal, onProgress, password }: PdfImport & { password?: string },
): Promise<void> {
  const earlier = [...draft.pages];
  const added: Page[] = [];
  let pagesDone = 0;
  await readPdfPages(engine, file, {
    password,
    signal,
    async onPage({ image, rendering, physicalSize, words }, index, pageCount) {
      const page = await appendPage(draft, image, {
        origin: 'pdf',
        corners: FULL_FRAME,
        physicalSize,
      });
      await attachRendering(draft, page, rendering);
      if (words.length > 0) await attachText(draft, page, { language: null, blocks: words });
      added[index] = page;
      onProgress(++pagesDone, pageCount);
    },
  });
  stopIfCancelled(signal);
  draft.pages = [...earlier, ...added];
}

/** Adds all of a PDF's pages or none, and returns the id of the document that has them. */
export async function importPdf(
  { engine, library }: Pick<Services, 'engine' | 'library'>,
  file: RangedFile & { name: string },
  options: PdfImport,
): Promise<string> {
  const { destination, askPassword } = options;

  async function attempt(password?: string): Promise<string> {
    const fill = (draft: Draft): Promise<void> =>
      appendPdf(engine, draft, file, { ...options, password });
    if ('folder' in destination) {
      return library.create({ ...destination, title: file.name.replace(/\.pdf$/i, '') }, fill);
    }
    await destination.edit(fill);
    return destination.id;
  }

  try {
    return await attempt();
  } catch (error) {
    if (toFailure(error).code !== 'pdf-needs-password') throw error;
  }
  const { size, read } = file;
  const password = await askPassword((typed) =>
    engine
      .run('readPdf', { size, read, password: typed, choosePage: () => null, takePage: () => {} })
      .then(() => null, explain),
  );
  if (password === null) throw new EngineError('cancelled');
  return attempt(password);
}
