import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../lib/theme/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({ style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
