import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { type StoreApi, useStore } from 'zustand';

import { type InkPoint, runsOf } from '../../lib/features/markup/ink';
import { strings } from '../../lib/i18n';
import { palettes } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { InkLine } from './InkLine';

type Props = {
  strokes: InkPoint[][];
  /** The stroke that is being drawn. */
  wet: StoreApi<InkPoint[]>;
  colour: string;
};

const { secondary, hairline } = palettes.light;

export function PadFace({ strokes, wet, colour }: Props): ReactNode {
  const runs = runsOf(useStore(wet));
  return (
    <View style={[layout.fill, layout.centre, styles.face]}>
      <View style={styles.baseline} />
      {strokes.length + runs.length === 0 && (
        <>
          <Icon name="draw" size={32} colour={secondary} />
          <Text colour={secondary} centred>
            {strings.markup.pad.hint}
          </Text>
        </>
      )}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {strokes.map((points, i) => (
          <InkLine key={i} points={points} colour={colour} />
        ))}
        {runs.map((points, i) => (
          <InkLine key={i} points={points} colour={colour} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: 8, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: 64,
    height: 1.5,
    backgroundColor: hairline,
  },
});
