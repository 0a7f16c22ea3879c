import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { fixedColours, radii, type IconName, type Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'main' | 'outline' | 'quiet';
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'main',
  tone = 'brand',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  const colours = usePalette().tones[tone];
  const ink = variant === 'main' ? fixedColours.onSolid : colours.text;
  const paint = variant === 'main' ? { backgroundColor: colours.solid } : { borderColor: ink };
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], paint, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} colour={ink} />
      )}
      <Text weight={700} colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radii.card,
  },
  main: { paddingHorizontal: 16, paddingVertical: 14 },
  outline: { paddingHorizontal: 14, paddingVertical: 12.5, borderWidth: 1.5 },
  quiet: { paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
