import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes } from '../../lib/theme/tokens';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = {
  hint: string;
  /** Shown in place of the hint. */
  children?: ReactNode;
};

/** Above the page. Its height is fixed, so that the page never shifts under a finger. */
export function HintStrip({ hint, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      style={[layout.centre, styles.strip, { height: 10 + Math.max(sizes.target, 34 * fontScale) }]}
    >
      {children ?? (
        <Text variant="detail" tone="neutral" centred numberOfLines={2}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { paddingHorizontal: sizes.gutter } });
