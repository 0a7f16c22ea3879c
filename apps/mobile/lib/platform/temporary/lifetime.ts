import { logFault } from '../log';
import type { TemporaryFiles, TemporaryFolders } from './types';

/** A download, Android's print dialog and a receiving app all read a file after it is handed over. */
export const LINGER_MS = 5 * 60_000;

export function createTemporaryFiles(
  folders: TemporaryFolders,
  newId: () => string,
): TemporaryFiles {
  return {
    async during(work) {
      const folder = newId();
      const remove = (): Promise<void> => folders.remove(folder).catch(logFault);
      try {
        const result = await folders.hold(folder, () =>
          work(async (name, type, fill) => {
            const file = { folder, name, type };
            await folders.write(file, fill);
            return file;
          }),
        );
        setTimeout(() => void remove(), LINGER_MS);
        return result;
      } catch (error) {
        await remove();
        throw error;
      }
    },
    async sweep() {
      await Promise.all((await folders.listIdle()).map(folders.remove));
    },
  };
}
