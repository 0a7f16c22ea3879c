import type { Bytes } from '@flatleaf/engine/model/bytes';
import { fromByteArray } from 'base64-js';

import type { PictureLease } from './types';

/** Shows bytes without putting them on the disk. */
export function leasePicture(bytes: Bytes, type: string): PictureLease {
  return { uri: `data:${type};base64,${fromByteArray(bytes)}` };
}
