import { FAX_LIMITS } from '@flatleaf/contract/fax';
import type { RunOptions } from '@flatleaf/engine/client/types';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import { stopIfCancelled } from '@flatleaf/engine/model/failure';
import type { Paper } from '@flatleaf/engine/model/pdf';

import { strings } from '../../i18n';
import type { Door } from '../documents/types';
import { PlainError } from '../errors';
import { finishedPages, writePagesAsPdf } from '../export/documentPdf';
import type { Services } from '../services';

export const FAX_STYLE = { quality: 'medium', layout: 'fax', footer: null } as const;

export interface FaxPdf {
  pieces: Bytes[];
  pages: number;
  size: number;
}

export class OverLimitError extends PlainError {
  constructor(
    message: string,
    /** How many of the pages, from the first, make a fax within the limit. */
    readonly fitting: number,
  ) {
    super(message);
  }
}

/** Makes the PDF in memory, and stops as soon as it is over a limit. */
export async function makeFaxPdf(
  { engine, library }: Pick<Services, 'engine' | 'library'>,
  { door, pageIds, paper }: { door: Door; pageIds: string[]; paper: Paper },
  { signal, onProgress }: RunOptions = {},
): Promise<FaxPdf> {
  if (pageIds.length > FAX_LIMITS.pages) {
    throw new OverLimitError(strings.fax.tooManyPages(pageIds.length), FAX_LIMITS.pages);
  }
  const pdf: FaxPdf = { pieces: [], pages: 0, size: 0 };

  function write(piece: Bytes): void {
    // Checked here, since cancelling an engine job can cost a warm worker.
    stopIfCancelled(signal);
    pdf.pieces.push(piece);
    pdf.size += piece.length;
    if (pdf.size > FAX_LIMITS.bytes) {
      throw new OverLimitError(strings.fax.tooLarge, Math.min(pdf.pages, pageIds.length - 1));
    }
  }

  function count(fraction: number): void {
    pdf.pages += 1;
    onProgress?.(fraction);
  }

  const pages = await finishedPages(library, door, pageIds, signal);
  const order = { ...FAX_STYLE, paper, title: '', password: null, write };
  await writePagesAsPdf(engine, pages, order, { onProgress: count });
  return pdf;
}

/** Rising indices as a range to show, such as "1-3, 7". */
export function rangeOf(indices: number[]): string {
  const firsts = indices.filter((index, at) => indices[at - 1] !== index - 1);
  const lasts = indices.filter((index, at) => indices[at + 1] !== index + 1);
  return firsts
    .map((first, at) => (first === lasts[at] ? first + 1 : `${first + 1}-${lasts[at] + 1}`))
    .join(', ');
}
