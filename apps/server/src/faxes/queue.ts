import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import { inTransaction, type Database, type Transaction } from '../db/database';

const QUEUE = 'fax-steps';
const RUNNERS = 4;
/** After this long, a step that a killed instance had taken goes to another. */
const LEASE_SECONDS = 30;

/** Moves a fax on, and says whether it needs another step. It must be safe to run twice. */
type Step = (faxId: string) => Promise<'again' | 'done'>;

export interface FaxQueue {
  add(tx: Transaction, faxIds: string[]): Promise<void>;
  /** Waits for the steps under way. */
  stop(): Promise<void>;
}

function through({ $client }: Database | Transaction): { db: PgBoss.Db } {
  return {
    db: {
      // A name has the statement planned once. One without values may be several, and can have none.
      executeSql: (text, values?: unknown[]) =>
        $client.query({ text, values, name: values?.length ? hash('sha1', text) : undefined }),
    },
  };
}

/** Runs `step` for each fax, on any instance, every `pollSeconds` until it is done. */
export async function startQueue(
  db: Database,
  step: Step,
  pollSeconds: number,
  log: Logger,
): Promise<FaxQueue> {
  const report = (err: unknown): void => log.warn({ err }, 'The fax queue was interrupted');
  const boss = new PgBoss({
    ...through(db),
    schedule: false,
    maintenanceIntervalSeconds: LEASE_SECONDS / 3,
    expireInSeconds: LEASE_SECONDS,
    retryLimit: 100_000,
  });
  await boss.on('error', report).start();
  await boss.createQueue(QUEUE);

  async function runNext(): Promise<boolean> {
    const [job] = await boss.fetch<{ faxId: string }>(QUEUE);
    if (!job) return false;
    const outcome = await step(job.data.faxId);
    await inTransaction(db, async (tx) => {
      await boss.deleteJob(QUEUE, job.id, through(tx));
      // The same id again, so that a step which ran twice is still followed by only one.
      const next = { id: job.id, startAfter: pollSeconds, ...through(tx) };
      if (outcome === 'again') await boss.send(QUEUE, job.data, next);
    });
    return true;
  }

  // pg-boss 10's own work() ends the process if the connection drops as it completes a job.
  let isStopping = false;
  const runners = Array.from({ length: RUNNERS }, async () => {
    while (!isStopping) {
      if (!(await runNext().catch(report))) await sleep(Math.min(pollSeconds, 1) * 1000);
    }
  });

  return {
    async add(tx, faxIds) {
      const steps = faxIds.map((faxId) => ({ name: QUEUE, data: { faxId } }));
      await boss.insert(steps, through(tx));
    },
    async stop() {
      isStopping = true;
      await Promise.all(runners);
      await boss.stop({ graceful: false });
    },
  };
}
