import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOpenDocument } from '../../context/OpenDocumentContext';
import { usePrompts } from '../../context/PromptsContext';
import { usePageActions } from '../../hooks/usePageActions';
import { usePremium } from '../../hooks/usePremium';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { ActionBar, type BarAction } from '../ui/ActionBar';
import { documentTools, type DocumentTool, type ToolHost } from './tools';

type Props = { index: number; onPrint: () => void };

const words = strings.document;

export function DocumentToolbar({ index, onPrint }: Props): ReactNode {
  const { id, locked, pages, pageOrder } = useOpenDocument();
  const { choose } = usePrompts();
  const { allows, ensure } = usePremium();
  const { remove } = usePageActions();
  const { run } = useTask();
  const page = pages[index];

  const host: ToolHost = {
    open: (screen) => router.navigate(`/document/${id}/${screen}?page=${page.id}`),
    addPages: async () => host.open('add'),

    print: onPrint,
    async remove() {
      const thePage = {
        value: [page.id],
        label: words.deletePage(index + 1),
        icon: 'file-remove-outline',
        tone: 'danger',
      } as const;
      const whole = {
        value: pageOrder,
        label: words.deleteDocument,
        detail: words.deleteDocumentDetail,
        icon: 'trash-can-outline',
        tone: 'danger',
      } as const;
      const pageIds = await choose<readonly string[]>({
        title: strings.common.delete,
        options: pages.length > 1 ? [thePage, whole] : [whole],
      });
      if (pageIds) await remove([...pageIds]);
    },
  };

  function actionOf({ start, needsReadyPage, feature, ...look }: DocumentTool): BarAction {
    // A lock can be removed after Premium has ended.
    const needed = feature === 'password' && locked ? undefined : feature;
    return {
      ...look,
      premium: needed && !allows(needed),
      disabled: needsReadyPage && page.status !== 'ready',
      onPress: () =>
        run(async () => {
          if (!needed || (await ensure(needed))) await start(host);
        }),
    };
  }

  return <ActionBar label={words.tools.label} actions={documentTools.map(actionOf)} />;
}
