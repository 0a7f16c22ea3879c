import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = { label: string; children: ReactNode };

/** A label beside its control, so that every option fits a small phone without scrolling. */
export function OptionLine({ label, children }: Props): ReactNode {
  return (
    <View style={layout.row}>
      <Text aria-hidden variant="label" weight={600} style={styles.label}>
        {label}
      </Text>
      <View style={layout.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 52 } });
