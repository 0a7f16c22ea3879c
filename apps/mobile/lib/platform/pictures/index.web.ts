import type { Bytes } from '@flatleaf/engine/model/bytes';

import type { PictureLease } from './types';

export function leasePicture(bytes: Bytes, type: string): PictureLease {
  const uri = URL.createObjectURL(new Blob([bytes], { type }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
