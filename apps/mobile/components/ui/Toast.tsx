import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/AppearanceContext';
import type { OpenNotice } from '../../context/PromptsContext';
import { radii, shadows, sizes } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { toneIcon } from './toneIcon';
import { useSpoken } from './useSpoken';

type Props = { notice: OpenNotice };

/** Clear of a toolbar, a footer's button or the shutter. */
const LIFT = 148;

export function Toast({ notice }: Props): ReactNode {
  const { message, tone = 'neutral', action, close } = notice;
  const { card, hairline, tones } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const duration = action || tone === 'danger' ? 8000 : Math.max(3500, message.length * 60);

  useSpoken(message);
  useEffect(() => {
    const timer = setTimeout(() => close(false), duration);
    return () => clearTimeout(timer);
  }, [duration, close]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.toast,
        { bottom: bottom + LIFT, backgroundColor: card, borderColor: hairline },
      ]}
    >
      <View style={styles.message}>
        <Icon name={toneIcon(tone)} size={18} colour={tones[tone].text} />
        <Text variant="label" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && <Button variant="quiet" label={action.label} onPress={() => close(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps pass through, so a toast never blocks the control under it.
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.form,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, flexDirection: 'row', gap: 8, padding: 14, pointerEvents: 'none' },
  text: { flex: 1 },
});
