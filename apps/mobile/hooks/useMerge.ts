import { usePrompts, type Option } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { mergeDocuments } from '../lib/features/documents/arrange';
import type { Door } from '../lib/features/documents/types';
import { strings } from '../lib/i18n';
import { useProtection } from './useProtection';

const words = strings.library.merge;

/** Merges documents in the given order, asking for what their locks need. False if the user gave up. */
export function useMerge(): (ids: string[], title: string) => Promise<boolean> {
  const { library } = useServices();
  const { choose, toast } = usePrompts();
  const { unlock } = useProtection();

  return async (ids, title) => {
    const doors: Door[] = [];
    const locks = new Map<string, Option<Door>>();
    for (const id of ids) {
      const access = await unlock(id);
      if (!access) return false;
      doors.push(access.door);
      const part = await library.details(id);
      if (part.lock)
        locks.set(part.lock.id, {
          value: access.door,
          label: words.passwordOf(part.title),
          icon: 'lock-outline',
          tone: 'protect',
        });
    }

    const options = [...locks.values()];
    const lockOf =
      options.length > 1
        ? await choose({ title: words.whichPassword, options })
        : options.at(0)?.value;
    if (lockOf === null) return false;
    await mergeDocuments(library, doors, { title, lockOf });
    toast({ message: words.done(title), tone: 'success' });
    return true;
  };
}
