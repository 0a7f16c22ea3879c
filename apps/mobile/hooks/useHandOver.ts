import { usePrompts } from '../context/PromptsContext';
import { strings } from '../lib/i18n';
import { outlets } from '../lib/platform/outlets';
import type { Outlet } from '../lib/platform/outlets/types';
import { temporaryFiles } from '../lib/platform/temporary';
import type { AddFile, TemporaryFile } from '../lib/platform/temporary/types';

type HandOver = (
  outlet: Outlet,
  make: (add: AddFile) => Promise<TemporaryFile | TemporaryFile[]>,
) => Promise<boolean>;

/**
 * Writes temporary files, then shares, saves or prints them and says where they went. Resolves to
 * false when the user is known to have backed out.
 */
export function useHandOver(): HandOver {
  const { confirm, toast } = usePrompts();
  const { ready, readyMessage, share } = strings.export;
  const askForTap = (): Promise<boolean> =>
    confirm({ title: ready, message: readyMessage, action: share });

  return (outlet, make) =>
    temporaryFiles.during(async (add) => {
      const files = [await make(add)].flat();
      const outcome = await outlets[outlet](files, askForTap);
      if (outcome === 'downloaded' || outcome === 'savedToPhotos') {
        toast({ message: strings.export[outcome](files.map(({ name }) => name)), tone: 'success' });
      }
      return outcome !== 'cancelled';
    });
}
