import pg from 'pg';

import { findChromium } from './support/chromium';

async function reachDatabase() {
  const connectionString = process.env.DATABASE_URL;
  if (!connectionString) throw new Error('PostgreSQL is missing: set DATABASE_URL.');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect().catch((cause) => {
    throw new Error(`PostgreSQL does not answer at DATABASE_URL: ${cause.message || cause.code}`);
  });
  await client.end();
}

for (const check of [findChromium, reachDatabase]) {
  try {
    await check();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
