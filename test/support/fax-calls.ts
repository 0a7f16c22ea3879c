import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { PDFDocument } from '@cantoo/pdf-lib';
import { faxReportSchema, type FaxReceipt, type FaxReport } from '@flatleaf/contract/fax';
import type { RefusalBody } from '@flatleaf/contract/refusal';

import { TEST_NUMBERS } from '../../dev/backend/test-numbers';

/** Pages that say their number, in a file padded by `extraBytes` that do not compress. */
export async function numberedPdf(pages = 2, extraBytes = 0): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (let number = 1; number <= pages; number++) {
    pdf.addPage().drawText(`Page ${number}`, { x: 100, y: 700 });
  }
  if (extraBytes) pdf.context.register(pdf.context.stream(randomBytes(extraBytes)));
  return pdf.save({ useObjectStreams: false, addDefaultPage: false });
}

export interface FaxOrder {
  pdf?: Uint8Array;
  key?: string;
  fields?: Record<string, string>;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export async function postFax(url: string, { pdf, key, fields, headers, signal }: FaxOrder = {}) {
  const body = new FormData();
  const all = { toNumber: TEST_NUMBERS.delivered, installId: randomUUID(), ...fields };
  for (const [name, value] of Object.entries(all)) body.set(name, value);
  body.set('file', new Blob([(pdf ?? (await numberedPdf())) as BlobPart]), 'fax.pdf');
  const response = await fetch(`${url}/faxes`, {
    method: 'POST',
    headers: key ? { ...headers, 'Idempotency-Key': key } : headers,
    body,
    signal,
  });
  const answer = (await response.json()) as FaxReceipt & RefusalBody;
  return { http: response.status, retryAfter: response.headers.get('Retry-After'), ...answer };
}

export async function getFax(url: string, serverJobId: string): Promise<FaxReport> {
  return faxReportSchema.parse(await (await fetch(`${url}/faxes/${serverJobId}`)).json());
}

/** Polls until the job is delivered or failed. */
export async function outcomeOf(url: string, serverJobId: string): Promise<FaxReport> {
  for (;;) {
    const report = await getFax(url, serverJobId);
    if (report.status === 'delivered' || report.status === 'failed') return report;
    await sleep(200);
  }
}
