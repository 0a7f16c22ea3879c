import type { Point } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import type { Board } from '../../hooks/useBoard';
import type { MarkDraft } from '../../hooks/useMarkDraft';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';

type Props = {
  draft: MarkDraft;
  board: Board;
  /** The point of the page to zoom in on. Its middle by default. */
  focus?: Point;
  onUndo: (() => void) | undefined;
};

const words = strings.markup.board;

/** Under the page: turning to another one, undo and zoom. */
export function BoardBar({ draft: { index, turnTo }, board, focus, onUndo }: Props): ReactNode {
  const count = useOpenDocument().pages.length;
  return (
    <View style={styles.bar}>
      <View style={styles.pages}>
        {count > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label={words.previous}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
            <LiveText variant="label" centred style={styles.position}>
              {strings.document.position(index + 1, count)}
            </LiveText>
            <IconButton
              icon="chevron-right"
              label={words.next}
              disabled={index === count - 1}
              onPress={() => turnTo(index + 1)}
            />
          </>
        )}
      </View>
      <IconButton icon="undo" label={strings.common.undo} disabled={!onUndo} onPress={onUndo} />
      <IconButton
        icon={board.zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={board.zoomed ? words.zoomOut : words.zoomIn}
        onPress={() => board.toggleZoom(focus ?? board.middle())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    paddingHorizontal: 6,
  },
  pages: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  position: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
