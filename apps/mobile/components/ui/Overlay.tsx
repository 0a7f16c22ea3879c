import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/AppearanceContext';
import { useDeliberatePress } from '../../hooks/useDeliberatePress';
import { fixedColours } from '../../lib/theme/tokens';
import { layout } from './layout';
import { useModal } from './useModal';

type Props = {
  label: string;
  onClose: () => void;
  /** Whether a tap beside the panel is ignored, so that typed text is not lost by accident. */
  firm?: boolean;
  position: 'center' | 'flex-end';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

const quick = { animationDuration: '180ms', animationTimingFunction: 'ease-out' } as const;
const fade = { ...quick, animationName: { from: { opacity: 0 } } };
const rise = {
  ...quick,
  animationName: { from: { transform: [{ translateY: 48 }] } },
};

/** A modal panel on a scrim: what a sheet and a dialog have in common. */
export function Overlay({ label, onClose, firm, position, style, children }: Props): ReactNode {
  const { page, hairline } = usePalette();
  const { top } = useSafeAreaInsets();
  const panel = useModal(onClose);
  const dismiss = useDeliberatePress(() => onClose());
  const still = useReducedMotion();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Animated.View
          style={[layout.fill, { justifyContent: position, paddingTop: top }, !still && rise]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={firm}
            onPress={dismiss}
            style={StyleSheet.absoluteFill}
          />
          <View
            ref={panel}
            role="dialog"
            aria-modal
            aria-label={label}
            tabIndex={-1}
            onAccessibilityEscape={onClose}
            style={[styles.panel, { backgroundColor: page, borderColor: hairline }, style]}
          >
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden' },
  scrim: { backgroundColor: fixedColours.scrim },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
