import type { FaxRequest } from '@flatleaf/contract/fax';
import type { RefusalCode } from '@flatleaf/contract/refusal';

import { Refusal } from '../refusal';

export interface PdfTask {
  path: string;
  request: FaxRequest;
}

export type PdfOutcome =
  { pages: number } | { code: RefusalCode; message: string } | { fault: string };

export interface PdfReply {
  outcome: PdfOutcome;
  heapBytes: number;
}

export function unreadable(): Refusal {
  return new Refusal('not-a-pdf', 'The file is not a PDF, or it is damaged.');
}

export function tooComplex(): Refusal {
  return new Refusal('too-complex', 'This PDF is too complex to fax.');
}
