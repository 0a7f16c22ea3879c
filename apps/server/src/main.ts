import { once } from 'node:events';

import { createApp } from './app';
import { openFaxService } from './faxes/open';
import { createHylafaxLine } from './line/hylafax';
import { listen } from './listen';
import { createLog } from './log';
import { findPacks } from './packs/shelf';
import { createPdfWorkers } from './pdf/workers';
import { readSettings } from './settings';

const SHUTDOWN_GRACE_MS = 20_000;

const settings = readSettings(process.env);
if ('problems' in settings) {
  console.error(settings.problems.join('\n'));
  process.exit(1);
}
const log = createLog(settings.LOG_LEVEL);

try {
  const pdfWorkers = createPdfWorkers(new URL('pdf-worker.js', import.meta.url));
  const faxes = await openFaxService({
    databaseUrl: settings.DATABASE_URL,
    migrations: new URL('../migrations', import.meta.url),
    line: createHylafaxLine(new URL(settings.HYLAFAX_URL), {
      dials: settings.FAX_DIALS,
      redialSeconds: settings.FAX_REDIAL_SECONDS,
    }),
    pdfWorkers,
    limits: settings,
    log,
  });
  const packs = await findPacks(settings.TESSDATA_PREFIX);
  const app = createApp({ faxes, packs, log }).set('trust proxy', settings.TRUSTED_PROXIES);
  const listener = await listen(app, settings.HOST, settings.PORT);
  const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info({ url: listener.url, languagePacks: packs.length }, 'Listening');

  await stopAsked;
  await listener.close(SHUTDOWN_GRACE_MS);
  await faxes.close();
  pdfWorkers.close();
  log.info('Stopped');
} catch (err) {
  log.fatal({ err }, 'The server cannot run');
  process.exit(1);
}
