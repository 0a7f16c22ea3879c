import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { FAX_LIMITS } from '@flatleaf/contract/fax';
import busboy from 'busboy';
import type { Request } from 'express';

import { Refusal } from '../refusal';

/** Busboy cuts a part at its limit, so each is above what the contract allows. */
const LIMITS = { files: 1, fileSize: FAX_LIMITS.bytes + 1, fields: 16, fieldSize: 16_384 };
const MAX_BODY_BYTES = LIMITS.fileSize + LIMITS.fields * LIMITS.fieldSize;

const TOO_LARGE = `A fax can be at most ${FAX_LIMITS.bytes / 1e6} MB.`;
const UNREADABLE = 'The upload is not a complete multipart form.';

interface Form {
  fields: Record<string, string>;
  fileDigest: string;
  size: number;
}

/** Reads a multipart request, streaming its one file into a new file at `path`. */
export async function readForm(request: Request, path: string): Promise<Form> {
  if (!request.is('multipart/form-data')) {
    throw new Refusal('not-multipart', 'Send the PDF and its fields as multipart/form-data.');
  }
  if (Number(request.get('Content-Length')) > MAX_BODY_BYTES) {
    throw new Refusal('too-large', TOO_LARGE);
  }
  const form = openForm(request);
  const fields = new Map<string, string>();
  const hash = createHash('sha256');
  let size = 0;
  let written: Promise<void> | undefined;

  async function* measured(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      size += chunk.length;
      yield chunk;
    }
  }

  try {
    await new Promise((resolve, reject) => {
      const refuse = (message: string): void => reject(new Refusal('invalid-request', message));
      form.on('field', (name, value) => {
        if (fields.has(name)) refuse(`The form has more than one ${name}.`);
        fields.set(name, value);
      });
      form.on('file', (_name, file) => {
        file.on('limit', () => reject(new Refusal('too-large', TOO_LARGE)));
        file.on('error', () => refuse(UNREADABLE));
        written = writeFile(path, measured(file), { flag: 'wx', mode: 0o600 });
        written.catch(reject);
      });
      form.on('filesLimit', () => refuse('Attach only one PDF.'));
      form.on('fieldsLimit', () => refuse('The form has too many fields.'));
      form.on('error', () => refuse(UNREADABLE));
      form.on('close', resolve);
      request.on('error', () => refuse(UNREADABLE));
      if (request.destroyed) refuse(UNREADABLE);
      request.pipe(form);
    });
  } finally {
    // Discard the rest, as most clients read no answer until they have sent everything.
    request.unpipe(form).resume();
    form.destroy();
    await Promise.allSettled([written ?? Promise.resolve()]);
  }

  if (!written) throw new Refusal('invalid-request', 'Attach the PDF to fax.');
  await written;
  return { fields: Object.fromEntries(fields), fileDigest: hash.digest('hex'), size };
}

function openForm({ headers }: Request): busboy.Busboy {
  try {
    return busboy({ headers, limits: LIMITS });
  } catch {
    throw new Refusal('invalid-request', UNREADABLE);
  }
}
