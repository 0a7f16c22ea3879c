import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { covered: boolean; children: ReactNode };

/** While covered, its content is out of reach of screen readers and, in a browser, of the Tab key. */
export function Underlay({ covered, children }: Props): ReactNode {
  const reach = { 'aria-hidden': covered, inert: covered };
  return (
    <View {...reach} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
