import type { Size } from '@flatleaf/engine/model/plane';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { usePageWords } from '../../hooks/usePageWords';
import type { Page } from '../../lib/features/documents/types';
import { matchingWords, termsOf } from '../../lib/features/search/match';
import { palettes } from '../../lib/theme/tokens';

type Props = {
  page: Page;
  /** Of the unrotated page. */
  size: Size;
  query: string;
};

// Paper is white in both appearances, and no marker has this outline.
const { accent } = palettes.light.tones.text;
const MARGIN = 1.5;

/** Frames the words that a search found. It is drawn over a page and never stored. */
export function FoundWords({ page, size, query }: Props): ReactNode {
  const { data: words } = usePageWords(page);
  const found = useMemo(() => matchingWords(words ?? [], termsOf(query)), [words, query]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg {...size}>
        <G fill={accent} fillOpacity={0.25} stroke={accent}>
          {found.map(({ box }, index) => (
            <Rect
              key={index}
              x={box.x * size.width - MARGIN}
              y={box.y * size.height - MARGIN}
              width={box.w * size.width + 2 * MARGIN}
              height={box.h * size.height + 2 * MARGIN}
              rx={2}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
