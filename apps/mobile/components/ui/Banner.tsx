import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii, type IconName, type Tone } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { toneIcon } from './toneIcon';
import { useSpoken } from './useSpoken';

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Banner({
  message,
  tone = 'brand',
  icon = toneIcon(tone),
  action,
}: Props): ReactNode {
  const { tint, border, text } = usePalette().tones[tone];
  useSpoken(message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tint, borderColor: border }]}
    >
      <View style={styles.message}>
        <Icon name={icon} size={18} colour={text} />
        <Text variant="label" tone={tone} style={styles.text}>
          {message}
        </Text>
      </View>
      {action && <Button variant="quiet" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: radii.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: 8,
    padding: 12,
  },
  text: { flex: 1 },
});
