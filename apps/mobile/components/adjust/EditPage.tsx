import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { adjustPage, sidesOf, type Verdict } from '../../lib/features/capture/adjust';
import { PageMissingError } from '../../lib/features/documents/errors';
import { filterChoiceOf, findPage } from '../../lib/features/documents/page';
import { strings } from '../../lib/i18n';
import { ErrorState } from '../ui/ErrorState';
import { goBack } from '../ui/goBack';
import { LoadingState } from '../ui/LoadingState';
import { ToolScreen } from '../ui/ToolScreen';
import { AdjustScreen } from './AdjustScreen';

type Props = {
  /** The first page by default. */
  pageId?: string;
};

const words = strings.capture;

/** Crop/adjust for a page that is already in a document. */
export function EditPage({ pageId: wanted }: Props): ReactNode {
  const { engine, library } = useServices();
  const { confirm } = usePrompts();
  const { id, pages, pageOrder } = useOpenDocument();
  const pageId = wanted ?? pageOrder[0];
  const page = pages.find((each) => each.id === pageId);
  const sides = useQuery({
    queryKey: ['sides', id, pageId],
    queryFn: () => sidesOf(engine, library.open(id), findPage({ pages }, pageId)),
    structuralSharing: false,
    gcTime: 0,
  });

  if (!page || !sides.data) {
    const error = page ? sides.error : new PageMissingError();
    return (
      <ToolScreen fullBleed title={words.edit}>
        {error ? (
          <ErrorState error={error} onRetry={page && (() => void sides.refetch())} />
        ) : (
          <LoadingState />
        )}
      </ToolScreen>
    );
  }

  const save = async (verdict: Verdict): Promise<void> => {
    await adjustPage(engine, library.open(id), pageId, verdict);
    goBack();
  };
  const retake = async (): Promise<void> => {
    if (page.marks.length > 0 && !(await confirm(words.retakeMarked))) return;
    router.replace({ pathname: '/document/[id]/add', params: { id, retake: pageId } });
  };

  return (
    <AdjustScreen
      title={words.edit}
      subtitle={words.pageNumber(pageOrder.indexOf(pageId) + 1)}
      sides={sides.data}
      filter={filterChoiceOf(page)}
      origin={page.origin}
      hasOtherPages={pages.length > 1}
      reject={{ icon: 'camera-retake-outline', label: words.retake, onPress: () => void retake() }}
      keepLabel={strings.common.save}
      onKeep={save}
      onBack={async (changed) => {
        if (!changed || (await confirm(words.dropChanges))) goBack();
      }}
    />
  );
}
