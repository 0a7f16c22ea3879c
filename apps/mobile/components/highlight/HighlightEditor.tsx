import { polyline } from '@flatleaf/engine/geometry/marks';
import { type ReactNode, useState } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useBoard } from '../../hooks/useBoard';
import { useMarkDraft } from '../../hooks/useMarkDraft';
import { MARKERS } from '../../lib/features/markup/colours';
import { strings } from '../../lib/i18n';
import { BoardBar } from '../markup/BoardBar';
import { HintStrip } from '../markup/HintStrip';
import { MarkupScreen } from '../markup/MarkupScreen';
import { PageBoard } from '../markup/PageBoard';
import { MarksLayer } from '../page/MarksLayer';
import { Chip } from '../ui/Chip';
import { MarkerBar } from './MarkerBar';
import { type Marker, useMarkerPen } from './useMarkerPen';

type Props = { pageId?: string };

const words = strings.markup.highlight;
const WetPath = Animated.createAnimatedComponent(Path);
const UNSCALED = { width: 1, height: 1 };

export function HighlightEditor({ pageId }: Props): ReactNode {
  const draft = useMarkDraft(pageId);
  const board = useBoard(draft.page);
  const { size } = board.lie;
  const [chosen, setChosen] = useState<Marker>({
    colour: MARKERS.yellow,
    width: 0.025,
    capped: false,
  });
  const adjust = (change: Partial<Marker>): void => setChosen((old) => ({ ...old, ...change }));
  const marker = { ...chosen, capped: chosen.capped && board.zoomed };

  const { pen, wet } = useMarkerPen(draft, marker, size);
  const wetProps = useAnimatedProps(() => ({
    d: wet.get().length > 0 ? polyline(wet.get(), UNSCALED) : 'M0 0',
  }));
  const newest = draft.marks.findLast(({ kind }) => kind === 'highlight');

  return (
    <MarkupScreen
      title={words.title}
      icon="marker"
      tone="highlight"
      draft={draft}
      tools={<MarkerBar marker={marker} pageWidth={size.width} onChange={adjust} />}
    >
      <HintStrip hint={words.hint}>
        {board.zoomed ? (
          <Chip
            icon="cursor-move"
            tone="highlight"
            label={words.move}
            chosen={marker.capped}
            onPress={() => adjust({ capped: !marker.capped })}
          />
        ) : null}
      </HintStrip>
      <PageBoard page={draft.page} board={board} pen={pen}>
        <MarksLayer
          marks={draft.marks}
          size={size}
          wetStroke={
            <WetPath
              animatedProps={wetProps}
              stroke={marker.colour}
              strokeWidth={marker.width * size.width}
            />
          }
        />
      </PageBoard>
      <BoardBar
        draft={draft}
        board={board}
        onUndo={newest && (() => draft.change((all) => all.filter((mark) => mark !== newest)))}
      />
    </MarkupScreen>
  );
}
