import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { logFault } from '../log';
import { frameOf } from './frame.web';
import { cameraPermission } from './permission';
import type { Camera, FrameSource, ViewfinderProps } from './types';

const FULL_SIZE = { width: { ideal: 4096 }, height: { ideal: 3072 }, resizeMode: 'none' };

function trackOf(video: HTMLVideoElement): MediaStreamTrack {
  return (video.srcObject as MediaStream).getVideoTracks()[0];
}

function sourceOf(video: HTMLVideoElement): FrameSource {
  const shape = { width: video.videoWidth, height: video.videoHeight };
  return {
    shape,
    hasTorch: 'torch' in trackOf(video).getSettings(),
    async next() {
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      return frameOf(video, shape);
    },
  };
}

/** In a browser expo-camera offers neither live frames nor a size, so both come from its video. */
function Viewfinder({ torch, onReady, onError }: ViewfinderProps): ReactNode {
  const holder = useRef<HTMLDivElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);

  useEffect(() => {
    const video = holder.current?.querySelector('video');
    if (!video) return;
    const mounted = new AbortController();
    const { signal } = mounted;
    const announce = (): void => onReady(sourceOf(video));
    const start = (): void => {
      setTrack(trackOf(video));
      trackOf(video).addEventListener('ended', onError, { signal });
      video.addEventListener('resize', announce, { signal });
      announce();
    };
    video.addEventListener('loadeddata', start, { signal });
    return () => mounted.abort();
  }, [onReady, onError]);

  // expo-camera replaces the constraints as the video starts and with the torch, so ours follow.
  useEffect(() => {
    const turn = requestAnimationFrame(
      () => void track?.applyConstraints(FULL_SIZE).catch(logFault),
    );
    return () => cancelAnimationFrame(turn);
  }, [track, torch]);

  // It also mirrors any camera but a rear one, in which print would read backwards.
  const mirrored = (track?.getSettings().facingMode ?? 'user') === 'user';
  return (
    <div ref={holder} style={{ display: 'flex', flex: 1, scale: mirrored ? '-1 1' : 'none' }}>
      <CameraView facing="back" enableTorch={torch} onMountError={onError} />
    </div>
  );
}

export const camera: Camera = {
  access: async (options) =>
    (await CameraView.isAvailableAsync()) ? cameraPermission(options) : 'absent',
  openSettings: null,
  Viewfinder,
};
