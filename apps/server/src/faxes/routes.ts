import { hash } from 'node:crypto';

import {
  faxRequestSchema,
  IDEMPOTENCY_HEADER,
  idempotencyKeySchema,
  receiptQuerySchema,
} from '@flatleaf/contract/fax';
import { Router, type Response } from 'express';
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
        const { fields, fileDigest, size } = await readForm(request, path);
        const fax = validated(faxRequestSchema, fields);
        const fingerprint = hash('sha256', JSON.stringify([fax, fileDigest]));
        return faxes.accept({ request: fax, path, size, fingerprint, idempotencyKey, address });
      });
      response.json(receipt);
    })
    .get('/', async (request, response) => {
      const { installId } = validated(receiptQuerySchema, request.query);
      const key = validated(idempotencyKeySchema, request.get(IDEMPOTENCY_HEADER) ?? '');
      answerWith(await faxes.findReceipt(installId, key), response);
    })
    .get('/:serverJobId', async ({ params }, response) => {
      answerWith(await faxes.report(params.serverJobId), response);
    });
}

function answerWith(found: object | undefined, response: Response): void {
  response.set('Cache-Control', 'no-store');
  if (!found) throw new Refusal('not-found', 'The server has no record of this fax.');
  response.json(found);
}

function validated<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal('invalid-request', result.error.issues.map(({ message }) => message).join(' '));
}
