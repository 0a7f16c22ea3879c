import type { FaxReceipt, FaxReport } from '@flatleaf/contract/fax';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import { inBatches } from '../db/batches';
import type { Database } from '../db/database';
import { faxes, usage } from '../db/schema';
import { today, type Allowance, type Used } from './allowance';

export interface Lookups {
  report: (id: string) => Promise<FaxReport | undefined>;
  byKey: (key: {
    installId: string;
    idempotencyKey: string;
  }) => Promise<{ receipt: FaxReceipt; fingerprint: string } | undefined>;
  /** May hold other accounts as well. */
  usedToday: (allowances: Allowance[]) => Promise<Used>;
}

const among = (column: Column, list: string): SQL => sql`${column} = any(${sql.placeholder(list)})`;

/** What requests read from the database. */
export function createLookups(db: Database): Lookups {
  const { id, installId, idempotencyKey, fingerprint, status, errorMessage } = faxes;
  const reports = db
    .select({ id, report: { status, errorMessage } })
    .from(faxes)
    .where(among(id, 'ids'))
    .prepare('reports');
  const receipts = db
    .select({ installId, idempotencyKey, fingerprint, receipt: { serverJobId: id, status } })
    .from(faxes)
    .where(and(among(installId, 'installs'), among(idempotencyKey, 'keys')))
    .prepare('receipts');
  const totals = db
    .select()
    .from(usage)
    .where(and(eq(usage.day, sql.placeholder('day')), among(usage.account, 'accounts')))
    .prepare('totals');

  return {
    report: inBatches(async (ids) => {
      const rows = await reports.execute({ ids });
      return ids.map((wanted) => rows.find((row) => row.id === wanted)?.report);
    }),
    byKey: inBatches(async (asked) => {
      const rows = await receipts.execute({
        installs: asked.map((one) => one.installId),
        keys: asked.map((one) => one.idempotencyKey),
      });
      return asked.map((one) =>
        rows.find(
          (row) => row.installId === one.installId && row.idempotencyKey === one.idempotencyKey,
        ),
      );
    }),
    usedToday: inBatches(async (asked) => {
      const accounts = asked.flat().map(({ account }) => account);
      const rows = await totals.execute({ day: today(), accounts });
      return asked.map(() => rows);
    }),
  };
}
