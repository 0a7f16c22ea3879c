import type { Size } from '@flatleaf/engine/model/plane';
import { useCallback, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type ListRenderItem } from 'react-native';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { sizes } from '../../lib/theme/tokens';
import { cardHeight, DocumentCard } from './DocumentCard';

type Props = {
  size: Size;
  documents: DocumentSummary[];
  /** Undefined unless documents are being selected. */
  selected: ReadonlySet<string> | undefined;
  onPress: (id: string) => void;
  onMenu: (summary: DocumentSummary) => void;
};

const GAP = 12;
const USUAL_WIDTH = 180;

const RowGap = (): ReactNode => <View style={styles.rowGap} />;

export function DocumentGrid({ size, documents, selected, onPress, onMenu }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const room = size.width - 2 * sizes.gutter + GAP;
  const columns = Math.max(1, Math.round(room / (USUAL_WIDTH * Math.max(1, fontScale))));
  const width = Math.floor(room / columns - GAP);
  const height = cardHeight(width, fontScale);
  const pitch = height + GAP;

  const renderItem = useCallback<ListRenderItem<DocumentSummary>>(
    ({ item }) => (
      <DocumentCard
        summary={item}
        width={width}
        height={height}
        selected={selected?.has(item.id)}
        onPress={onPress}
        onMenu={onMenu}
      />
    ),
    [width, height, selected, onPress, onMenu],
  );
  return (
    <FlatList
      key={columns}
      data={documents}
      renderItem={renderItem}
      numColumns={columns}
      getItemLayout={(_, index) => ({ index, length: pitch, offset: pitch * index })}
      initialNumToRender={Math.ceil(size.height / pitch)}
      maxToRenderPerBatch={2}
      windowSize={5}
      // A list of one column, as with large text, refuses a style for its rows.
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      ItemSeparatorComponent={RowGap}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the Scan button.
  content: { paddingLeft: sizes.gutter, paddingBottom: 80 },
  row: { gap: GAP },
  rowGap: { height: GAP },
});
