import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Quad, Size } from '@flatleaf/engine/model/plane';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../context/AppearanceContext';
import { pathOf } from '../../lib/features/capture/outline';
import type { Watcher } from '../../lib/features/capture/watcher';

type Props = { watcher: Watcher; countdown: SharedValue<number>; size: Size };

const MovingPath = Animated.createAnimatedComponent(Path);
const GLIDE = { duration: 140, easing: Easing.linear };
const FADE = { duration: 180 };

const numbersOf = (quad: Quad): number[] => quad.flatMap(({ x, y }) => [x, y]);

/** Glides from one sighting of the page to the next, and fills as the countdown runs. */
export function LiveOutline({ watcher, countdown, size }: Props): ReactNode {
  const { accent } = usePalette().tones.brand;
  const numbers = useSharedValue(numbersOf(FULL_FRAME));
  const opacity = useSharedValue(0);

  useEffect(() => {
    let shown = false;
    return watcher.shutter.subscribe(({ outline }) => {
      if (outline) numbers.set(shown ? withTiming(numbersOf(outline), GLIDE) : numbersOf(outline));
      if (shown !== Boolean(outline)) opacity.set(withTiming(outline ? 1 : 0, FADE));
      shown = Boolean(outline);
    });
  }, [watcher, numbers, opacity]);

  const moving = useAnimatedProps(() => {
    const now = numbers.get();
    const corners = [0, 2, 4, 6].map((i) => ({ x: now[i], y: now[i + 1] }));
    return {
      d: pathOf(corners, size),
      opacity: opacity.get(),
      fillOpacity: 0.12 + 0.26 * countdown.get(),
    };
  });
  return (
    <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
      <MovingPath
        animatedProps={moving}
        fill={accent}
        stroke={accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
