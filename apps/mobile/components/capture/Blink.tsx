import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { fixedColours } from '../../lib/theme/tokens';

type Props = { shots: number };

/** Lights up the viewfinder for a moment at each shot. */
export function Blink({ shots }: Props): ReactNode {
  const opacity = useSharedValue(0);
  useEffect(() => {
    if (shots === 0) return;
    opacity.set(0.8);
    opacity.set(withTiming(0, { duration: 320 }));
  }, [shots, opacity]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.light, fading]} />;
}

const styles = StyleSheet.create({
  light: { backgroundColor: fixedColours.paper, pointerEvents: 'none' },
});
