import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { sizes } from '../../lib/theme/tokens';

type Props = { children: ReactNode };

export function HeaderBar({ children }: Props): ReactNode {
  const { hairline } = usePalette();
  return <View style={[styles.bar, { borderColor: hairline }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    borderBottomWidth: 1,
  },
});
