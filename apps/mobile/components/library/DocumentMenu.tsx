import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Option } from '../../context/PromptsContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useFolderActions } from '../../hooks/useFolderActions';
import { usePremium } from '../../hooks/usePremium';
import { useTask } from '../../hooks/useTask';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { strings } from '../../lib/i18n';
import { ExportSheet } from '../export/ExportSheet';
import { MenuSheet } from '../ui/MenuSheet';

type Props = { summary: DocumentSummary; onSelect: () => void; onClose: () => void };

const { common, library: words } = strings;

export function DocumentMenu({ summary, onSelect, onClose }: Props): ReactNode {
  const { id, title, locked } = summary;
  const { rename, trash } = useDocumentActions();
  const { move } = useFolderActions();
  const { allows, ensure } = usePremium();
  const { run } = useTask();
  const [sharing, setSharing] = useState(false);

  async function protect(): Promise<void> {
    if (locked || (await ensure('password'))) router.navigate(`/document/${id}/protect`);
  }

  const closeAnd = (work: () => unknown) => (): void => {
    onClose();
    run(async () => await work());
  };
  const options: Option<() => void>[] = [
    { label: words.share, icon: 'share-variant-outline', value: () => setSharing(true) },
    {
      label: common.rename,
      icon: 'pencil-outline',
      tone: 'edit',
      value: closeAnd(() => rename(summary)),
    },
    {
      label: words.folders.moveTo,
      icon: 'folder-move-outline',
      tone: 'backup',
      value: closeAnd(() => move([summary])),
    },
    {
      label: locked ? words.lockOptions : words.lock,
      icon: 'lock-outline',
      tone: 'protect',
      badge: locked || allows('password') ? undefined : common.premium,
      badgeTone: 'premium',
      value: closeAnd(protect),
    },
    {
      label: common.select,
      icon: 'checkbox-marked-circle-outline',
      tone: 'neutral',
      value: closeAnd(onSelect),
    },
    {
      label: common.delete,
      icon: 'trash-can-outline',
      tone: 'danger',
      value: closeAnd(() => trash([id])),
    },
  ];

  if (sharing) return <ExportSheet documentIds={[id]} onClose={onClose} />;
  return <MenuSheet title={title} options={options} onChoose={(act) => act()} onClose={onClose} />;
}
