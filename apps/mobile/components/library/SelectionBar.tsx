import { useState, type ReactNode } from 'react';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useFolderActions } from '../../hooks/useFolderActions';
import { useTask } from '../../hooks/useTask';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { strings } from '../../lib/i18n';
import { ExportSheet } from '../export/ExportSheet';
import { ActionBar } from '../ui/ActionBar';
import { MergeSheet } from './MergeSheet';

type Props = { documents: DocumentSummary[]; onDone: () => void };

const words = strings.library;

export function SelectionBar({ documents, onDone }: Props): ReactNode {
  const { trash } = useDocumentActions();
  const { move } = useFolderActions();
  const { run, busy } = useTask();
  const [sheet, setSheet] = useState<'share' | 'merge' | null>(null);
  const ids = documents.map(({ id }) => id);
  const disabled = ids.length === 0;
  return (
    <>
      <ActionBar
        label={strings.common.selected(ids.length)}
        busy={busy}
        actions={[
          {
            label: words.share,
            icon: 'share-variant-outline',
            disabled,
            onPress: () => setSheet('share'),
          },
          {
            label: words.merge.action,
            icon: 'call-merge',
            tone: 'edit',
            disabled: ids.length < 2,
            onPress: () => setSheet('merge'),
          },
          {
            label: words.folders.move,
            icon: 'folder-move-outline',
            tone: 'backup',
            disabled,
            onPress: () => run(async () => (await move(documents)) && onDone()),
          },
          {
            label: strings.common.delete,
            icon: 'trash-can-outline',
            tone: 'danger',
            disabled,
            onPress: () => run(() => trash(ids).then(onDone)),
          },
        ]}
      />
      {sheet === 'share' && <ExportSheet documentIds={ids} onClose={() => setSheet(null)} />}
      {sheet === 'merge' && (
        <MergeSheet documents={documents} onMerged={onDone} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
