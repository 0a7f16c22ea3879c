import { useMemo } from 'react';

import { usePrompts, type Option } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import type { DocumentSummary } from '../lib/features/documents/summary';
import { checkedTitle, titleProblem } from '../lib/features/documents/title';
import { foldersOf } from '../lib/features/library/browse';
import { inBatches } from '../lib/features/library/inBatches';
import { strings } from '../lib/i18n';

export interface FolderActions {
  /** Asks where to, and says whether the documents moved. */
  move: (documents: DocumentSummary[]) => Promise<boolean>;
  /** Offers to rename or remove a folder, and returns the name that it has afterwards. */
  manage: (folder: string) => Promise<string | null>;
}

const words = strings.library.folders;

type Destination = { folder: string | null } | 'new';

function destinations(folders: string[], anyFiled: boolean): Option<Destination>[] {
  const options = folders.map((folder): Option<Destination> => ({
    value: { folder },
    label: folder,
    icon: 'folder-outline',
  }));
  if (anyFiled)
    options.push({
      value: { folder: null },
      label: words.none,
      icon: 'folder-off-outline',
      tone: 'neutral',
    });
  return [
    { value: 'new', label: words.create, icon: 'folder-plus-outline', tone: 'success' },
    ...options,
  ];
}

export function useFolderActions(): FolderActions {
  const { library } = useServices();
  const { ask, choose, toast } = usePrompts();
  return useMemo(() => {
    const folders = async (): Promise<string[]> => foldersOf((await library.list()).documents);

    /** A name typed in another case means the folder that exists already. */
    async function askName(
      title: string,
      action: string,
      initial?: string,
    ): Promise<{ folder: string } | null> {
      const typed = await ask({
        title,
        action,
        initial,
        label: words.name,
        validate: titleProblem,
      });
      if (typed === null) return null;
      const name = checkedTitle(typed);
      const others = (await folders()).filter((folder) => folder !== initial);
      return {
        folder: others.find((folder) => folder.toLowerCase() === name.toLowerCase()) ?? name,
      };
    }

    return {
      async move(documents) {
        const options = destinations(
          await folders(),
          documents.some(({ folder }) => folder !== null),
        );
        const chosen = await choose({ title: words.moveTo, options });
        const change = chosen === 'new' ? await askName(words.create, words.createAction) : chosen;
        if (!change) return false;
        await inBatches(documents, ({ id }) => library.describe(id, change));
        toast({ message: words.moved(documents.length, change.folder), tone: 'success' });
        return true;
      },
      async manage(name) {
        const chosen = await choose({
          title: name,
          options: [
            { value: 'rename', label: words.rename, icon: 'pencil-outline' },
            {
              value: 'remove',
              label: words.remove,
              detail: words.removeDetail,
              icon: 'folder-remove-outline',
              tone: 'danger',
            },
          ],
        });
        if (!chosen) return name;
        const change =
          chosen === 'rename'
            ? await askName(words.rename, strings.common.save, name)
            : { folder: null };
        if (!change) return name;
        const members = (await library.list()).documents.filter(({ folder }) => folder === name);
        await inBatches(members, ({ id }) => library.describe(id, change));
        return change.folder;
      },
    };
  }, [library, ask, choose, toast]);
}
