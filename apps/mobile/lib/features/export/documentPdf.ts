import { writePdf, type PdfOrder } from '@flatleaf/engine/client/pdf';
import type { Engine, RunOptions } from '@flatleaf/engine/client/types';
import { stopIfCancelled } from '@flatleaf/engine/model/failure';

import type { Library } from '../documents/library';
import { findPage, sheetOf } from '../documents/page';
import { readWords } from '../documents/pageText';
import type { Door, Page } from '../documents/types';

export interface OutgoingPage {
  door: Door;
  page: Page;
}

/** The given pages of a document, once none of them is pending any more. */
export async function finishedPages(
  library: Pick<Library, 'subscribe'>,
  door: Door,
  pageIds: string[],
  signal?: AbortSignal,
): Promise<OutgoingPage[]> {
  let wake: (() => void) | undefined;
  const stir = (): void => wake?.();
  const unsubscribe = library.subscribe(stir);
  signal?.addEventListener('abort', stir);
  try {
    for (;;) {
      const stirred = new Promise<void>((resolve) => (wake = resolve));
      stopIfCancelled(signal);
      const current = await door.load();
      const pages = pageIds.map((id) => ({ door, page: findPage(current, id) }));
      if (pages.every(({ page }) => page.status !== 'pending')) return pages;
      await stirred;
    }
  } finally {
    unsubscribe();
    signal?.removeEventListener('abort', stir);
  }
}

/** One PDF of stored pages, with their marks and text, for an export, a print or a fax. */
export function writePagesAsPdf(
  engine: Engine,
  pages: OutgoingPage[],
  order: Omit<PdfOrder, 'pageCount' | 'loadPage'>,
  options?: RunOptions,
): Promise<void> {
  const loadPage: PdfOrder['loadPage'] = async (index) => {
    const { door, page } = pages[index];
    const [sheet, words] = await Promise.all([sheetOf(door, page), readWords(door, page)]);
    return { sheet, words };
  };
  return writePdf(engine, { ...order, pageCount: pages.length, loadPage }, options);
}
