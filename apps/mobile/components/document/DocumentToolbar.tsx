import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOpenDocument } from '../../context/OpenDocumentContext';
import { usePrompts } from '../../context/PromptsContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { usePageActions } from '../../hooks/usePageActions';
import { usePdfPicker } from '../../hooks/usePdfImport';
import { usePremium } from '../../hooks/usePremium';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { ActionBar, type BarAction } from '../ui/ActionBar';
import { deletions, documentTools, pageSources, type DocumentTool, type ToolHost } from './tools';

type Props = { index: number; onPrint: () => void };

const words = strings.document;

export function DocumentToolbar({ index, onPrint }: Props): ReactNode {
  const scan = useOpenDocument();
  const { id, pages } = scan;
  const { choose } = usePrompts();
  const { allows, ensure } = usePremium();
  const { remove } = usePageActions();
  const { trash } = useDocumentActions();
  const importPdf = usePdfPicker();
  const { run } = useTask();
  const page = pages[index];

  const host: ToolHost = {
    open: (screen) => router.navigate(`/document/${id}/${screen}?page=${page.id}`),
    async addPages() {
      const source = await choose({ title: words.tools.add, options: pageSources });
      if (source === 'camera') host.open('add');
      if (source === 'pdf') importPdf(id);
    },

    print: onPrint,
    async remove() {
      const what = await choose({
        title: strings.common.delete,
        options: deletions(pages.length, index),
      });
      if (what === 'page') await remove([page.id]);
      if (what === 'document') await trash([id]).then(() => router.dismissTo('/'));
    },
  };

  function actionOf({ start, needsReadyPage, feature, freeFor, ...look }: DocumentTool): BarAction {
    const needed = freeFor?.(scan) ? undefined : feature;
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
