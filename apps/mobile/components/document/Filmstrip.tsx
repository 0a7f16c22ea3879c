import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import type { Page } from '../../lib/features/documents/types';
import { FilmstripFrame, FRAME_WIDTH } from './FilmstripFrame';

type Props = { pages: Page[]; index: number; onChange: (index: number) => void };

const MARGIN = 12;

export function Filmstrip({ pages, index, onChange }: Props): ReactNode {
  const list = useRef<FlatList<Page>>(null);
  const { width } = useWindowDimensions();
  const offset = Math.max(0, MARGIN + (index + 0.5) * FRAME_WIDTH - width / 2);
  useEffect(() => list.current?.scrollToOffset({ offset }), [offset]);
  return (
    <FlatList
      ref={list}
      horizontal
      data={pages}
      getItemLayout={(_, at) => ({
        index: at,
        length: FRAME_WIDTH,
        offset: MARGIN + at * FRAME_WIDTH,
      })}
      maxToRenderPerBatch={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => list.current?.scrollToOffset({ offset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.frames}
      renderItem={({ item, index: at }) => (
        <FilmstripFrame page={item} index={at} current={at === index} onPress={onChange} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: -6 },
  frames: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: MARGIN, paddingBottom: 4 },
});
