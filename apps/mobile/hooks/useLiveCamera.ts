import type { Bytes } from '@flatleaf/engine/model/bytes';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useCovered } from '../context/CoveredContext';
import { useServices } from '../context/ServicesContext';
import type { Watcher } from '../lib/features/capture/watcher';
import type { CameraAccess, FrameSource, ViewfinderProps } from '../lib/platform/camera/types';
import { logFault } from '../lib/platform/log';
import { useAppState } from './useAppState';

const LOW_STORAGE_BYTES = 100_000_000;

export type CameraTrouble = Exclude<CameraAccess, 'granted'> | 'failed';

interface Wishes {
  watcher: Watcher;
  /** Whether the camera should run at all, and whether its frames should be looked at. */
  on: boolean;
  watching: boolean;
  auto: boolean;
  onShot: (photo: Promise<Bytes>) => void;
}

export interface LiveCamera extends Omit<ViewfinderProps, 'torch'> {
  /** Whether the viewfinder should be mounted. */
  running: boolean;
  source: FrameSource | null;
  trouble: CameraTrouble | null;
  retry: () => void;
}

/** Runs the camera only while its screen can be seen. */
export function useLiveCamera({ watcher, on, watching, auto, onShot }: Wishes): LiveCamera {
  const { camera } = useServices();
  const inFront = useAppState() !== 'background';
  const [focused, covered] = [useIsFocused(), useCovered()];
  const wanted = on && inFront && focused && !covered;

  const [status, setStatus] = useState<CameraAccess | 'failed' | null>(null);
  const [source, setSource] = useState<FrameSource | null>(null);
  const running = wanted && status === 'granted';
  if (source && !running) setSource(null);

  const onError = useCallback(() => setStatus('failed'), []);
  const check = useCallback(
    (ask: boolean) => void camera.access({ ask }).then(setStatus, onError),
    [camera, onError],
  );

  // Coming back, perhaps from Settings, looks at the permission again but does not ask again.
  const asked = useRef(false);
  useEffect(() => {
    if (!wanted) return;
    check(!asked.current);
    asked.current = true;
  }, [wanted, check]);

  const shoot = useEffectEvent(onShot);
  useEffect(() => {
    if (!source || !watching) return;
    const watch = new AbortController();
    watcher
      .watch({ source, auto, signal: watch.signal, onShot: (photo) => shoot(photo) })
      .catch((error: unknown) => {
        logFault(error);
        onError();
      });
    return () => watch.abort();
  }, [watcher, source, watching, auto, onError]);

  const trouble = status === 'granted' ? null : status;
  return { running, source, trouble, onReady: setSource, onError, retry: () => check(true) };
}

/** Looks at the free space again whenever `shots` changes. */
export function useLowStorage(shots: number): boolean {
  const { files } = useServices();
  const { data = Infinity } = useQuery({
    queryKey: ['freeBytes', shots],
    queryFn: () => files.freeBytes(),
    placeholderData: (last) => last,
    gcTime: 0,
  });
  return data < LOW_STORAGE_BYTES;
}
