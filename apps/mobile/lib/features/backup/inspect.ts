import type { OpenArchive } from '@flatleaf/engine/client/archive';
import { EngineError } from '@flatleaf/engine/model/failure';
import { z } from 'zod';

import { passwordHashRefOf } from '../documents/door';
import { pathsOf } from '../documents/page';
import { recordSchema, type DocumentRecord } from '../documents/types';
import { parseJson } from '../storage/json';
import {
  BACKUP_FORMAT,
  fileEntriesOf,
  MANIFEST,
  manifestSchema,
  recordEntryOf,
  signatureEntryOf,
  type Manifest,
} from './format';

export interface SoundBackup {
  manifest: Manifest;
  documents: { record: DocumentRecord; bytes: number }[];
  read: OpenArchive['read'];
}

/** A backup that was unpacked and zipped again has everything inside one more folder. */
function fromManifestFolder({ entries, read, check }: OpenArchive): OpenArchive {
  const manifest = entries.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`));
  if (!manifest) throw new EngineError('not-a-backup');
  const root = manifest.name.slice(0, -MANIFEST.length);
  return {
    entries: entries
      .filter(({ name }) => name.startsWith(root))
      .map(({ name, size }) => ({ name: name.slice(root.length), size })),
    read: (name) => read(root + name),
    check: (name) => check(root + name),
  };
}

async function readManifest({ read }: OpenArchive): Promise<Manifest> {
  const json = parseJson(z.looseObject({ format: z.number() }), await read(MANIFEST));
  if (json && json.format > BACKUP_FORMAT) throw new EngineError('backup-newer');
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw new EngineError('backup-damaged');
  return manifest;
}

/** Whether a record agrees with itself, and points at nothing of another document's. */
function isCoherent({
  id,
  lock,
  locked,
  passwordHashRef,
  pages,
  pageOrder,
  files,
}: DocumentRecord): boolean {
  if (locked !== (lock !== null) || passwordHashRef !== (lock && passwordHashRefOf(id)))
    return false;
  if (typeof pages === 'string') return locked;
  const listed = new Set(files);
  return (
    !locked &&
    pages.length > 0 &&
    pages.map((page) => page.id).join() === pageOrder.join() &&
    pages.every((page) => page.documentId === id && pathsOf(page).every((path) => listed.has(path)))
  );
}

/** Checks a whole archive and stores nothing, so that a bad one is refused before any change. */
export async function inspectBackup(
  opened: OpenArchive,
  onProgress: (fraction: number) => void,
): Promise<SoundBackup> {
  const archive = fromManifestFolder(opened);
  const manifest = await readManifest(archive);
  const idsByEntry = new Map(manifest.documents.map((id) => [recordEntryOf(id), id]));
  const sizes = new Map(archive.entries.map(({ name, size }) => [name, size]));
  const documents: SoundBackup['documents'] = [];

  for (const [index, { name }] of archive.entries.entries()) {
    onProgress(index / sizes.size);
    if (!idsByEntry.has(name)) {
      await archive.check(name);
      continue;
    }
    const record = parseJson(recordSchema, await archive.read(name));
    if (!record || record.id !== idsByEntry.get(name) || !isCoherent(record)) break;
    const bytes = fileEntriesOf(record).reduce(
      (total, path) => total + (sizes.get(path) ?? NaN),
      0,
    );
    if (Number.isNaN(bytes)) break;
    documents.push({ record, bytes });
  }
  const signed = manifest.signatures.every((signature) => sizes.has(signatureEntryOf(signature)));
  if (documents.length < idsByEntry.size || !signed) throw new EngineError('backup-damaged');
  return { manifest, documents, read: archive.read };
}
