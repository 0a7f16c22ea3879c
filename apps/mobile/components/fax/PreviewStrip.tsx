import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { useOpenDocument } from '../../context/OpenDocumentContext';
import type { FaxPages } from '../../hooks/useFaxPages';
import { strings } from '../../lib/i18n';
import { radii } from '../../lib/theme/tokens';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CloseUpSheet } from './CloseUpSheet';
import { FaxedPage } from './FaxedPage';

type Props = Pick<FaxPages, 'indices' | 'paper' | 'size'>;

const BOUNDS = { width: 112, height: 140 };

const words = strings.fax;

export function PreviewStrip({ indices, paper, size }: Props): ReactNode {
  const { desk } = usePalette();
  const { pages } = useOpenDocument();
  const [closeUpId, setCloseUpId] = useState<string | null>(null);
  const closeUp = pages.findIndex(({ id }) => id === closeUpId);
  return (
    <View style={styles.preview}>
      <View style={layout.row}>
        <Text variant="label" weight={600} style={layout.fill}>
          {words.preview}
        </Text>
        <Text variant="detail" tone="secondary">
          {words.previewDetail(size)}
        </Text>
      </View>
      <FlatList
        horizontal
        data={indices}
        initialNumToRender={3}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(index) => pages[index].id}
        style={[styles.desk, { backgroundColor: desk }]}
        contentContainerStyle={styles.pages}
        renderItem={({ item: index }) => (
          <Touchable
            aria-label={words.previewOf(index + 1)}
            onPress={() => setCloseUpId(pages[index].id)}
            style={styles.page}
          >
            <FaxedPage
              page={pages[index]}
              paper={paper}
              bounds={BOUNDS}
              pixels={3 * BOUNDS.height}
            />
            <Text variant="caption" weight={600} tone="neutral" centred>
              {index + 1}
            </Text>
          </Touchable>
        )}
      />
      {closeUp >= 0 && (
        <CloseUpSheet
          page={pages[closeUp]}
          number={closeUp + 1}
          paper={paper}
          onClose={() => setCloseUpId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 6 },
  // It keeps its height while a half-typed range leaves it empty.
  desk: { minHeight: BOUNDS.height + 39, borderRadius: radii.card },
  pages: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6 },
  page: { gap: 6, padding: 6, paddingTop: 12 },
});
