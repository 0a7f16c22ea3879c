import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { typeScale } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';

type Props = { text: string };

export function SelectableText({ text }: Props): ReactNode {
  const { text: colour } = usePalette();
  if (Platform.OS !== 'ios') return <Text selectable>{text}</Text>;
  // On iOS a selectable Text copies only the whole of itself. A read-only input has handles.
  return (
    <TextInput
      readOnly
      multiline
      scrollEnabled={false}
      value={text}
      style={[styles.input, { color: colour }]}
    />
  );
}

const styles = StyleSheet.create({ input: { ...typeScale.body, padding: 0 } });
