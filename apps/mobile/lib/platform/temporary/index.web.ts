import { cryptography } from '../cryptography';
import { StorageFullError } from '../files/types';
import { createTemporaryFiles } from './lifetime';
import type { TemporaryFile, TemporaryFolders } from './types';

async function openRoot(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('outgoing', { create: true });
}

async function handleOf(
  { folder, name }: TemporaryFile,
  create: boolean,
): Promise<FileSystemFileHandle> {
  const parent = await (await openRoot()).getDirectoryHandle(folder, { create });
  return parent.getFileHandle(name, { create });
}

/** The file stays on the disk; this only points at it. */
export async function browserFileOf(file: TemporaryFile): Promise<File> {
  return new File([await (await handleOf(file, false)).getFile()], file.name, { type: file.type });
}

const folders: TemporaryFolders = {
  async write(file, fill) {
    let stream: FileSystemWritableFileStream | undefined;
    try {
      stream = await (await handleOf(file, true)).createWritable();
      await fill(stream.write.bind(stream));
      await stream.close();
    } catch (cause) {
      await stream?.abort();
      if ((cause as Error).name !== 'QuotaExceededError') throw cause;
      throw new StorageFullError('The browser has no more room for this site.', { cause });
    }
  },
  async remove(folder) {
    try {
      await (await openRoot()).removeEntry(folder, { recursive: true });
    } catch (error) {
      if ((error as Error).name !== 'NotFoundError') throw error;
    }
  },
  // A lock, so that other tabs see the folder as held too.
  hold: async (folder, work) => await navigator.locks.request(folder, work),
  async listIdle() {
    const all: string[] = [];
    for await (const folder of (await openRoot()).keys()) all.push(folder);
    const { held = [] } = await navigator.locks.query();
    return all.filter((folder) => !held.some(({ name }) => name === folder));
  },
};

export const temporaryFiles = createTemporaryFiles(folders, cryptography.uuid);
