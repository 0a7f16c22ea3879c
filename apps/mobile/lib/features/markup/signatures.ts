import type { Engine } from '@flatleaf/engine/client/types';
import type { Bytes } from '@flatleaf/engine/model/bytes';
import type { Drawing } from '@flatleaf/engine/model/marks';
import { z } from 'zod';

import { strings } from '../../i18n';
import type { Device } from '../documents/library';
import { checkedTitle } from '../documents/title';
import { idSchema, STORED_FORMAT } from '../documents/types';
import {
  readNewestRevision,
  revisionName,
  revisionNumbers,
  writeRevision,
} from '../storage/revisions';

export const SIGNATURES = 'signatures';
const SIGNATURE_PNG = 'drawing.png';

export const signatureSchema = z.object({
  format: z.literal(STORED_FORMAT),
  id: idSchema,
  name: z.string(),
  /** The ink's outline as a filled SVG path, trimmed, in a box `DRAWING_WIDTH` wide. */
  strokesSvgPath: z.string(),
  /** Height over width of that box. */
  aspect: z.number(),
  colour: z.string(),
  pngPath: z.literal(SIGNATURE_PNG),
  createdAt: z.iso.datetime(),
});
export type Signature = z.infer<typeof signatureSchema>;

type Store = Pick<Device, 'files' | 'coordinator'>;

const folderOf = (id: string): string => `${SIGNATURES}/${id}`;

async function find({ files }: Store, id: string): Promise<Signature | undefined> {
  return (await readNewestRevision(files, folderOf(id), signatureSchema))?.value;
}

async function change<Result>(
  { coordinator }: Store,
  work: () => Promise<Result>,
): Promise<Result> {
  const result = await coordinator.exclusively(SIGNATURES, work);
  coordinator.announce(SIGNATURES, '');
  return result;
}

/** Oldest first. */
export async function listSignatures(store: Store): Promise<Signature[]> {
  const found = await Promise.all(
    (await store.files.list(SIGNATURES)).map((id) => find(store, id)),
  );
  return found.flatMap((one) => one ?? []).sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
}

export function readSignaturePng({ files }: Store, { id, pngPath }: Signature): Promise<Bytes> {
  return files.read(`${folderOf(id)}/${pngPath}`);
}

/** False, and no change, when a signature of this id is there already. */
export function addSignature(store: Store, signature: Signature, png: Bytes): Promise<boolean> {
  return change(store, async () => {
    if (await find(store, signature.id)) return false;
    const folder = folderOf(signature.id);
    await store.files.remove(folder);
    await store.files.write(`${folder}/${signature.pngPath}`, png);
    await writeRevision(store.files, folder, signatureSchema.parse(signature));
    return true;
  });
}

/** Stores a drawing under the first numbered name that is free. */
export async function createSignature(
  store: Store & Pick<Device, 'cryptography'> & { engine: Engine },
  { path, aspect }: Drawing,
  colour: string,
): Promise<Signature> {
  const { defaultName } = strings.markup.signatures;
  const taken = new Set((await listSignatures(store)).map(({ name }) => name));
  let number = 1;
  while (taken.has(defaultName(number))) number++;

  const signature: Signature = {
    format: STORED_FORMAT,
    id: store.cryptography.uuid(),
    name: defaultName(number),
    strokesSvgPath: path,
    aspect,
    colour,
    pngPath: SIGNATURE_PNG,
    createdAt: new Date().toISOString(),
  };
  const png = await store.engine.run('renderSignature', { path, aspect, colour });
  await addSignature(store, signature, png.bytes);
  return signature;
}

export function renameSignature(store: Store, id: string, typed: string): Promise<void> {
  return change(store, async () => {
    const signature = await find(store, id);
    if (signature)
      await writeRevision(store.files, folderOf(id), { ...signature, name: checkedTitle(typed) });
  });
}

/** Pages that are signed with it keep their own copy of the drawing. */
export function deleteSignature(store: Store, id: string): Promise<void> {
  return change(store, async () => {
    const folder = folderOf(id);
    // The record goes first, so that it never names a picture that is gone.
    for (const number of revisionNumbers(await store.files.list(folder))) {
      await store.files.remove(`${folder}/${revisionName(number)}`);
    }
    await store.files.remove(folder);
  });
}
