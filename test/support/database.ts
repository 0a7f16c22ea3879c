import { randomBytes } from 'node:crypto';

import pg from 'pg';

export interface TestDatabase {
  url: string;
  query: (text: string, values?: unknown[]) => Promise<pg.QueryResultRow[]>;
  drop: () => Promise<void>;
}

async function queryOnce(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createDatabase(): Promise<TestDatabase> {
  const server = process.env.DATABASE_URL;
  if (!server) throw new Error('PostgreSQL is missing: set DATABASE_URL.');
  const name = `flatleaf_test_${randomBytes(6).toString('hex')}`;
  await queryOnce(server, `create database ${name}`);
  const url = Object.assign(new URL(server), { pathname: name }).href;
  return {
    url,
    query: (text, values) => queryOnce(url, text, values),
    drop: async () => void (await queryOnce(server, `drop database ${name} with (force)`)),
  };
}
