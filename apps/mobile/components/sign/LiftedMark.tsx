import { BLACK_INK, DRAWING_WIDTH } from '@flatleaf/engine/geometry/marks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FRAME_MARGIN } from '../../lib/features/markup/frame';
import type { Lens } from '../../lib/features/markup/lens';
import type { Movable } from '../../lib/features/markup/placing';
import { palettes } from '../../lib/theme/tokens';
import { Pin } from './Pin';

type Props = { mark: Movable; lens: SharedValue<Lens> };

/** The selected mark, filling its frame so that it moves with it, inside an outline with handles. */
export function LiftedMark({ mark, lens }: Props): ReactNode {
  const around = useAnimatedStyle(() => {
    const edge = -FRAME_MARGIN / lens.get().zoom;
    return { left: edge, top: edge, right: edge, bottom: edge };
  });
  const thin = useAnimatedStyle(() => ({ borderWidth: 1.5 / lens.get().zoom }));
  return (
    <>
      {mark.kind === 'redaction' ? (
        <View style={styles.redaction} />
      ) : (
        <Svg
          width="100%"
          height="100%"
          preserveAspectRatio="none"
          viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_WIDTH * mark.aspect}`}
        >
          <Path d={mark.path} fill={mark.colour} />
        </Svg>
      )}
      <Animated.View style={[styles.surround, around]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.outline, thin]} />
        <Pin solid icon="rotate-right" left={0} top={0} lens={lens} />
        <Pin solid icon="arrow-top-left-bottom-right" left="100%" top="100%" lens={lens} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  redaction: { flex: 1, backgroundColor: BLACK_INK },
  surround: { position: 'absolute' },
  outline: { borderColor: palettes.light.tones.sign.accent },
});
