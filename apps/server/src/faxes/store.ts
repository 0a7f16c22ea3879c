import { inBatches } from '../db/batches';
import { inTransaction, type Database } from '../db/database';
import { faxes } from '../db/schema';
import type { PreparedPdf } from '../pdf/workers';
import { Refusal } from '../refusal';
import { assertWithin, spend, type Allowance } from './allowance';
import type { FaxQueue } from './queue';
import { storePdfs } from './stored-pdf';

export type NewFax = typeof faxes.$inferInsert & PreparedPdf & { allowances: Allowance[] };

/**
 * Stores a fax with its PDF, its first step and its cost, all or nothing. It gives false when another
 * fax has the same key, and rejects with a `Refusal` when the cost passes a limit.
 */
export type StoreFax = (fax: NewFax) => Promise<boolean>;

const keyOf = ({ installId, idempotencyKey }: NewFax): string => `${installId} ${idempotencyKey}`;

export function createStore(db: Database, queue: FaxQueue): StoreFax {
  function together(group: readonly NewFax[]): Promise<boolean[]> {
    return inTransaction(db, async (tx) => {
      const rows = await tx
        .insert(faxes)
        // In one order on every instance, or two groups could each wait for the other's key.
        .values(group.toSorted((a, b) => keyOf(a).localeCompare(keyOf(b), 'en')))
        .onConflictDoNothing()
        .returning({ id: faxes.id });
      const ids = rows.map(({ id }) => id);
      const stored = group.filter(({ id }) => ids.includes(id));
      if (stored.length > 0) {
        await storePdfs(tx, stored);
        await queue.add(tx, ids);
        // Last, because every other fax waits for the server's total from here to the commit.
        const used = await spend(tx, stored);
        for (const { allowances } of stored) assertWithin(allowances, used);
      }
      return group.map((fax) => stored.includes(fax));
    });
  }

  const alone: StoreFax = async (fax) => (await together([fax]))[0];

  const withOthers = inBatches<NewFax, boolean>((group) =>
    together(group).catch((error: unknown) => {
      if (!(error instanceof Refusal) || group.length === 1) throw error;
      // One sender's limit must not refuse the rest.
      return Promise.all(group.map((fax) => alone(fax).catch((own: Error) => own)));
    }),
  );

  return (fax) => (fax.isSmall ? withOthers(fax) : alone(fax));
}
