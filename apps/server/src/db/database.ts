import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

export function connectDatabase(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    application_name: 'flatleaf',
    connectionTimeoutMillis: 20_000,
    query_timeout: 60_000,
    // An instance that vanishes inside a transaction must not hold the others up.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Unheard, either event would end the process. The pool hears only idle connections.
  const report = (err: Error): void => log.debug({ err }, 'A database connection was lost');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return drizzle(pool);
}

/** Given the pool, drizzle would keep for ever a connection that is cut as the transaction begins. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = drizzle(client);
  try {
    const result = await tx.transaction(() => work(tx));
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Runs `work` while no other instance runs its own. */
export async function inTurn<Result>(db: Database, work: () => Promise<Result>): Promise<Result> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('flatleaf'))");
    return await work();
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
