import { z } from 'zod';

import { folderOf, storedName } from '../documents/shelf';
import { idSchema, type DocumentRecord } from '../documents/types';
import { SIGNATURES, signatureSchema, type Signature } from '../markup/signatures';
import { choicesSchema } from '../preferences/preferences';

// Backup format 1, described in docs/import-and-backup.md.

export const BACKUP_FORMAT = 1;
export const BACKUP_TYPE = 'application/zip';
export const MANIFEST = 'flatleaf-backup.json';

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  createdAt: z.iso.datetime(),
  documents: z.array(idSchema),
  signatures: z.array(signatureSchema),
  settings: choicesSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Tracking {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export function recordEntryOf(id: string): string {
  return `${folderOf(id)}/record.json`;
}

export function signatureEntryOf({ id }: Signature): string {
  return `${SIGNATURES}/${id}.png`;
}

/** A document's files, whose paths are the same on the device and in an archive. */
export function fileEntriesOf({ id, files, lock }: DocumentRecord): string[] {
  return [...new Set(files)].map((path) => `${folderOf(id)}/${storedName(path, lock)}`);
}
