import { router } from 'expo-router';

import { useOpenDocument } from '../context/OpenDocumentContext';
import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { filterAll } from '../lib/features/capture/adjust';
import { movePages, removePages, splitOff, turnPages } from '../lib/features/documents/arrange';
import { titleFrom, titleProblem } from '../lib/features/documents/title';
import { readPosition } from '../lib/features/library/position';
import { strings } from '../lib/i18n';
import { useFilterMenu } from './useFilterMenu';

export type PageActions = Record<
  'rotate' | 'recolour' | 'move' | 'split' | 'remove',
  (pageIds: string[]) => Promise<void>
>;

const words = strings.document.reorder;

/** What can be done to some pages of the open document. */
export function usePageActions(): PageActions {
  const { library } = useServices();
  const { id, title, pages } = useOpenDocument();
  const { ask, toast, showError } = usePrompts();
  const openFilterMenu = useFilterMenu();
  return {
    rotate: (pageIds) => turnPages(library.open(id), pageIds, 90),

    async recolour(pageIds) {
      const choice = await openFilterMenu();
      if (!choice) return;
      await library
        .open(id)
        .edit((draft) =>
          filterAll({ pages: draft.pages.filter((page) => pageIds.includes(page.id)) }, choice),
        );
    },

    async move(pageIds) {
      const last = pages.length;
      const typed = await ask({
        title: words.moveTitle(pageIds.length),
        label: words.position(last),
        action: words.move,
        numeric: true,
        validate: (text) => (readPosition(text, last) ? null : words.badPosition(last)),
      });
      const position = readPosition(typed ?? '', last);
      if (position) await movePages(library.open(id), pageIds, position - 1);
    },

    async split(pageIds) {
      const name = await ask({
        title: words.splitTitle(pageIds.length),
        message: words.splitMessage,
        label: strings.library.name,
        initial: titleFrom(words.splitName(title)),
        action: words.split,
        validate: titleProblem,
      });
      if (name === null) return;
      await splitOff(library, library.open(id), pageIds, name);
      toast({ message: words.splitDone(name), tone: 'success' });
    },

    async remove(pageIds) {
      const { trashed, undo, finish } = await removePages(library, library.open(id), pageIds);
      if (trashed) router.dismissTo('/');
      toast({
        message: trashed
          ? strings.library.trash.moved(1)
          : strings.document.pagesDeleted(pageIds.length),
        action: {
          label: strings.common.undo,
          onPress: () => void undo().then(finish).catch(showError),
        },
        onEnd: () => void finish().catch(showError),
      });
    },
  };
}
