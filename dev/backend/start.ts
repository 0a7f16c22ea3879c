import { createApp } from '@flatleaf/server/app';
import { openFaxService } from '@flatleaf/server/faxes/open';
import { listen } from '@flatleaf/server/listen';
import { createLog } from '@flatleaf/server/log';
import { findPacks } from '@flatleaf/server/packs/shelf';
import { DEFAULT_LIMITS } from '@flatleaf/server/settings';
import express from 'express';

import { withControls } from './control-routes';
import { DEFAULT_SWITCHES } from './controls';
import { createFakeFaxes } from './fake-faxes';
import { createSourcePdfWorkers, MIGRATIONS } from './from-source';
import { createStandInLine } from './stand-in-line';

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

/** The language packs and the fax calls, for `npm run dev` and the tests. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { port, host = '127.0.0.1', databaseUrl } = options;
  const log = createLog('error');
  const switches = { ...DEFAULT_SWITCHES };
  const pdfWorkers = await createSourcePdfWorkers();
  const service = databaseUrl
    ? await openFaxService({
        databaseUrl,
        migrations: MIGRATIONS,
        line: createStandInLine(switches),
        pdfWorkers,
        limits: DEFAULT_LIMITS,
        log,
        pollSeconds: 0.25,
      })
    : createFakeFaxes(switches, pdfWorkers);

  const { faxes, routes } = withControls(service, switches);
  const packs = await findPacks(process.env.TESSDATA_PREFIX);
  const listener = await listen(
    express().use(routes, createApp({ faxes, packs, log })),
    host,
    port,
  );
  return {
    url: listener.url,
    async close() {
      await listener.close(0);
      await service.close();
      pdfWorkers.close();
    },
  };
}
