import { hash } from 'node:crypto';

import { faxRequestSchema, IDEMPOTENCY_HEADER, idempotencyKeySchema } from '@flatleaf/contract/fax';
import { Router } from 'express';
import type { z } from 'zod';

import { Refusal } from '../refusal';
import { readForm } from './form';
import { withScratchFile } from './scratch-file';
import type { FaxService } from './service';

export function faxRoutes(faxes: FaxService): Router {
  return Router()
    .post('/', async (request, response) => {
      const key = request.get(IDEMPOTENCY_HEADER);
      const idempotencyKey = key ? validated(idempotencyKeySchema, key) : undefined;
      const address = request.ip ?? '';
      const receipt = await withScratchFile(async (path) => {
        const { fields, fileDigest } = await readForm(request, path);
        const fax = validated(faxRequestSchema, fields);
        const fingerprint = hash('sha256', JSON.stringify([fax, fileDigest]));
        return faxes.accept({ request: fax, path, fingerprint, idempotencyKey, address });
      });
      response.json(receipt);
    })
    .get('/:serverJobId', async ({ params }, response) => {
      const report = await faxes.report(params.serverJobId);
      if (!report) throw new Refusal('not-found', 'The server has no record of this fax.');
      response.set('Cache-Control', 'no-store').json(report);
    });
}

function validated<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal('invalid-request', result.error.issues.map(({ message }) => message).join(' '));
}
