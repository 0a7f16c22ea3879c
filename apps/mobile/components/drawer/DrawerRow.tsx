import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { Destination } from './destinations';

type Props = { destination: Destination; active: boolean; onPress: () => void };

export function DrawerRow({ destination, active, onPress }: Props): ReactNode {
  const { selected, selectedText, secondary, text, tones } = usePalette();
  return (
    <Touchable
      aria-current={active && 'page'}
      accessibilityState={{ selected: active }}
      onPress={onPress}
      style={[
        layout.row,
        styles.row,
        active && { backgroundColor: selected, borderColor: tones.brand.accent },
      ]}
    >
      <Icon name={destination.icon} size={20} colour={active ? selectedText : secondary} />
      <Text weight={active ? 600 : 500} colour={active ? selectedText : text} style={layout.fill}>
        {destination.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: 12, borderRadius: radii.row, borderLeftWidth: 3, borderColor: 'transparent' },
});
