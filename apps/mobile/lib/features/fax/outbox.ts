import type { FaxRequest } from '@flatleaf/contract/fax';

import { strings } from '../../i18n';
import { logFault } from '../../platform/log';
import { PlainError } from '../errors';
import type { StoredValue } from '../storage/storedValue';
import { startCourier, type CourierParts } from './courier';
import { encodeForm } from './form';
import { canCancel, hasEnded, hurried, newJob, retried } from './job';
import type { FaxPdf } from './pages';
import { FaxStore, type StoreParts } from './store';
import type { FaxJob } from './types';

export interface Outbox {
  jobs: StoredValue<FaxJob[]>;
  /** Freezes the fax and queues it. Returns the job's id. */
  send: (documentId: string, request: FaxRequest, pdf: FaxPdf) => Promise<string>;
  retry: (id: string) => Promise<unknown>;
  /** Rejects once the upload has started. */
  cancel: (id: string) => Promise<void>;
  /** Rejects unless the job has ended. */
  remove: (id: string) => Promise<void>;
  /** Keeps the jobs moving until the returned function is called. */
  start: (connection: Pick<CourierParts, 'calls' | 'isOnline'>) => () => void;
  /** Cuts the waits short: for the start, the foreground and a connection that is back. */
  resume: () => Promise<void>;
}

export function createOutbox(parts: StoreParts): Outbox {
  const { cryptography, library } = parts;
  const store = new FaxStore(parts);
  const { jobs } = store;

  async function discard(id: string, allowed: (job: FaxJob) => boolean): Promise<void> {
    const left = await jobs.update((all) => all.filter((job) => job.id !== id || !allowed(job)));
    if (left.some((job) => job.id === id)) throw new PlainError(strings.fax.history.tooLate);
    await store.sweep();
  }

  return {
    jobs,
    async send(documentId, request, { pages, pieces }) {
      const job = newJob({
        id: cryptography.uuid(),
        installId: request.installId,
        idempotencyKey: cryptography.uuid(),
        documentId,
        toNumber: request.toNumber,
        pages,
        cover: Boolean(request.coverNote),
      });
      await store.add(job, encodeForm(job.id, request, pieces));
      return job.id;
    },
    retry: (id) => store.change(id, retried),
    cancel: (id) => discard(id, canCancel),
    remove: (id) => discard(id, hasEnded),
    start(connection) {
      const stops = [
        startCourier(store, { ...parts, ...connection }),
        library.subscribe(() => void store.sweep().catch(logFault)),
      ];
      return () => stops.forEach((stop) => stop());
    },
    async resume() {
      await store.sweep();
      if (!(await jobs.read()).every(hasEnded)) await jobs.update((all) => all.map(hurried));
    },
  };
}
