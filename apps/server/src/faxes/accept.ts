import { FAX_LIMITS, type FaxReceipt } from '@flatleaf/contract/fax';
import { and, eq } from 'drizzle-orm';

import { inTransaction, type Database } from '../db/database';
import { faxes } from '../db/schema';
import type { PdfWorkers } from '../pdf/workers';
import { Refusal } from '../refusal';
import type { Limits } from '../settings';
import { assertWithin, senderAllowances, serverAllowance, spend, usedToday } from './allowance';
import type { FaxQueue } from './queue';
import { assertDiallable, assertSameFax, newJobId } from './rules';
import type { FaxSubmission } from './service';
import { storePdf } from './stored-pdf';

interface AcceptParts {
  db: Database;
  queue: FaxQueue;
  pdfWorkers: PdfWorkers;
  limits: Limits;
}

/** Stores a fax with its PDF, its first step and its cost, all or nothing. */
export async function acceptFax(
  parts: AcceptParts,
  submission: FaxSubmission,
): Promise<FaxReceipt> {
  const { db, queue, pdfWorkers, limits } = parts;
  const { request, path, address, idempotencyKey, fingerprint } = submission;
  const { installId, toNumber } = request;

  const earlier = await findEarlier(db, submission);
  if (earlier) return earlier;
  assertDiallable(toNumber);
  const sender = senderAllowances(installId, address, limits);
  const allowances = [...sender, serverAllowance(limits)];
  assertWithin(allowances, await usedToday(db, allowances), 1);

  const pages = await pdfWorkers.prepare(submission).catch(async (error: unknown) => {
    // A file that ties a worker up costs its sender as much as the longest fax.
    const isCostly = error instanceof Refusal && error.code === 'too-complex';
    if (isCostly) await spend(db, sender, FAX_LIMITS.pages);
    throw error;
  });

  const receipt = await inTransaction(db, async (tx) => {
    const [stored] = await tx
      .insert(faxes)
      .values({
        id: newJobId(),
        installId,
        idempotencyKey,
        fingerprint,
        toNumber,
        status: 'sending',
      })
      .onConflictDoNothing()
      .returning({ serverJobId: faxes.id, status: faxes.status });
    if (!stored) return undefined;
    await storePdf(tx, stored.serverJobId, path);
    await queue.add(tx, stored.serverJobId);
    // Last, because every other fax waits for the server's total from here to the commit.
    assertWithin(allowances, await spend(tx, allowances, pages));
    return stored;
  });
  // With none, a request with the same key got in first, and the second look finds its job.
  return receipt ?? acceptFax(parts, submission);
}

async function findEarlier(
  db: Database,
  submission: FaxSubmission,
): Promise<FaxReceipt | undefined> {
  const { request, idempotencyKey } = submission;
  if (!idempotencyKey) return undefined;
  const [earlier] = await db
    .select()
    .from(faxes)
    .where(and(eq(faxes.installId, request.installId), eq(faxes.idempotencyKey, idempotencyKey)));
  if (!earlier) return undefined;
  assertSameFax(earlier, submission);
  return { serverJobId: earlier.id, status: earlier.status };
}
