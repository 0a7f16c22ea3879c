import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePrompts } from '../../context/PromptsContext';
import { useScanActions } from '../../hooks/useScanSession';
import type { Verdict } from '../../lib/features/capture/adjust';
import type { Review, ScanSession } from '../../lib/features/capture/session';
import { strings } from '../../lib/i18n';
import { AdjustScreen } from '../adjust/AdjustScreen';
import { LoadingState } from '../ui/LoadingState';
import { ToolScreen } from '../ui/ToolScreen';

type Props = {
  session: ScanSession;
  review: Review | 'opening';
  /** How many other pages the document has. */
  otherPages: number;
  onRetake: () => void;
  onKept: () => void;
};

const words = strings.capture;

/** Crop/adjust for the photo that was just shot or imported. */
export function ReviewStep({ session, review, otherPages, onRetake, onKept }: Props): ReactNode {
  const { confirm } = usePrompts();
  const { mode, filter, front, importing } = useStore(session.state);
  const { changeMode } = useScanActions(session);
  const moreToCome = importing && importing.number < importing.total;

  function subtitle(): string {
    if (mode === 'card') return front ? words.cardBack : words.cardFront;
    if (session.destination.retake) return words.retake;
    return importing && importing.total > 1
      ? words.photoOf(importing.number, importing.total)
      : words.pageNumber(otherPages + 1);
  }

  async function back(): Promise<void> {
    if (!moreToCome || (await confirm(words.stopImport))) session.stop();
  }

  if (review === 'opening') {
    return (
      <ToolScreen fullBleed title={words.adjust} subtitle={subtitle()} onBack={() => void back()}>
        <LoadingState message={words.findingPage} />
      </ToolScreen>
    );
  }

  const retake = (): void => {
    onRetake();
    review.close();
  };
  const keepAll = async (verdict: Verdict): Promise<void> => {
    await changeMode('batch');
    if (session.state.getState().mode === 'batch') await session.keep(review, verdict);
  };
  return (
    <AdjustScreen
      key={importing?.number}
      title={words.adjust}
      subtitle={subtitle()}
      sides={[review.side]}
      filter={filter}
      upright={review.upright}
      hasOtherPages={otherPages > 0 && (mode !== 'card' || front !== null)}
      reject={
        importing
          ? { icon: 'skip-next-outline', label: words.skip, onPress: () => review.close() }
          : { icon: 'camera-retake-outline', label: words.retake, onPress: retake }
      }
      keepLabel={mode !== 'card' ? words.keep : front ? words.keepCard : words.keepFront}
      onKeep={async (verdict) => {
        if (await session.keep(review, verdict)) onKept();
      }}
      onKeepAll={moreToCome && mode !== 'card' ? keepAll : undefined}
      onBack={back}
    />
  );
}
