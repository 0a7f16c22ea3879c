import { makeInOrder } from '@flatleaf/engine/client/in-order';
import type { Engine } from '@flatleaf/engine/client/types';
import { layOutPage } from '@flatleaf/engine/geometry/paper';
import { stopIfCancelled } from '@flatleaf/engine/model/failure';
import type { PdfStyle } from '@flatleaf/engine/model/pdf';

import { StorageFullError } from '../../platform/files/types';
import type { PrintableFile } from '../../platform/outlets/types';
import type { AddFile } from '../../platform/temporary/types';
import type { Library } from '../documents/library';
import { sheetOf } from '../documents/page';
import type { DocumentDetails, Door } from '../documents/types';
import { finishedPages, writePagesAsPdf, type OutgoingPage } from './documentPdf';
import { distinctStems, pageStemOf } from './fileName';

/** What to export of one document. */
export interface Excerpt {
  scan: DocumentDetails;
  title: string;
  indices: number[];
}

export interface ExportOrder extends Omit<PdfStyle, 'layout'> {
  /** `sheets` is one PDF of whole sheets for all the documents together. */
  product: 'pdf' | 'jpeg' | 'sheets';
  excerpts: (Excerpt & { door: Door; password: string | null })[];
  estimatedBytes: number;
}

export interface ExportWatch {
  signal?: AbortSignal;
  /** First called, with 0, when no page is pending any more. */
  onPagesDone: (count: number) => void;
}

export async function writeExport(
  { engine, library }: { engine: Engine; library: Library },
  { product, excerpts, estimatedBytes, ...style }: ExportOrder,
  add: AddFile,
  { signal, onPagesDone }: ExportWatch,
): Promise<PrintableFile[]> {
  if ((await library.files.freeBytes()) <= estimatedBytes) throw new StorageFullError();
  const pagesOf = await Promise.all(
    excerpts.map(({ door, scan, indices }) =>
      finishedPages(
        library,
        door,
        indices.map((index) => scan.pageOrder[index]),
        signal,
      ),
    ),
  );
  const stems = distinctStems(excerpts.map(({ title }) => title));
  const files: PrintableFile[] = [];
  let done = 0;
  onPagesDone(done);

  async function addPdf(at: number, pages: OutgoingPage[]): Promise<void> {
    const { title, password } = excerpts[at];
    const layout = product === 'sheets' ? 'print' : 'fitted';
    const options = { signal, onProgress: () => onPagesDone(++done) };
    const file = await add(`${stems[at]}.pdf`, 'application/pdf', (write) =>
      writePagesAsPdf(engine, pages, { ...style, layout, title, password, write }, options),
    );
    files.push(file);
  }

  function addJpegs(at: number, pages: OutgoingPage[]): Promise<void> {
    const { scan, indices } = excerpts[at];
    return makeInOrder(
      pages.length,
      async (i) => {
        const sheet = await sheetOf(pages[i].door, pages[i].page);
        const image = await engine.run('exportJpeg', { sheet, ...style }, { signal });
        return { ...image, layout: layOutPage(image, sheet, { ...style, layout: 'print' }) };
      },
      async ({ bytes, layout }, i) => {
        const name = `${pageStemOf(stems[at], indices[i] + 1, scan.pageOrder.length)}.jpg`;
        files.push({ ...(await add(name, 'image/jpeg', (write) => write(bytes))), layout });
        onPagesDone(++done);
      },
    );
  }

  const batches = product === 'sheets' ? [pagesOf.flat()] : pagesOf;
  for (const [at, pages] of batches.entries()) {
    await (product === 'jpeg' ? addJpegs : addPdf)(at, pages);
  }
  stopIfCancelled(signal);
  return files;
}
