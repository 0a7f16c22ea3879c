import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { fixedColours } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { layout } from './layout';

type Props = { selected: boolean };

/** The tick in the corner of a card that can be selected. */
export function SelectionMark({ selected }: Props): ReactNode {
  const { page, secondary, tones } = usePalette();
  const paint = selected
    ? { backgroundColor: tones.brand.solid, borderColor: fixedColours.onSolid }
    : { backgroundColor: page, borderColor: secondary };
  return (
    <View style={[layout.centre, styles.mark, paint]}>
      {selected && <Icon name="check-bold" size={14} colour={fixedColours.onSolid} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
  },
});
