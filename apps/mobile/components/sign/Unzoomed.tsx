import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Lens } from '../../lib/features/markup/lens';
import { layout } from '../ui/layout';

type Props = { lens: SharedValue<Lens>; children: ReactNode };

/** Covers its parent on a zoomed page, while what is in it keeps its size on screen. */
export function Unzoomed({ lens, children }: Props): ReactNode {
  const undone = useAnimatedStyle(() => {
    const { zoom } = lens.get();
    const edge = `${(1 - zoom) * 50}%` as const;
    return { left: edge, top: edge, right: edge, bottom: edge, transform: [{ scale: 1 / zoom }] };
  });
  return <Animated.View style={[layout.centre, styles.cover, undone]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ cover: { position: 'absolute' } });
