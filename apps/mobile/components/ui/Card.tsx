import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii, shadows } from '../../lib/theme/tokens';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { card, hairline } = usePalette();
  return (
    <View
      {...rest}
      style={[styles.card, { backgroundColor: card, borderColor: hairline }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, boxShadow: shadows.card },
});
