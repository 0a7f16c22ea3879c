import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { IndexedPage } from '../../lib/features/search/indexFile';
import { strings } from '../../lib/i18n';
import { Chip } from '../ui/Chip';

type Props = { pages: IndexedPage[]; onOpen: (pageId: string) => void };

/** A way to each of a document's pages that a search found. */
export function FoundPages({ pages, onOpen }: Props): ReactNode {
  return (
    <FlatList
      horizontal
      data={pages}
      initialNumToRender={5}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      renderItem={({ item }) => (
        <Chip label={strings.document.page(item.number)} onPress={() => onOpen(item.id)} />
      )}
    />
  );
}

const styles = StyleSheet.create({ chips: { gap: 8, paddingHorizontal: 12, paddingBottom: 8 } });
