import type { ReactNode } from 'react';

import { useBoard } from '../../hooks/useBoard';
import { useMarkDraft } from '../../hooks/useMarkDraft';
import { usePlacing } from '../../hooks/usePlacing';
import { strings } from '../../lib/i18n';
import { BoardBar } from '../markup/BoardBar';
import { HintStrip } from '../markup/HintStrip';
import { MarkupScreen } from '../markup/MarkupScreen';
import { PageBoard } from '../markup/PageBoard';
import { MarksLayer } from '../page/MarksLayer';
import { Crosshair } from './Crosshair';
import { MarkFrame } from './MarkFrame';
import { MarkTools } from './MarkTools';
import { StampBar } from './StampBar';
import { useMarkPen } from './useMarkPen';

type Props = { pageId?: string };

const words = strings.markup.sign;

export function SignEditor({ pageId }: Props): ReactNode {
  const draft = useMarkDraft(pageId);
  const board = useBoard(draft.page);
  const placing = usePlacing(draft, board);
  const { pen, moving } = useMarkPen(placing, board);
  const { marks, frames, selected, spot } = placing;
  const { lie, lens } = board;

  return (
    <MarkupScreen
      title={words.title}
      subtitle={selected?.kind === 'redaction' ? words.redactHint : undefined}
      icon="draw"
      tone="sign"
      draft={draft}
      tools={<StampBar disabled={draft.page.status !== 'ready'} onStamp={placing.add} />}
    >
      <HintStrip hint={spot ? words.aimedHint : words.hint}>
        {selected && <MarkTools mark={selected} placing={placing} lie={lie} />}
      </HintStrip>
      <PageBoard page={draft.page} board={board} pen={pen}>
        <MarksLayer marks={draft.marks.filter((mark) => mark !== selected)} size={lie.size} />
        {marks.map((mark, i) => (
          <MarkFrame
            key={mark.id}
            mark={mark}
            frame={frames[i]}
            placing={placing}
            moving={moving}
            lens={lens}
          />
        ))}
        {spot && <Crosshair at={spot} lens={lens} />}
      </PageBoard>
      <BoardBar
        draft={draft}
        board={board}
        focus={spot ?? frames.find(({ id }) => id === selected?.id)}
        onUndo={draft.undo}
      />
    </MarkupScreen>
  );
}
