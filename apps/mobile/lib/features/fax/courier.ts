import { logFault } from '../../platform/log';
import type { Device } from '../documents/library';
import type { FaxCalls } from './calls';
import {
  afterPoll,
  afterUpload,
  givenUp,
  hasEnded,
  mayUpload,
  POLL_MS,
  postponed,
  uploading,
  withoutParcel,
  withReceipt,
} from './job';
import type { FaxStore } from './store';
import type { FaxJob } from './types';

export interface CourierParts extends Pick<Device, 'coordinator' | 'cryptography'> {
  calls: FaxCalls;
  isOnline: () => Promise<boolean>;
}

/**
 * Takes each job's next step when it is due, until the returned function is called. All that it
 * knows is in the jobs, so a restart or another tab carries on where it stopped.
 */
export function startCourier(store: FaxStore, parts: CourierParts): () => void {
  const { calls, coordinator, cryptography, isOnline } = parts;
  const busy = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function upload(id: string): Promise<unknown> {
    const before = await store.find(id);
    if (!before) return;
    if (!mayUpload(before)) return giveUp(before);
    if (!(await isOnline())) return store.change(id, postponed);
    const form = await store.openParcel(id);
    if (!form) return store.change(id, withoutParcel);
    // A cancellation either came before this write, or is refused after it.
    if (!(await store.change(id, uploading))) return;
    const answer = await calls.upload(before, form);
    return store.change(id, (job) => afterUpload(job, answer, before.mayArrive));
  }

  /** An upload whose reply was lost may have been delivered, so the server is asked first. */
  async function giveUp(before: FaxJob): Promise<unknown> {
    if (!before.mayArrive) return store.change(before.id, givenUp);
    if (!(await isOnline())) return store.change(before.id, postponed);
    const answer = await calls.findReceipt(before);
    return store.change(before.id, (job) =>
      answer.kind === 'answered' ? withReceipt(job, answer.body) : givenUp(job),
    );
  }

  async function poll(id: string, serverJobId: string): Promise<unknown> {
    if (!(await isOnline())) return store.change(id, postponed);
    const answer = await calls.poll(serverJobId);
    return store.change(id, (job) => afterPoll(job, answer, cryptography.uuid));
  }

  async function step(id: string): Promise<void> {
    const job = await store.find(id);
    if (!job || hasEnded(job) || job.dueAt > Date.now()) return;
    // Uploads take turns, which keeps faxes in order and only one in memory.
    if (job.serverJobId) await poll(id, job.serverJobId);
    else await coordinator.exclusively('fax-upload', () => upload(id));
    await store.sweep();
  }

  function begin(id: string): void {
    const release = (): void => {
      busy.delete(id);
      wake();
    };
    busy.add(id);
    coordinator
      .exclusively(`fax/${id}`, () => step(id))
      .then(release, (error: unknown) => {
        // The storage or the keychain failed, so the job cannot hold its own pause.
        logFault(error);
        setTimeout(release, POLL_MS);
      });
  }

  async function plan(): Promise<void> {
    const waiting = (await store.jobs.read()).filter((job) => !hasEnded(job) && !busy.has(job.id));
    clearTimeout(timer);
    if (stopped || waiting.length === 0) return;
    let pause = POLL_MS;
    for (const { id, dueAt } of waiting) {
      if (dueAt <= Date.now()) begin(id);
      else pause = Math.min(pause, dueAt - Date.now());
    }
    timer = setTimeout(wake, pause);
  }

  function wake(): void {
    plan().catch(logFault);
  }

  const unsubscribe = store.jobs.subscribe(wake);
  wake();
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
