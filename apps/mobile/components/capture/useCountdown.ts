import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Watcher } from '../../lib/features/capture/watcher';

const COUNTDOWN_MS = 1000;

/** Runs evenly from 0 to 1 up to the automatic shot, however far apart the frames come. */
export function useCountdown(watcher: Watcher, armed: boolean): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(0);
    if (!armed) return;
    return watcher.shutter.subscribe(({ guidance, countdown }, before) => {
      if (guidance !== 'holdStill') return progress.set(0);
      if (before.guidance === 'holdStill' && countdown > before.countdown) return;
      const duration = (1 - countdown) * COUNTDOWN_MS;
      progress.set(countdown);
      progress.set(
        withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
    });
  }, [watcher, armed, progress]);
  return progress;
}
