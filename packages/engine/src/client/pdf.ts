import { visibleWords } from '../geometry/marks';
import type { Bytes } from '../model/bytes';
import type { PdfPageSource, PdfStyle } from '../model/pdf';
import { makeInOrder } from './in-order';
import type { Engine, RunOptions } from './types';

export interface PdfOrder extends PdfStyle {
  title: string;
  pageCount: number;
  password: string | null;
  loadPage: (index: number) => PdfPageSource | Promise<PdfPageSource>;
  /** Gets the file's pieces once each, in order. */
  write: (bytes: Bytes) => unknown;
}

/** Writes a PDF page by page, on both long-job workers. Only a few pages are ever in memory. */
export async function writePdf(
  engine: Engine,
  { title, pageCount, password, loadPage, write, ...style }: PdfOrder,
  { onProgress, ...options }: RunOptions = {},
): Promise<void> {
  const { header, lock } = await engine.run('beginPdf', { password }, options);
  const plan = { pageCount, lock };
  const summary = { title, searchable: false, trueSize: false, lengths: [header.length] };
  await write(header);

  await makeInOrder(
    pageCount,
    async (index) => {
      const { sheet, words: all } = await loadPage(index);
      const words = style.layout === 'fax' ? [] : visibleWords(all, sheet.marks);
      summary.searchable ||= words.length > 0;
      summary.trueSize ||= sheet.back !== null;
      return engine.run('makePdfPage', { plan, style, index, sheet, words }, options);
    },
    async (objects, index) => {
      for (const object of objects) {
        summary.lengths.push(object.length);
        await write(object);
      }
      onProgress?.((index + 1) / pageCount);
    },
  );

  await write(await engine.run('endPdf', { plan, summary }, options));
}
