import type { FaxReport } from '@flatleaf/contract/fax';
import { and, eq, getTableColumns, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';

import { inTransaction, type Database } from '../db/database';
import { faxes } from '../db/schema';
import { LINE_HOURS, type FaxLine } from '../line/line';
import { REASONS } from '../line/reasons';
import { deleteStoredPdf, readStoredPdf } from './stored-pdf';

/** How long a fax waits for a line that cannot be reached. */
const WAIT_MINUTES = 12 * 60;
/** Every job has ended by now, which is before the app's 24 hours. */
const END_MINUTES = WAIT_MINUTES + (LINE_HOURS + 2) * 60;
/** HylaFAX may clear a finished call away after 15 minutes, and it then looks never sent. */
const LINE_MEMORY_MINUTES = 10;

type Fax = typeof faxes.$inferSelect & { minutesOld: number; callMinutesOld: number };

/** By the database's clock, which all instances share. */
const minutesSince = (time: Column): SQL<number> =>
  sql`extract(epoch from now() - ${time}) / 60`.mapWith(Number);

/** Matches the fax only while no other instance has ended it or given it another call. */
const unchanged = ({ id, callId }: Pick<Fax, 'id' | 'callId'>): SQL | undefined =>
  and(
    eq(faxes.id, id),
    isNotNull(faxes.toNumber),
    sql`${faxes.callId} is not distinct from ${callId}`,
  );

/**
 * Returns the step that moves a fax on. It may die at any point or run twice at once, and still
 * dials once: a call starts only after its id is stored, and that id is replaced only when the line
 * says that the call does not exist.
 */
export function createRelay(
  db: Database,
  line: FaxLine,
  log: Logger,
): (faxId: string) => Promise<'again' | 'done'> {
  async function end(fax: Fax, errorMessage: FaxReport['errorMessage']): Promise<void> {
    const status = errorMessage ? 'failed' : 'delivered';
    await inTransaction(db, async (tx) => {
      const { rowCount } = await tx
        .update(faxes)
        .set({ status, errorMessage, toNumber: null })
        .where(unchanged(fax));
      if (!rowCount) return;
      await deleteStoredPdf(tx, fax.id);
      log.info({ status, errorMessage }, 'A fax ended');
    });
  }

  async function noteStarted(id: string, callId: string): Promise<void> {
    await db
      .update(faxes)
      .set({ callStarted: true, status: 'sending' })
      .where(unchanged({ id, callId }));
  }

  async function dial(fax: Fax, toNumber: string): Promise<void> {
    let started: string | undefined;
    await line.call({ faxId: fax.id, toNumber, pdf: readStoredPdf(db, fax.id) }, async (callId) => {
      const { rowCount } = await db
        .update(faxes)
        .set({ callId, callCreatedAt: sql`now()` })
        .where(and(unchanged(fax), eq(faxes.callStarted, false)));
      if (rowCount) started = callId;
      return started !== undefined;
    });
    if (started) await noteStarted(fax.id, started);
  }

  async function advance(fax: Fax, toNumber: string): Promise<void> {
    if (fax.callId) {
      const state = await line.stateOf({ callId: fax.callId, faxId: fax.id });
      if (state.kind === 'delivered') return end(fax, null);
      if (state.kind === 'failed') return end(fax, state.reason);
      if (state.kind === 'under-way' && !fax.callStarted) await noteStarted(fax.id, fax.callId);
      if (state.kind !== 'absent') return;
      const mayHaveGone = fax.callStarted || fax.callMinutesOld > LINE_MEMORY_MINUTES;
      if (mayHaveGone) return end(fax, REASONS.unknown);
    }
    return fax.minutesOld > WAIT_MINUTES ? end(fax, REASONS.lineDown) : dial(fax, toNumber);
  }

  return async (faxId) => {
    const [fax] = await db
      .select({
        ...getTableColumns(faxes),
        minutesOld: minutesSince(faxes.createdAt),
        callMinutesOld: minutesSince(faxes.callCreatedAt),
      })
      .from(faxes)
      .where(eq(faxes.id, faxId));
    if (!fax) return 'done';

    try {
      // Only a job that has ended has no number.
      if (!fax.toNumber) {
        if (fax.callId) await line.forget({ callId: fax.callId, faxId });
        return 'done';
      }
      await advance(fax, fax.toNumber);
    } catch (err) {
      log.warn({ err }, 'A fax is waiting for the line');
      await db
        .update(faxes)
        .set({ status: 'queued' })
        .where(and(unchanged(fax), eq(faxes.callStarted, false)));
    }
    if (fax.callId && fax.minutesOld > END_MINUTES) {
      if (!fax.toNumber) return 'done';
      await end(fax, REASONS.unknown);
    }
    return 'again';
  };
}
