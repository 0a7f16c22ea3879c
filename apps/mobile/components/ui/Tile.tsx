import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii, type IconName, type Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';

const shapes = {
  32: { iconSize: 18, borderRadius: radii.chip },
  36: { iconSize: 20, borderRadius: radii.chip },
  42: { iconSize: 22, borderRadius: radii.row },
  88: { iconSize: 44, borderRadius: 28 },
};

type Props = { icon: IconName; tone?: Tone; size?: keyof typeof shapes };

export function Tile({ icon, tone = 'brand', size = 42 }: Props): ReactNode {
  const { tint, accent } = usePalette().tones[tone];
  const { iconSize, borderRadius } = shapes[size];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon name={icon} size={iconSize} colour={accent} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
