import { readFile } from 'node:fs/promises';

import type { FaxService } from '@flatleaf/server/faxes/service';
import { Refusal } from '@flatleaf/server/refusal';
import cors from 'cors';
import { json, Router } from 'express';

import {
  faxSwitchesSchema,
  RECEIVED_PATH,
  SWITCHES_PATH,
  type FaxSwitches,
  type ReceivedFax,
} from './controls';
import { TEST_NUMBERS } from './test-numbers';

/** Puts the refusal switch in front of a fax service, and keeps a copy of what it accepts. */
export function withControls(
  service: FaxService,
  switches: FaxSwitches,
): { faxes: FaxService; routes: Router } {
  const received = new Map<string, { fax: ReceivedFax; pdf: Buffer }>();

  const faxes: FaxService = {
    ...service,
    async accept(submission) {
      const { request, path, idempotencyKey } = submission;
      if (switches.refuseWith) throw new Refusal('not-allowed', switches.refuseWith);
      if (request.toNumber === TEST_NUMBERS.refused) {
        throw new Refusal('not-allowed', 'This number does not accept faxes.');
      }
      const pdf = await readFile(path);
      const receipt = await service.accept(submission);
      const { serverJobId } = receipt;
      received.set(serverJobId, { fax: { ...request, serverJobId, idempotencyKey }, pdf });
      return receipt;
    },
  };

  const routes = Router()
    .use([SWITCHES_PATH, RECEIVED_PATH], cors())
    .patch(SWITCHES_PATH, json(), (request, response) => {
      response.json(Object.assign(switches, faxSwitchesSchema.partial().parse(request.body)));
    })
    .get(RECEIVED_PATH, (_request, response) => {
      response.json([...received.values()].map(({ fax }) => fax));
    })
    .get(`${RECEIVED_PATH}/:serverJobId`, ({ params }, response, next) => {
      const pdf = received.get(params.serverJobId)?.pdf;
      if (pdf) response.type('pdf').send(pdf);
      else next();
    });

  return { faxes, routes };
}
