import type { Point } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Lens } from '../../lib/features/markup/lens';
import { palettes } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Unzoomed } from './Unzoomed';

type Props = { at: Point; lens: SharedValue<Lens> };

const SIZE = 24;

export function Crosshair({ at, lens }: Props): ReactNode {
  return (
    <View style={[styles.crosshair, { left: at.x, top: at.y }]}>
      <Unzoomed lens={lens}>
        <Icon name="crosshairs" size={SIZE} colour={palettes.light.tones.sign.solid} />
      </Unzoomed>
    </View>
  );
}

const styles = StyleSheet.create({
  crosshair: { position: 'absolute', width: SIZE, height: SIZE, margin: -SIZE / 2 },
});
