import { writeArchive, type AddEntry } from '@flatleaf/engine/client/archive';
import type { Bytes } from '@flatleaf/engine/model/bytes';

import type { Library } from '../documents/library';
import { folderOf } from '../documents/shelf';
import { listSignatures, readSignaturePng } from '../markup/signatures';
import { choicesSchema } from '../preferences/preferences';
import type { Services } from '../services';
import { encodeJson } from '../storage/json';
import { UnreadableRecordError } from '../storage/revisions';
import {
  BACKUP_FORMAT,
  fileEntriesOf,
  MANIFEST,
  recordEntryOf,
  signatureEntryOf,
  type Manifest,
  type Tracking,
} from './format';

export interface BackupReport {
  saved: number;
  /** Documents left out because their record or one of their files cannot be read. */
  damaged: number;
}

type Outcome = 'saved' | 'deleted' | 'damaged';

/** Copies a document as it is stored, so a locked one stays encrypted and needs no key. */
async function addDocument({ shelf, files }: Library, id: string, add: AddEntry): Promise<Outcome> {
  try {
    return await shelf.hold(id, async (current) => {
      if (!current) return 'deleted';
      const folder = folderOf(id);
      const present = new Set((await files.list(folder)).map((name) => `${folder}/${name}`));
      const paths = fileEntriesOf(current.value);
      if (!paths.every((path) => present.has(path))) return 'damaged';
      await add(recordEntryOf(id), encodeJson(current.value));
      for (const path of paths) await add(path, await files.read(path));
      return 'saved';
    });
  } catch (error) {
    if (error instanceof UnreadableRecordError) return 'damaged';
    throw error;
  }
}

/** Streams an archive of everything but the trash into `write`. */
export async function writeBackup(
  services: Services,
  write: (bytes: Bytes) => Promise<void>,
  { signal, onProgress }: Tracking = {},
): Promise<BackupReport> {
  const { engine, library, preferences } = services;
  const { documents, unreadable } = await library.list();
  const wanted = documents.filter(({ deletedAt }) => deletedAt === null);
  const entryCount = wanted.reduce((total, { fileCount }) => total + fileCount + 1, 1);
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    createdAt: new Date().toISOString(),
    documents: [],
    signatures: await listSignatures(services),
    settings: choicesSchema.parse(await preferences.read()),
  };
  let damaged = unreadable.length;
  let added = 0;

  async function fill(addEntry: AddEntry): Promise<void> {
    const add: AddEntry = async (name, bytes) => {
      await addEntry(name, bytes);
      onProgress?.(Math.min(1, ++added / entryCount));
    };
    for (const { id } of wanted) {
      const outcome = await addDocument(library, id, add);
      if (outcome === 'saved') manifest.documents.push(id);
      if (outcome === 'damaged') damaged++;
    }
    for (const signature of manifest.signatures) {
      await add(signatureEntryOf(signature), await readSignaturePng(services, signature));
    }
    await add(MANIFEST, encodeJson(manifest));
  }

  await writeArchive(engine, write, fill, signal);
  return { saved: manifest.documents.length, damaged };
}
