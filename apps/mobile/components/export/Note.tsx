import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = {
  icon: IconName;
  tone: Tone;
  message: string;
  action?: { label: string; 'aria-label'?: string; onPress: () => void };
};

/** Quieter than a banner, since several can show at once. */
export function Note({ icon, tone, message, action }: Props): ReactNode {
  const { tones } = usePalette();
  return (
    <View role="status" style={styles.note}>
      <Icon name={icon} size={18} colour={tones[tone].text} />
      <Text variant="detail" tone="secondary" style={layout.fill}>
        {message}
      </Text>
      {action && <Button variant="quiet" tone={tone} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  action: { marginVertical: -6, marginHorizontal: -8 },
});
