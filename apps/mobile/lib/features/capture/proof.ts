import type { Engine } from '@flatleaf/engine/client/types';
import type { Bytes, EncodedImage } from '@flatleaf/engine/model/bytes';
import type { Quad, Rotation } from '@flatleaf/engine/model/plane';
import type { Shot } from '@flatleaf/engine/model/sheet';

import { logFault } from '../../platform/log';

const PROOF_EDGE = 1600;

/** What Crop/adjust works on: a small copy of an original, and the outline found in the original. */
export interface Proof {
  image: EncodedImage;
  found: Quad | null;
}

/** The camera rests during Crop/adjust, so its worker is free while the others may be busy. */
export async function makeProof(engine: Engine, original: Bytes): Promise<Proof> {
  const [image, found] = await Promise.all([
    engine.run('shrinkImage', { image: original, longEdge: PROOF_EDGE }),
    engine.run('findOutline', { image: original }, { lane: 'live' }),
  ]);
  return { image, found };
}

/** Never fails: a page whose print cannot be made out stays the way it was shot. */
export function uprightTurnOf(engine: Engine, shot: Shot): Promise<Rotation> {
  return engine.run('findUpright', { shot }, { lane: 'background' }).catch((error: unknown) => {
    logFault(error);
    return 0;
  });
}
