import { randomUUID } from 'node:crypto';

import type { FaxReport } from '@flatleaf/contract/fax';
import type { FaxService } from '@flatleaf/server/faxes/service';

import type { FaxSwitches } from './controls';
import { TEST_NUMBERS } from './test-numbers';

const FAILURES: Record<string, string | undefined> = {
  [TEST_NUMBERS.busy]: 'The line was busy.',
  [TEST_NUMBERS.noAnswer]: 'There was no answer.',
};

/** The fax backend with no database and no line: a job moves on as time passes. */
export function createFakeFaxes(switches: FaxSwitches): FaxService {
  const jobs: { id: string; key: string; toNumber: string; acceptedAt: number }[] = [];

  function report({ toNumber, acceptedAt }: (typeof jobs)[number]): FaxReport {
    const onLineMs = Date.now() - acceptedAt - switches.queuedMs;
    if (onLineMs < 0) return { status: 'queued', errorMessage: null };
    if (onLineMs < switches.sendingMs) return { status: 'sending', errorMessage: null };
    const errorMessage = FAILURES[toNumber] ?? null;
    return { status: errorMessage ? 'failed' : 'delivered', errorMessage };
  }

  return {
    accept({ request: { installId, toNumber }, idempotencyKey = randomUUID() }) {
      const key = `${installId} ${idempotencyKey}`;
      let job = jobs.find((earlier) => earlier.key === key);
      if (!job)
        jobs.push((job = { id: `f_${randomUUID()}`, key, toNumber, acceptedAt: Date.now() }));
      return Promise.resolve({ serverJobId: job.id, status: report(job).status });
    },
    report(serverJobId) {
      const job = jobs.find(({ id }) => id === serverJobId);
      return Promise.resolve(job && report(job));
    },
  };
}
