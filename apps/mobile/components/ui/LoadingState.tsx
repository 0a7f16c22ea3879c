import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { Text } from './Text';

type Props = { message?: string };

export function LoadingState({ message }: Props): ReactNode {
  const { tones } = usePalette();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={message ?? strings.common.loading}
        size="large"
        color={tones.brand.accent}
      />
      {message ? (
        <Text tone="secondary" centred>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
