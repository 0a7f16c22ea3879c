import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDeliberatePress } from '../../hooks/useDeliberatePress';
import { sizes } from '../../lib/theme/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: large enough for a thumb, and dimmed while hovered, pressed or disabled. */
export function Touchable({ role = 'button', style, ...rest }: Props): ReactNode {
  const press = useDeliberatePress(rest.onPress);
  // Left to itself, a browser presses only buttons on Space: not switches, radios or checkboxes.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: GestureResponderEvent & { key: string }): void {
        if (event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };
  return (
    <Pressable
      role={role}
      {...keys}
      {...rest}
      onPress={press}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.target,
        rest.disabled && styles.disabled,
        style,
        hovered && !rest.disabled && styles.hovered,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  hovered: { filter: 'brightness(0.96)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
