import { createApp } from '@flatleaf/server/app';
import { listen } from '@flatleaf/server/listen';
import { findPacks } from '@flatleaf/server/packs/shelf';
import express from 'express';
import { pino } from 'pino';

import { withControls } from './control-routes';
import { DEFAULT_SWITCHES } from './controls';
import { createFakeFaxes } from './fake-faxes';

interface BackendOptions {
  /** 0 takes a free one. */
  port: number;
  host?: string;
  /** With it, the real server runs on a stand-in line. Without it, the fake takes the faxes. */
  databaseUrl?: string;
}

export interface Backend {
  url: string;
  close: () => Promise<void>;
}

/** The language packs and the two fax calls, for `npm run dev` and the tests. */
export async function startBackend({ port, host = '127.0.0.1' }: BackendOptions): Promise<Backend> {
  const log = pino({ level: 'warn' });
  const switches = { ...DEFAULT_SWITCHES };
  const { faxes, routes } = withControls(createFakeFaxes(switches), switches);
  const packs = await findPacks(process.env.TESSDATA_PREFIX);
  const { url, close } = await listen(
    express().use(routes, createApp({ faxes, packs, log })),
    host,
    port,
  );
  return { url, close: () => close(0) };
}
