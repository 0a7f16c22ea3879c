import { StorageFullError, type FileStore } from '../../platform/files/types';

// Deleting starts with writing a record, which a full disk refuses. So some room is kept for it.

const FOLDER = 'reserve';
const RESERVE_BYTES = 2_000_000;

export async function keepReserve(files: FileStore): Promise<void> {
  if ((await files.list(FOLDER)).length > 0) return;
  if ((await files.freeBytes()) < 2 * RESERVE_BYTES) return;
  await files.write(`${FOLDER}/room`, new Uint8Array(RESERVE_BYTES));
}

/** Runs a step of deleting; on a full disk it gives up the reserve and tries once more. */
export async function evenWhenFull<Result>(
  files: FileStore,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    await files.remove(FOLDER);
    return step();
  }
}
