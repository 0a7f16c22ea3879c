import { camera } from '@flatleaf/mobile/lib/platform/camera';
import type {
  Camera,
  FrameSource,
  ViewfinderProps,
} from '@flatleaf/mobile/lib/platform/camera/types';
import { useCallback, type ReactNode } from 'react';

import { SampleViewfinder } from './SampleViewfinder.web';
import { switches } from './switches';

const PHONE_FRAME_MS = 700;

/** The switches, as they stood when the camera was last opened. */
const chosen = { sample: false, slow: false };

function atPhonePace(source: FrameSource): FrameSource {
  let lastAt = 0;
  return {
    ...source,
    async next() {
      await new Promise((resolve) =>
        setTimeout(resolve, lastAt + PHONE_FRAME_MS - performance.now()),
      );
      lastAt = performance.now();
      return source.next();
    },
  };
}

function Viewfinder({ onReady, ...rest }: ViewfinderProps): ReactNode {
  const Chosen = chosen.sample ? SampleViewfinder : camera.Viewfinder;
  const pace = useCallback(
    (source: FrameSource) => onReady(chosen.slow ? atPhonePace(source) : source),
    [onReady],
  );
  return <Chosen {...rest} onReady={pace} />;
}

/** The machine's camera or the sample one, as the switches say. */
export const devCamera: Camera = {
  ...camera,
  Viewfinder,
  async access(options) {
    const { camera: wanted, frames } = await switches.read();
    const access = wanted === 'sample' ? 'absent' : await camera.access(options);
    chosen.sample = access === 'absent' && wanted !== 'device';
    chosen.slow = frames === 'phone';
    return chosen.sample ? 'granted' : access;
  },
};
