import type { FaxReceipt, FaxReport } from '@flatleaf/contract/fax';
import { millisecondsInDay } from 'date-fns/constants';

import { strings } from '../../i18n';
import type { Answer, FaxJob, Miss } from './types';

// Every change that a job can go through. The outbox makes the calls and stores the results.

export const POLL_MS = 30_000;
const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 300_000;

const { reasons } = strings.fax;

type Order = Pick<
  FaxJob,
  'id' | 'documentId' | 'toNumber' | 'pages' | 'cover' | 'installId' | 'idempotencyKey'
>;

export const hasEnded = ({ status }: FaxJob): boolean =>
  status === 'delivered' || status === 'failed';

/** The server does not have it yet, so it goes on only while the app is open. */
export const needsApp = (job: FaxJob): boolean =>
  !hasEnded(job) && (job.serverJobId === null || job.retrying);

export const canCancel = (job: FaxJob): boolean => job.status === 'queued' && !job.mayArrive;

export const canRetry = (job: FaxJob): boolean => job.status === 'failed' && job.hasParcel;

const isOverdue = (job: FaxJob): boolean => Date.now() >= job.expiresAt;

export const mayUpload = (job: FaxJob): boolean => job.hasParcel && !isOverdue(job);

export function newJob(order: Order): FaxJob {
  const now = new Date();
  return {
    ...order,
    serverJobId: null,
    status: 'queued',
    errorMessage: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    mayArrive: false,
    retrying: false,
    hasParcel: true,
    misses: 0,
    hold: null,
    dueAt: 0,
    expiresAt: now.getTime() + millisecondsInDay,
  };
}

function moved(job: FaxJob, status: FaxJob['status'], changes: Partial<FaxJob>): FaxJob {
  const updatedAt = status === job.status ? job.updatedAt : new Date().toISOString();
  return { ...job, status, updatedAt, misses: 0, hold: null, retrying: false, ...changes };
}

export function retried(job: FaxJob): FaxJob {
  if (!canRetry(job)) return job;
  return moved(job, 'queued', {
    errorMessage: null,
    retrying: job.mayArrive || job.serverJobId !== null,
    dueAt: 0,
    expiresAt: Date.now() + millisecondsInDay,
  });
}

/** Brings the next step forward, unless the server asked for the wait. */
export function hurried(job: FaxJob): FaxJob {
  return job.hold ? job : { ...job, dueAt: 0 };
}

export function postponed(job: FaxJob): FaxJob {
  return { ...job, dueAt: Date.now() + POLL_MS };
}

export function withoutParcel(job: FaxJob): FaxJob {
  return { ...job, hasParcel: false, dueAt: 0 };
}

/** Fails a job that must not be uploaded any more. */
export function givenUp(job: FaxJob): FaxJob {
  const [unsent, unconfirmed] = job.hasParcel
    ? [reasons.unsent, reasons.unconfirmed]
    : [reasons.pagesGone, reasons.pagesGoneUnconfirmed];
  return moved(job, 'failed', { errorMessage: job.mayArrive ? unconfirmed : unsent });
}

export function uploading(job: FaxJob): FaxJob {
  return moved(job, 'uploading', { mayArrive: true, misses: job.misses, retrying: job.retrying });
}

function missed(job: FaxJob, { hold }: Miss, leastMs: number): FaxJob {
  const ceiling = Math.min(FIRST_BACKOFF_MS * 2 ** job.misses, LONGEST_BACKOFF_MS);
  const wait = Math.max(leastMs, hold?.ms ?? 0, Math.round((ceiling * (1 + Math.random())) / 2));
  const dueAt = Math.min(Date.now() + wait, job.expiresAt);
  return { ...job, misses: job.misses + 1, hold: hold?.reason ?? null, dueAt };
}

/** `mayArrive` is as it stood before this upload: a refusal says nothing of an earlier one. */
export function afterUpload(job: FaxJob, answer: Answer<FaxReceipt>, mayArrive: boolean): FaxJob {
  if (answer.kind === 'missed') return missed(job, answer, 0);
  if (answer.kind === 'refused') {
    return moved(job, 'failed', { errorMessage: answer.reason, mayArrive });
  }
  return withReceipt(job, answer.body);
}

export function withReceipt(job: FaxJob, { serverJobId, status }: FaxReceipt): FaxJob {
  // The day starts again, or a fax accepted in its last minute would fail while on the line.
  const accepted = { ...job, serverJobId, expiresAt: Date.now() + millisecondsInDay };
  // A receipt holds no reason, so a failure is asked about at once.
  return status === 'failed'
    ? { ...accepted, dueAt: 0 }
    : reported(accepted, { status, errorMessage: null });
}

export function afterPoll(job: FaxJob, answer: Answer<FaxReport>, newKey: () => string): FaxJob {
  const again = { serverJobId: null, dueAt: 0 };
  if (answer.kind === 'refused') {
    return job.retrying
      ? moved(job, 'queued', again)
      : moved(job, 'failed', { errorMessage: answer.reason });
  }
  if (answer.kind === 'answered' && answer.body.status === 'failed' && job.retrying) {
    // The one place where a key is renewed.
    return moved(job, 'queued', { ...again, idempotencyKey: newKey(), mayArrive: false });
  }
  const next = answer.kind === 'missed' ? missed(job, answer, POLL_MS) : reported(job, answer.body);
  return !hasEnded(next) && isOverdue(next)
    ? moved(next, 'failed', { errorMessage: reasons.unconfirmed })
    : next;
}

function reported(job: FaxJob, { status, errorMessage }: FaxReport): FaxJob {
  if (status === 'delivered') return moved(job, status, { hasParcel: false });
  if (status === 'failed') {
    const reason = errorMessage ?? reasons.unexplained;
    return moved(job, status, { errorMessage: reason, mayArrive: false });
  }
  return postponed(moved(job, job.status === 'sending' ? 'sending' : status, { mayArrive: true }));
}
