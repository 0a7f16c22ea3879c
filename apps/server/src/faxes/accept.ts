import { FAX_LIMITS, type FaxReceipt } from '@flatleaf/contract/fax';

import type { Database } from '../db/database';
import type { PdfWorkers } from '../pdf/workers';
import { Refusal } from '../refusal';
import type { Limits } from '../settings';
import { assertWithin, senderAllowances, serverAllowance, spend } from './allowance';
import type { Lookups } from './lookups';
import { assertDiallable, assertSameFax, newJobId } from './rules';
import type { FaxSubmission } from './service';
import type { StoreFax } from './store';

interface AcceptParts {
  db: Database;
  lookups: Lookups;
  store: StoreFax;
  pdfWorkers: PdfWorkers;
  limits: Limits;
}

/** Checks a fax and stores it, or finds the job that its key already has. */
export async function acceptFax(
  parts: AcceptParts,
  submission: FaxSubmission,
): Promise<FaxReceipt> {
  const { db, lookups, store, pdfWorkers, limits } = parts;
  const { request, address, idempotencyKey, fingerprint } = submission;
  const { installId, toNumber } = request;

  const earlier = idempotencyKey && (await lookups.byKey({ installId, idempotencyKey }));
  if (earlier) {
    assertSameFax(earlier, submission);
    return earlier.receipt;
  }
  assertDiallable(toNumber);
  const sender = senderAllowances(installId, address, limits);
  const allowances = [...sender, serverAllowance(limits)];
  assertWithin(allowances, await lookups.usedToday(allowances), 1);

  const pdf = await pdfWorkers.prepare(submission).catch(async (error: unknown) => {
    // A file that ties a worker up costs its sender as much as the longest fax.
    const isCostly = error instanceof Refusal && error.code === 'too-complex';
    if (isCostly) await spend(db, [{ allowances: sender, pages: FAX_LIMITS.pages }]);
    throw error;
  });

  const [id, status] = [newJobId(), 'sending' as const];
  const fax = { id, status, installId, idempotencyKey, fingerprint, toNumber, allowances, ...pdf };
  // If a request with the same key got in first, the second look finds its job.
  return (await store(fax)) ? { serverJobId: id, status } : acceptFax(parts, submission);
}
