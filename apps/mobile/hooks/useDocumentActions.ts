import { useMemo } from 'react';

import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { titleProblem } from '../lib/features/documents/title';
import { deleteForGood, moveToTrash, restoreFromTrash } from '../lib/features/documents/trash';
import { inBatches } from '../lib/features/library/inBatches';
import { strings } from '../lib/i18n';

type Named = { id: string; title: string };

export interface DocumentActions {
  rename: (named: Named) => Promise<void>;
  trash: (ids: string[]) => Promise<void>;
  restore: (ids: string[]) => Promise<void>;
  /** Asks, then removes documents from the trash for good. */
  destroy: (documents: Named[]) => Promise<void>;
}

const words = strings.library;

export function useDocumentActions(): DocumentActions {
  const { library } = useServices();
  const { ask, confirm, toast, showError } = usePrompts();
  return useMemo(() => {
    async function restore(ids: string[]): Promise<void> {
      await inBatches(ids, (id) => restoreFromTrash(library, id));
      toast({ message: words.trash.restored, tone: 'success' });
    }
    return {
      restore,
      async rename({ id, title: initial }) {
        const title = await ask({
          title: words.renameTitle,
          label: words.name,
          initial,
          action: strings.common.save,
          validate: titleProblem,
        });
        if (title !== null) await library.describe(id, { title });
      },
      async trash(ids) {
        await inBatches(ids, (id) => moveToTrash(library, id));
        toast({
          message: words.trash.moved(ids.length),
          action: { label: strings.common.undo, onPress: () => void restore(ids).catch(showError) },
        });
      },
      async destroy(documents) {
        const { question, warning, deleteNow } = words.trash;
        const what =
          documents.length === 1 ? documents[0].title : strings.common.documents(documents.length);
        const sure = await confirm({
          title: question(what),
          message: warning,
          action: deleteNow,
          destructive: true,
        });
        if (sure) await inBatches(documents, ({ id }) => deleteForGood(library, id));
      },
    };
  }, [library, ask, confirm, toast, showError]);
}
