import { toBase64 } from '@flatleaf/engine/client/wire';
import type { Bytes } from '@flatleaf/engine/model/bytes';

import type { PictureLease } from './types';

/** Shows bytes without putting them on the disk. */
export function leasePicture(bytes: Bytes, type: string): PictureLease {
  return { uri: `data:${type};base64,${toBase64(bytes)}` };
}
