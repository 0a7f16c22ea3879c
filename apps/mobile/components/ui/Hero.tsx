import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { fixedColours, radii, type IconName, type Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useRoom } from './useRoom';

type Props = { icon: IconName; title: string; message: string; tone?: Tone };

export function Hero({ icon, title, message, tone = 'brand' }: Props): ReactNode {
  const { solid } = usePalette().tones[tone];
  const { tall } = useRoom();
  return (
    <LinearGradient
      colors={fixedColours.shade}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, !tall && styles.low, { backgroundColor: solid }]}
    >
      {tall && (
        <View style={styles.emblem}>
          <Icon name={icon} size={32} colour={fixedColours.onSolid} />
        </View>
      )}
      <Text variant="title" colour={fixedColours.onSolid} centred>
        {title}
      </Text>
      <Text colour={fixedColours.onSolid} centred>
        {message}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6, padding: 24, borderRadius: radii.card, overflow: 'hidden' },
  low: { gap: 2, padding: 16 },
  emblem: {
    marginBottom: 6,
    padding: 12,
    borderRadius: 16,
    backgroundColor: fixedColours.tintOnSolid,
  },
});
