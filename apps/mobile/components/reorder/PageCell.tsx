import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { radii } from '../../lib/theme/tokens';
import { PageStatus } from '../document/PageStatus';
import { MarksLayer } from '../page/MarksLayer';
import { PagePicture } from '../page/PagePicture';
import { layout } from '../ui/layout';
import { SelectionMark } from '../ui/SelectionMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  page: Page;
  number: number;
  width: number;
  /** A cell far from the screen holds no picture. */
  near: boolean;
  selected: boolean;
  onPress: (id: string) => void;
};

export function cellHeight(width: number): number {
  return Math.round(width * 1.45);
}

export const PageCell = memo(function PageCell({
  page,
  number,
  width,
  near,
  selected,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const height = cellHeight(width);
  const bounds = { width: width - 20, height: height - 38 };
  const paint = selected
    ? { backgroundColor: palette.selected, borderColor: palette.tones.brand.accent }
    : { backgroundColor: palette.quiet, borderColor: palette.quiet };
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={strings.document.page(number)}
      onPress={() => onPress(page.id)}
      style={[styles.cell, paint, { height }]}
    >
      <View style={[layout.centre, bounds]}>
        {near && (
          <PagePicture page={page} bounds={bounds}>
            {(size) => <MarksLayer marks={page.marks} size={size} />}
          </PagePicture>
        )}
      </View>
      <Text
        maxFontSizeMultiplier={1.3}
        variant="detail"
        weight={600}
        tone={selected ? 'brand' : 'neutral'}
      >
        {number}
      </Text>
      <PageStatus status={page.status} />
      {selected && <SelectionMark selected />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
    paddingBottom: 4,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
