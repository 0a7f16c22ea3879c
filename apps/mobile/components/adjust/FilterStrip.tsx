import type { Look } from '@flatleaf/engine/model/sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { usePreviews } from '../../hooks/useAdjusting';
import { FILTERS, type Side } from '../../lib/features/capture/adjust';
import type { FilterChoice } from '../../lib/features/documents/page';
import { strings } from '../../lib/i18n';
import { radii } from '../../lib/theme/tokens';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ResultPicture } from './ResultPicture';

type Props = {
  side: Side;
  /** What the engine draws for each of the filters. */
  looks: Look[];
  pictureHeight: number;
  value: FilterChoice;
  onChange: (filter: FilterChoice) => void;
};

const LONG_EDGE = 360;
const words = strings.capture;

/** The four filters, each shown on the page as it is cropped now. */
export function FilterStrip({ side, looks, pictureHeight, value, onChange }: Props): ReactNode {
  const { card, selected, tones } = usePalette();
  const pictures = usePreviews(side, looks, LONG_EDGE, 'live');
  const bounds = { width: 56, height: pictureHeight };
  return (
    <View role="radiogroup" aria-label={words.filter} style={styles.strip}>
      {FILTERS.map((filter, i) => {
        const chosen = filter === value;
        const paint = chosen
          ? { backgroundColor: selected, borderColor: tones.brand.accent }
          : { backgroundColor: card, borderColor: card };
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-label={words.filters[filter]}
            aria-checked={chosen}
            onPress={() => onChange(filter)}
            style={[styles.tile, paint]}
          >
            <View style={[layout.centre, bounds]}>
              <ResultPicture image={pictures.at(i)} rotation={side.crop.rotation} bounds={bounds} />
            </View>
            <Text
              variant="caption"
              weight={chosen ? 700 : 500}
              tone={chosen ? 'brand' : undefined}
              numberOfLines={1}
            >
              {words.shortFilters[filter]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingTop: 7,
    paddingBottom: 4,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
});
