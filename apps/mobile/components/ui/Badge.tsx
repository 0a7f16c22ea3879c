import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { fixedColours, radii, type IconName, type Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Opaque, to be read on top of a picture. */
  solid?: boolean;
};

export function Badge({ label, tone = 'brand', icon, solid }: Props): ReactNode {
  const colours = usePalette().tones[tone];
  const ink = solid ? fixedColours.onSolid : colours.text;
  return (
    <View style={[styles.badge, { backgroundColor: solid ? colours.solid : colours.tint }]}>
      {icon && <Icon name={icon} size={12} colour={ink} />}
      <Text variant="caption" weight={600} colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
