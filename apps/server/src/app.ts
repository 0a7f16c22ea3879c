import { FAXES_PATH } from '@flatleaf/contract/fax';
import { PACKS_PATH } from '@flatleaf/contract/packs';
import { REFUSAL_STATUS, type RefusalBody } from '@flatleaf/contract/refusal';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import type { Logger } from 'pino';

import { faxRoutes } from './faxes/routes';
import type { FaxService } from './faxes/service';
import { requestLog } from './log';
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
    .post(FAXES_PATH, requestLog(log))
    .use(cors({ exposedHeaders: 'Retry-After', maxAge: 7200 }))
    .get('/health', async (_request, response) => {
      await faxes.checkHealth();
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
  return (err: Error, _request, response, next) => {
    if (response.headersSent) return next(err);
    const { code, message, retryAfterSeconds } = asRefusal(err);
    if (code === 'unavailable') log.error({ err }, 'A request failed');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    const body: RefusalBody = { code, errorMessage: message };
    response.status(REFUSAL_STATUS[code]).type('json').json(body);
  };
}

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  // Express gives a status to what it cannot read, such as a malformed path or range.
  if ('status' in error && Number(error.status) < 500) {
    return new Refusal('invalid-request', 'The server cannot read this request.');
  }
  return new Refusal('unavailable', 'The fax server is not available just now.');
}
