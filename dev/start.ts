import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { startBackend } from './backend/start';
import { expoCommand } from './expo-cli';
import { APP_PORT, BACKEND_PORT } from './backend/ports';

// --lan lets a phone on the same network reach both servers.
const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
const databaseUrl = process.env.DATABASE_URL || undefined;

const backend = await startBackend({
  port: BACKEND_PORT,
  host: lan ? '0.0.0.0' : undefined,
  databaseUrl,
});
const kind = databaseUrl ? 'the real server on a stand-in line' : 'the fake fax backend';
console.log(`Flatleaf: http://localhost:${APP_PORT}`);
console.log(`Language packs and ${kind}: ${backend.url}`);

const expo = spawn(
  ...expoCommand(['start', '--port', `${APP_PORT}`, lan ? '--lan' : '--localhost']),
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
await once(expo, 'exit');
await backend.close();
process.exitCode = expo.exitCode ?? 0;
