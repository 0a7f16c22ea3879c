import { readArchive, type OpenArchive } from '@flatleaf/engine/client/archive';
import type { RangedFile } from '@flatleaf/engine/model/intake';

import { StorageFullError } from '../../platform/files/types';
import { restoreFromTrash } from '../documents/trash';
import { addSignature } from '../markup/signatures';
import type { Services } from '../services';
import { fileEntriesOf, signatureEntryOf, type Tracking } from './format';
import { inspectBackup } from './inspect';

export interface RestoreReport {
  restored: number;
  alreadyHere: number;
  /** Documents whose place is taken by a copy that cannot be read. */
  blocked: number;
}

/** The part of the progress bar that checking the archive takes. */
const CHECKING = 0.3;

/**
 * Adds what the device lacks and replaces no document. Each one arrives whole or not at all, so
 * after a cancel or a crash a second run finishes the job. Files are stored under names taken from
 * checked records, never from the archive's own.
 */
export function restoreLibrary(
  services: Services,
  file: RangedFile,
  { signal, onProgress }: Tracking = {},
): Promise<RestoreReport> {
  const { engine, library, files, preferences } = services;

  async function restore(archive: OpenArchive): Promise<RestoreReport> {
    const { manifest, documents, read } = await inspectBackup(archive, (part) =>
      onProgress?.(part * CHECKING),
    );
    const inBackup = new Set(manifest.documents);
    const listing = await library.list();
    const here = listing.documents.filter(({ id }) => inBackup.has(id));
    const blocked = listing.unreadable.filter((id) => inBackup.has(id));
    const taken = new Set([...here.map(({ id }) => id), ...blocked]);
    const absent = documents.filter(({ record }) => !taken.has(record.id));
    const needed = absent.reduce((total, { bytes }) => total + bytes, 0);
    if (needed > (await files.freeBytes())) throw new StorageFullError();

    let written = 0;
    for (const { record } of absent) {
      await library.shelf.commit(record.id, async (current) => {
        if (current) return null;
        for (const path of fileEntriesOf(record)) {
          const bytes = await read(path);
          await files.write(path, bytes);
          written += bytes.length;
          onProgress?.(CHECKING + ((1 - CHECKING) * written) / needed);
        }
        return record;
      });
    }
    // Left in the trash, these would be purged while the user believes them restored.
    const trashed = here.filter(({ deletedAt }) => deletedAt !== null);
    for (const { id } of trashed) await restoreFromTrash(library, id);
    for (const signature of manifest.signatures) {
      await addSignature(services, signature, await read(signatureEntryOf(signature)));
    }
    await preferences.update((now) => ({ ...now, ...manifest.settings }));

    return {
      restored: absent.length + trashed.length,
      alreadyHere: here.length - trashed.length,
      blocked: blocked.length,
    };
  }

  return readArchive(engine, file, restore, signal);
}
