import {
  FAXES_PATH,
  faxReceiptSchema,
  faxReportSchema,
  IDEMPOTENCY_HEADER,
  type FaxReceipt,
  type FaxReport,
} from '@flatleaf/contract/fax';
import { refusalSchema } from '@flatleaf/contract/refusal';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import type { z } from 'zod';

import { strings } from '../../i18n';
import { parseJson } from '../storage/json';
import { formTypeOf } from './form';
import type { Answer, FaxJob } from './types';

const TIMEOUT_MS = 30_000;
/** An upload gets as much longer as it needs at 80 kbit/s. */
const SLOWEST_BYTES_PER_MS = 10;

export interface FaxCalls {
  upload: (job: Pick<FaxJob, 'id' | 'idempotencyKey'>, form: Bytes) => Promise<Answer<FaxReceipt>>;
  /** Asks for a receipt that was lost, and sends nothing. */
  findReceipt: (job: Pick<FaxJob, 'installId' | 'idempotencyKey'>) => Promise<Answer<FaxReceipt>>;
  poll: (serverJobId: string) => Promise<Answer<FaxReport>>;
}

function isFinal(status: number): boolean {
  return status >= 400 && status < 500 && status !== 408 && status !== 429;
}

/** The header holds seconds or a date. Anything else gives NaN. */
function waitOf(retryAfter: string): number {
  return /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
}

async function answerOf<Body>(response: Response, schema: z.ZodType<Body>): Promise<Answer<Body>> {
  const text = await response.text();
  const body = response.ok ? parseJson(schema, text) : null;
  if (body) return { kind: 'answered', body };
  // A reply that is not our JSON comes from something in between, such as a hotel's sign-in page.
  const reason = parseJson(refusalSchema, text)?.errorMessage;
  if (reason && isFinal(response.status)) return { kind: 'refused', reason };
  const ms = waitOf(response.headers.get('Retry-After') ?? '');
  const hold = ms > 0 ? { ms, reason: reason || strings.fax.history.unreachable } : undefined;
  return { kind: 'missed', hold };
}

export function createFaxCalls(serverUrl: string): FaxCalls {
  function call<Body>(
    path: string,
    schema: z.ZodType<Body>,
    request: RequestInit & { body?: Bytes } = {},
  ): Promise<Answer<Body>> {
    const uploadMs = Math.ceil((request.body?.length ?? 0) / SLOWEST_BYTES_PER_MS);
    const signal = AbortSignal.timeout(TIMEOUT_MS + uploadMs);
    return fetch(serverUrl + path, { ...request, signal })
      .then((response) => answerOf(response, schema))
      .catch(() => ({ kind: 'missed' }));
  }

  return {
    upload: ({ id, idempotencyKey }, body) =>
      call(FAXES_PATH, faxReceiptSchema, {
        method: 'POST',
        headers: { 'Content-Type': formTypeOf(id), [IDEMPOTENCY_HEADER]: idempotencyKey },
        body,
      }),
    findReceipt: ({ installId, idempotencyKey }) =>
      call(`${FAXES_PATH}?installId=${encodeURIComponent(installId)}`, faxReceiptSchema, {
        headers: { [IDEMPOTENCY_HEADER]: idempotencyKey },
      }),
    poll: (serverJobId) =>
      call(`${FAXES_PATH}/${encodeURIComponent(serverJobId)}`, faxReportSchema),
  };
}
