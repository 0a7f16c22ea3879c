import type { Size } from '@flatleaf/engine/model/plane';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useOpenDocument } from '../../context/OpenDocumentContext';
import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import type { Selection } from '../../hooks/useSelection';
import { movePages } from '../../lib/features/documents/arrange';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { cellHeight, PageCell } from './PageCell';

type Props = { size: Size; selection: Selection<Page> };

const GAP = 10;

export function PageGrid({
  size: { width, height },
  selection: { ids, toggle },
}: Props): ReactNode {
  const { library } = useServices();
  const { id, pages } = useOpenDocument();
  const { showError } = usePrompts();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dropped page where it fell, so after a failed save it has to start afresh.
  const [failures, setFailures] = useState(0);

  // Letting go of a dragged page is not a tap on it.
  const dragging = useRef(false);
  const onPress = useCallback((pageId: string) => dragging.current || toggle(pageId), [toggle]);

  const room = width - 2 * sizes.gutter + GAP;
  const columns = Math.max(3, Math.floor(room / 140));
  const cell = room / columns - GAP;
  const perScreen = (columns * height) / (cellHeight(cell) + GAP);
  const [screensDown, setScreensDown] = useState(0);
  const renderItem = useCallback<SortableGridRenderItem<Page>>(
    ({ item, index }) => (
      <PageCell
        page={item}
        number={index + 1}
        width={cell}
        near={Math.abs(index / perScreen - screensDown - 0.5) < 1.75}
        selected={ids.has(item.id)}
        onPress={onPress}
      />
    ),
    [cell, perScreen, screensDown, ids, onPress],
  );

  return (
    <Animated.ScrollView
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) =>
        setScreensDown(Math.round(nativeEvent.contentOffset.y / height))
      }
      contentContainerStyle={styles.content}
    >
      <Text variant="detail" tone="secondary" centred>
        {strings.document.reorder.hint}
      </Text>
      <Sortable.Grid
        key={failures}
        data={pages}
        renderItem={renderItem}
        columns={columns}
        rowGap={GAP}
        columnGap={GAP}
        scrollableRef={scroller}
        itemEntering={null}
        itemExiting={null}
        hapticsEnabled
        onDragStart={() => (dragging.current = true)}
        onActiveItemDropped={() => (dragging.current = false)}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (fromIndex === toIndex) return;
          movePages(library.open(id), [key], toIndex).catch((error: unknown) => {
            dragging.current = false;
            setFailures(failures + 1);
            showError(error);
          });
        }}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, padding: sizes.gutter, paddingTop: 12 } });
