import type { FaxReceipt, FaxReport } from '@flatleaf/contract/fax';
import { assertDiallable, assertSameFax, newJobId } from '@flatleaf/server/faxes/rules';
import type { FaxService } from '@flatleaf/server/faxes/service';
import type { PdfWorkers } from '@flatleaf/server/pdf/workers';

import type { FaxSwitches } from './controls';
import { pretendedState } from './stand-in-line';

interface Job {
  id: string;
  fingerprint: string;
  toNumber: string;
  acceptedAt: number;
}

/** The fax backend with no database and no line: a job moves on as time passes. */
export function createFakeFaxes(switches: FaxSwitches, pdfWorkers: PdfWorkers): FaxService {
  const jobsByKey = new Map<string, Job>();

  function report({ toNumber, acceptedAt }: Job): FaxReport {
    const startedAt = acceptedAt + switches.queuedMs;
    if (Date.now() < startedAt) return { status: 'queued', errorMessage: null };
    const state = pretendedState(toNumber, startedAt, switches);
    if (state.kind === 'failed') return { status: 'failed', errorMessage: state.reason };
    return { status: state.kind === 'delivered' ? 'delivered' : 'sending', errorMessage: null };
  }

  const receiptOf = (job: Job): FaxReceipt => ({ serverJobId: job.id, status: report(job).status });

  return {
    async accept(submission) {
      const { request, fingerprint, idempotencyKey } = submission;
      const { installId, toNumber } = request;
      assertDiallable(toNumber);
      await pdfWorkers.prepare(submission);

      const id = newJobId();
      const key = `${installId} ${idempotencyKey ?? id}`;
      const job = jobsByKey.get(key) ?? { id, fingerprint, toNumber, acceptedAt: Date.now() };
      assertSameFax(job, submission);
      jobsByKey.set(key, job);
      return receiptOf(job);
    },
    findReceipt(installId, idempotencyKey) {
      const job = jobsByKey.get(`${installId} ${idempotencyKey}`);
      return Promise.resolve(job && receiptOf(job));
    },
    report(serverJobId) {
      const job = [...jobsByKey.values()].find(({ id }) => id === serverJobId);
      return Promise.resolve(job && report(job));
    },
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
