import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

type Props = { label: string; children: ReactNode };

export function SettingsGroup({ label, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <Text
        role="heading"
        aria-level={2}
        variant="caption"
        weight={600}
        tone="secondary"
        style={styles.label}
      >
        {label}
      </Text>
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  label: { marginHorizontal: 4, letterSpacing: 0.8, textTransform: 'uppercase' },
  card: { overflow: 'hidden' },
  // Every row has a line above it; this tucks the first one out of sight.
  rows: { marginTop: -1 },
});
