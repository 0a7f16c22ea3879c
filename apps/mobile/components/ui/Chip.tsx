import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii, type IconName, type Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = ComponentProps<typeof Touchable> & {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Leave out for a chip that is a plain button. */
  chosen?: boolean;
};

export function Chip({ label, icon, tone = 'brand', chosen, style, ...rest }: Props): ReactNode {
  const palette = usePalette();
  const colours = palette.tones[tone];
  const ink = chosen ? colours.text : palette.text;
  const paint = chosen
    ? { borderColor: colours.accent, backgroundColor: colours.tint }
    : { borderColor: palette.hairline, backgroundColor: palette.card };
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      {...rest}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, paint]}>
        {icon && <Icon name={icon} size={16} colour={ink} />}
        <Text
          variant="detail"
          weight={chosen ? 700 : 500}
          colour={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
