import type { ServerStatus } from '@flatleaf/contract/fax';
import {
  boolean,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const faxes = pgTable(
  'faxes',
  {
    id: text('id').primaryKey(),
    installId: uuid('install_id').notNull(),
    idempotencyKey: text('idempotency_key'),
    fingerprint: text('fingerprint').notNull(),
    /** Cleared when the job ends. */
    toNumber: text('to_number'),
    status: text('status').$type<ServerStatus>().notNull(),
    errorMessage: text('error_message'),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    /** The line's id for the call, stored before the line is told to dial. */
    callId: text('call_id'),
    callCreatedAt: timestamp('call_created_at', { withTimezone: true }),
    /** Whether the line is known to have been told to dial. */
    callStarted: boolean('call_started').notNull().default(false),
  },
  (table) => [unique().on(table.installId, table.idempotencyKey), index().on(table.createdAt)],
);

/** A waiting fax's PDF, in pieces so that it streams in and out. */
export const faxChunks = pgTable(
  'fax_chunks',
  {
    faxId: text('fax_id')
      .notNull()
      .references(() => faxes.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    bytes: bytea('bytes').notNull(),
  },
  (table) => [primaryKey({ columns: [table.faxId, table.position] })],
);

/** The pages that an install, an address or the whole server has used in a UTC day. */
export const usage = pgTable(
  'usage',
  {
    day: date('day').notNull(),
    account: text('account').notNull(),
    pages: integer('pages').notNull(),
  },
  (table) => [primaryKey({ columns: [table.day, table.account] })],
);
