import { sameQuad, turnBy } from '@flatleaf/engine/geometry/quad';
import type { EncodedImage } from '@flatleaf/engine/model/bytes';
import type { Quad, Rotation } from '@flatleaf/engine/model/plane';
import type { Look } from '@flatleaf/engine/model/sheet';
import { isCancellation } from '@flatleaf/engine/model/failure';
import type { RunOptions } from '@flatleaf/engine/client/types';
import { useEffect, useState } from 'react';

import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import type { Side, Verdict } from '../lib/features/capture/adjust';
import type { Crop } from '../lib/features/capture/outline';
import type { FilterChoice } from '../lib/features/documents/page';

export interface Opening {
  sides: Side[];
  filter: FilterChoice;
  /** The turn that stands a new photo upright, once it is known. */
  upright?: Promise<Rotation>;
}

interface Adjusting {
  verdict: Verdict;
  changed: boolean;
  /** The side being worked on, with its crop as it is now. */
  side: Side;
  change: (changes: Partial<Verdict>) => void;
  outline: (corners: Quad) => void;
  rotate: () => void;
  setDragging: (dragging: boolean) => void;
}

/** The choices in Crop/adjust, until they are kept. */
export function useAdjusting({ sides, filter, upright }: Opening, index: number): Adjusting {
  const crops = sides.map((side) => side.crop);
  const [verdict, setVerdict] = useState<Verdict>({
    crops,
    filter,
    forAll: false,
    turnedByHand: false,
  });
  const crop = verdict.crops[index];
  const change = (changes: Partial<Verdict>): void => setVerdict((now) => ({ ...now, ...changes }));
  const recrop = (changes: Partial<Crop>): void =>
    change({
      crops: verdict.crops.map((each) => (each === crop ? { ...crop, ...changes } : each)),
    });

  // The photo is never turned under a finger, nor once the user has turned it.
  const [dragging, setDragging] = useState(false);
  const [found, setFound] = useState<Rotation | null>(null);
  useEffect(() => void upright?.then(setFound), [upright]);
  if (found !== null && !dragging) {
    setFound(null);
    if (!verdict.turnedByHand) recrop({ rotation: found });
  }

  const recropped = verdict.crops.some(
    ({ corners, rotation }, i) =>
      rotation !== crops[i].rotation || !sameQuad(corners, crops[i].corners),
  );
  return {
    verdict,
    changed: recropped || verdict.forAll || verdict.filter !== filter,
    side: { proof: sides[index].proof, crop },
    change,
    setDragging,
    outline: (corners) => recrop({ corners }),
    rotate() {
      recrop({ rotation: turnBy(crop.rotation, 90) });
      change({ turnedByHand: true });
    },
  };
}

/** The corrected, unrotated page in each look. The last pictures stay until the next are drawn. */
export function usePreviews(
  { proof, crop }: Side,
  looks: Look[],
  longEdge: number,
  lane?: RunOptions['lane'],
): EncodedImage[] {
  const { engine } = useServices();
  const { showError } = usePrompts();
  const [pictures, setPictures] = useState<EncodedImage[]>([]);
  useEffect(() => {
    const current = new AbortController();
    const shot = { image: proof.image.bytes, corners: crop.corners };
    engine
      .run('previewPage', { shot, looks, longEdge }, { lane, signal: current.signal })
      .then(setPictures, (error: unknown) => {
        if (!isCancellation(error)) showError(error);
      });
    return () => current.abort();
  }, [engine, proof, crop.corners, looks, longEdge, lane, showError]);
  return pictures;
}
