import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { layout } from './layout';

type Props = { children: ReactNode };

export function Footer({ children }: Props): ReactNode {
  const { page, hairline } = usePalette();
  return (
    <View style={[styles.footer, { backgroundColor: page, borderColor: hairline }]}>
      <View style={[layout.column, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  actions: { paddingVertical: 12, gap: 8 },
});
