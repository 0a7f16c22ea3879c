import type { FaxRequest } from '@flatleaf/contract/fax';
import type { RefusalCode } from '@flatleaf/contract/refusal';

import { Refusal } from '../refusal';

/** A PDF is stored in pieces of this size. */
export const CHUNK_BYTES = 256 * 1024;

export interface PdfTask {
  path: string;
  request: FaxRequest;
}

/** A result of one piece comes back as `bytes`. A longer one replaces the task's file. */
export type PdfOutcome =
  { pages: number; bytes?: Buffer } | { code: RefusalCode; message: string } | { fault: string };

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
