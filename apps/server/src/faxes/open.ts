import { fileURLToPath } from 'node:url';

import { lt, sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Logger } from 'pino';

import { connectDatabase, inTurn, type Database } from '../db/database';
import { faxes } from '../db/schema';
import type { FaxLine } from '../line/line';
import type { PdfWorkers } from '../pdf/workers';
import type { Limits } from '../settings';
import { acceptFax } from './accept';
import { forgetPastUsage } from './allowance';
import { createLookups } from './lookups';
import { startQueue } from './queue';
import { createRelay } from './relay';
import { isJobId } from './rules';
import { sweepScratchFiles } from './scratch-file';
import type { FaxService } from './service';
import { createStore } from './store';

const SWEEP_EVERY_MS = 15 * 60_000;

export interface FaxServiceParts {
  databaseUrl: string;
  migrations: URL;
  line: FaxLine;
  pdfWorkers: PdfWorkers;
  limits: Limits;
  log: Logger;
  /** How often the line is asked about each call. */
  pollSeconds?: number;
}

/** Brings the database up to date and starts relaying its faxes. */
export async function openFaxService(parts: FaxServiceParts): Promise<FaxService> {
  const { databaseUrl, migrations, line, pdfWorkers, limits, log, pollSeconds = 5 } = parts;
  const db = connectDatabase(databaseUrl, log);
  // Instances that start together would otherwise collide in making the tables.
  const queue = await inTurn(db, async () => {
    await migrate(db, { migrationsFolder: fileURLToPath(migrations) });
    return startQueue(db, createRelay(db, line, log), pollSeconds, log);
  });

  const trySweep = (): Promise<void> =>
    sweep(db).catch((err: unknown) => log.warn({ err }, 'Old records could not be removed'));
  await trySweep();
  const sweeper = setInterval(() => void trySweep(), SWEEP_EVERY_MS);

  const lookups = createLookups(db);
  const store = createStore(db, queue);

  return {
    accept: (submission) => acceptFax({ db, lookups, store, pdfWorkers, limits }, submission),
    findReceipt: async (installId, idempotencyKey) =>
      (await lookups.byKey({ installId, idempotencyKey }))?.receipt,
    report: async (id) => (isJobId(id) ? lookups.report(id) : undefined),
    async checkHealth() {
      await db.execute(sql`select 1`);
    },
    async close() {
      clearInterval(sweeper);
      await queue.stop();
      await db.$client.end();
    },
  };
}

async function sweep(db: Database): Promise<void> {
  // An outcome is kept for long, as the app may stay closed for weeks before it asks.
  await db.delete(faxes).where(lt(faxes.createdAt, sql`now() - interval '90 days'`));
  await forgetPastUsage(db);
  await sweepScratchFiles();
}
