import { BLACK_INK, DRAWING_WIDTH } from '@flatleaf/engine/geometry/marks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FRAME_MARGIN } from '../../lib/features/markup/frame';
import type { Lens } from '../../lib/features/markup/lens';
import type { Movable } from '../../lib/features/markup/placing';
import { fixedColours, palettes, shadows } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Unzoomed } from './Unzoomed';

type Props = { mark: Movable; lens: SharedValue<Lens> };

const KNOB = 20;
/** Paper is white in the dark as well. */
const { accent, solid } = palettes.light.tones.sign;

/** The selected mark, filling its frame so that it moves with it, inside an outline with handles. */
export function LiftedMark({ mark, lens }: Props): ReactNode {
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
      <Unzoomed lens={lens}>
        <View style={styles.outline}>
          <View style={[layout.centre, styles.knob, styles.turn]}>
            <Icon name="rotate-right" size={14} colour={fixedColours.onSolid} />
          </View>
          <View style={[layout.centre, styles.knob, styles.resize]}>
            <Icon name="arrow-top-left-bottom-right" size={13} colour={fixedColours.onSolid} />
          </View>
        </View>
      </Unzoomed>
    </>
  );
}

const styles = StyleSheet.create({
  redaction: { flex: 1, backgroundColor: BLACK_INK },
  outline: { position: 'absolute', inset: -FRAME_MARGIN, borderWidth: 1, borderColor: accent },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    backgroundColor: solid,
    boxShadow: shadows.paper,
  },
  turn: { left: -KNOB / 2, top: -KNOB / 2 },
  resize: { right: -KNOB / 2, bottom: -KNOB / 2 },
});
