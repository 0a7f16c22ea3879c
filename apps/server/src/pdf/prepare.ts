import type { FaxRequest } from '@flatleaf/contract/fax';

import { PAPER, paperAt } from '../paper';
import { fitToSheet } from './fit';
import { openUpload } from './open';
import { unreadable } from './task';

/** An upload as it goes to the line: every page on a sheet, behind the cover if there is a note. */
export async function preparePdf(
  upload: Buffer,
  request: FaxRequest,
): Promise<{ bytes: Uint8Array; pages: number }> {
  const paper = PAPER[paperAt(request.toNumber)];
  try {
    const pdf = await openUpload(upload);
    // A document may list one page several times, and it must shrink only once.
    const distinct = new Map(pdf.getPages().map((page) => [page.node, page]));
    for (const page of distinct.values()) fitToSheet(page, paper);
    if (request.coverNote) {
      // The font library is large, and most faxes do without it.
      const { addCover } = await import('./cover');
      await addCover(pdf, request, paper);
    }
    const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
    return { bytes, pages: pdf.getPageCount() };
  } catch (error) {
    // A damaged file makes pdf-lib throw anything. Only refusals and system faults carry a code.
    throw error instanceof Error && 'code' in error ? error : unreadable();
  }
}
