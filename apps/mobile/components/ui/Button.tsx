import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { fixedColours, radii, type IconName, type Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** `compact` is a header's main button, drawn smaller than it is to the touch. */
  variant?: 'main' | 'compact' | 'outline' | 'quiet';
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
  const compact = variant === 'compact';
  const filled = compact || variant === 'main';
  const ink = filled ? fixedColours.onSolid : colours.text;
  const paint = filled ? { backgroundColor: colours.solid } : { borderColor: ink };
  const face = [styles.button, styles[variant], paint];
  const content = (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} colour={ink} />
      )}
      <Text weight={700} colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[!compact && face, style]}
    >
      {compact ? <View style={face}>{content}</View> : content}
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
  compact: { minHeight: 36, gap: 6, margin: 4, paddingHorizontal: 12, borderRadius: radii.row },
  outline: { paddingHorizontal: 14, paddingVertical: 12.5, borderWidth: 1.5 },
  quiet: { paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
