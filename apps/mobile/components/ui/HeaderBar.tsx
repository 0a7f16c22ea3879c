import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';

type Props = { children: ReactNode };

export function HeaderBar({ children }: Props): ReactNode {
  const { hairline } = usePalette();
  return <View style={[styles.bar, { borderColor: hairline }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    borderBottomWidth: 1,
  },
});
