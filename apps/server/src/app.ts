import { FAXES_PATH } from '@flatleaf/contract/fax';
import { PACKS_PATH } from '@flatleaf/contract/packs';
import { REFUSAL_STATUS, type RefusalBody } from '@flatleaf/contract/refusal';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import type { Logger } from 'pino';

import { faxRoutes } from './faxes/routes';
import type { FaxService } from './faxes/service';
import { packRoutes } from './packs/routes';
import type { ShelvedPack } from './packs/shelf';
import { Refusal } from './refusal';

interface AppParts {
  faxes: FaxService;
  packs: ShelvedPack[];
  log: Logger;
}

export function createApp({ faxes, packs, log }: AppParts): Express {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .use(cors({ exposedHeaders: 'Retry-After', maxAge: 7200 }))
    .get('/health', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .use(FAXES_PATH, faxRoutes(faxes))
    .use(PACKS_PATH, packRoutes(packs))
    .use(() => {
      throw new Refusal('not-found', 'There is nothing at this address.');
    })
    .use(answerFailure(log));
}

function answerFailure(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    if (!(error instanceof Refusal)) log.error(error);
    const { code, message } =
      error instanceof Refusal ? error : new Refusal('unavailable', 'The server is not available.');
    response
      .status(REFUSAL_STATUS[code])
      .json({ code, errorMessage: message } satisfies RefusalBody);
  };
}
