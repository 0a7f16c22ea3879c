import { createApp } from '@flatleaf/server/app';
import { openFaxService } from '@flatleaf/server/faxes/open';
import { createHylafaxLine } from '@flatleaf/server/line/hylafax';
import { listen } from '@flatleaf/server/listen';
import { createLog } from '@flatleaf/server/log';
import { DEFAULT_LIMITS } from '@flatleaf/server/settings';
import { afterAll, onTestFinished } from 'vitest';

import { createSourcePdfWorkers, MIGRATIONS } from '../../dev/backend/from-source';
import { createDatabase } from '../support/database';
import { startHfaxd } from '../support/hfaxd';

const pdfWorkers = await createSourcePdfWorkers();
const database = await createDatabase();
afterAll(async () => {
  pdfWorkers.close();
  await database.drop();
});

/** For one test: two instances of the server on an empty database and a stand-in HylaFAX. */
export async function startInstances(limits = {}) {
  const hfaxd = await startHfaxd();
  const line = createHylafaxLine(new URL(hfaxd.url), { dials: 5, redialSeconds: 90 });
  const logLines = [];
  const log = createLog('debug', { write: (entry) => logLines.push(entry) });

  async function start() {
    const faxes = await openFaxService({
      databaseUrl: database.url,
      migrations: MIGRATIONS,
      line,
      pdfWorkers,
      limits: { ...DEFAULT_LIMITS, ...limits },
      log,
      pollSeconds: 0.1,
    });
    const app = createApp({ faxes, packs: [], log }).set('trust proxy', 1);
    return { faxes, ...(await listen(app, '127.0.0.1', 0)) };
  }
  const instances = await Promise.all([start(), start()]);

  onTestFinished(async () => {
    await hfaxd.close();
    await Promise.all(instances.flatMap(({ close, faxes }) => [close(0), faxes.close()]));
    await database.query('delete from faxes; delete from usage; delete from pgboss.job');
  });
  const [url, otherUrl] = instances.map((instance) => instance.url);
  return { url, otherUrl, hfaxd, line, database, log, logLines };
}
