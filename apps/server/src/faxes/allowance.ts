import { lt, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';

import type { Database, Transaction } from '../db/database';
import { usage } from '../db/schema';
import { Refusal } from '../refusal';
import type { Limits } from '../settings';

const DAY_MS = 86_400_000;

export interface Allowance {
  account: string;
  limit: number;
  /** Begins the sentence that says the limit is reached. */
  holder: string;
}
export type Used = Pick<typeof usage.$inferSelect, 'account' | 'pages'>[];

export const today = (): string => new Date().toISOString().slice(0, 10);

export function senderAllowances(installId: string, address: string, limits: Limits): Allowance[] {
  return [
    {
      account: `install ${installId}`,
      limit: limits.DAILY_PAGES_PER_INSTALL,
      holder: 'This device',
    },
    {
      account: `network ${networkOf(address)}`,
      limit: limits.DAILY_PAGES_PER_ADDRESS,
      holder: 'This network',
    },
  ];
}

export function serverAllowance(limits: Limits): Allowance {
  return { account: 'server', limit: limits.DAILY_PAGES, holder: 'The fax service' };
}

/** One IPv6 subscriber has a whole /64 to take addresses from. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Returns the new totals. Their rows stay locked to the end of a transaction. */
export function spend(
  db: Database | Transaction,
  costs: { allowances: Allowance[]; pages: number }[],
): Promise<Used> {
  const day = today();
  const sums = new Map<string, number>();
  for (const { allowances, pages } of costs) {
    for (const { account } of allowances) sums.set(account, (sums.get(account) ?? 0) + pages);
  }
  // Locked in one order everywhere, or two transactions could each wait for the other.
  const ordered = [...sums].sort(([a], [b]) => (a < b ? -1 : 1));
  return db
    .insert(usage)
    .values(ordered.map(([account, pages]) => ({ day, account, pages })))
    .onConflictDoUpdate({
      target: [usage.day, usage.account],
      set: { pages: sql`${usage.pages} + excluded.pages` },
    })
    .returning();
}

/** Refuses unless every allowance covers what is used, and `more` pages on top. */
export function assertWithin(allowances: Allowance[], used: Used, more = 0): void {
  for (const { account, limit, holder } of allowances) {
    if ((used.find((row) => row.account === account)?.pages ?? 0) + more <= limit) continue;
    const secondsToMidnight = Math.ceil((DAY_MS - (Date.now() % DAY_MS)) / 1000);
    const message = `${holder} has reached its limit of fax pages for today.`;
    throw new Refusal('rate-limited', message, secondsToMidnight);
  }
}

export async function forgetPastUsage(db: Database): Promise<void> {
  await db.delete(usage).where(lt(usage.day, today()));
}
