import { mergeUint8Arrays, typedArrayFor } from '@cantoo/pdf-lib';

import type { Bytes } from '../model/bytes';

/** Each character of a string is one byte. */
export function joinBytes(...parts: (Uint8Array | string)[]): Bytes {
  return mergeUint8Arrays(parts.map(typedArrayFor)) as Bytes;
}

export function random(length: number): Bytes {
  return crypto.getRandomValues(new Uint8Array(length));
}
