import type { FaxRequest } from '@flatleaf/contract/fax';
import type { Bytes } from '@flatleaf/engine/model/bytes';

// The multipart body is written once and kept, so that every upload of a fax is the same bytes.
// FormData would not do: on phones it takes a file from the disk, where this one is encrypted.

/** The boundary is the job's id, which is random and made after the text was typed. */
export function formTypeOf(jobId: string): string {
  return `multipart/form-data; boundary=${jobId}`;
}

export function encodeForm(jobId: string, request: FaxRequest, pdf: Bytes[]): Bytes {
  const encoder = new TextEncoder();
  const part = `--${jobId}\r\nContent-Disposition: form-data; name=`;
  const fields = Object.entries(request).flatMap(([name, value]) =>
    value ? `${part}"${name}"\r\n\r\n${value}\r\n` : [],
  );
  const file = `${part}"file"; filename="fax.pdf"\r\nContent-Type: application/pdf\r\n\r\n`;
  const pieces = [
    encoder.encode(fields.join('') + file),
    ...pdf,
    encoder.encode(`\r\n--${jobId}--\r\n`),
  ];

  const form = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    form.set(piece, offset);
    offset += piece.length;
  }
  return form;
}
