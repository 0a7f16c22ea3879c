import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Lens } from '../../lib/features/markup/lens';
import { fixedColours, type IconName, palettes, shadows } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

type Props = {
  icon: IconName;
  left: DimensionValue;
  top: DimensionValue;
  /** A knob to take hold of, where otherwise there is only the icon. */
  solid?: boolean;
  lens: SharedValue<Lens>;
};

const SIZE = 22;
/** Paper is white in the dark as well. */
const COLOUR = palettes.light.tones.sign.solid;

/** An icon centred on a point of the page, which keeps its size at any zoom. */
export function Pin({ icon, left, top, solid, lens }: Props): ReactNode {
  const steady = useAnimatedStyle(() => ({ transform: [{ scale: 1 / lens.get().zoom }] }));
  return (
    <Animated.View style={[layout.centre, styles.pin, solid && styles.knob, { left, top }, steady]}>
      <Icon name={icon} size={solid ? 14 : SIZE} colour={solid ? fixedColours.onSolid : COLOUR} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', width: SIZE, height: SIZE, margin: -SIZE / 2 },
  knob: { borderRadius: SIZE / 2, backgroundColor: COLOUR, boxShadow: shadows.paper },
});
