import { millisecondsInDay } from 'date-fns/constants';

import { logFault } from '../../platform/log';
import { evenWhenFull, keepReserve } from '../storage/reserve';
import type { Library } from './library';
import type { DocumentDetails } from './types';

export const TRASH_DAYS = 30;

type Due = (document: Pick<DocumentDetails, 'deletedAt'>) => boolean;

const inTrash: Due = ({ deletedAt }) => deletedAt !== null;
const expired: Due = ({ deletedAt }) => deletedAt !== null && daysLeft(deletedAt) === 0;

/** Whole or started days until the purge. */
export function daysLeft(deletedAt: string): number {
  const passed = Math.max(0, Date.now() - Date.parse(deletedAt)) / millisecondsInDay;
  return Math.max(0, Math.ceil(TRASH_DAYS - passed));
}

export function moveToTrash(library: Library, id: string): Promise<void> {
  return evenWhenFull(library.files, () =>
    library.describe(id, { deletedAt: new Date().toISOString() }),
  );
}

export function restoreFromTrash(library: Library, id: string): Promise<void> {
  return library.describe(id, { deletedAt: null });
}

/** Leaves alone a document that has been restored meanwhile. */
export function deleteForGood(library: Library, id: string): Promise<void> {
  return destroyWhere(library, inTrash, id);
}

export function purgeTrash(library: Library): Promise<void> {
  return destroyWhere(library, expired);
}

async function destroyWhere(library: Library, due: Due, only?: string): Promise<void> {
  const ids = only ? [only] : (await library.list()).documents.filter(due).map(({ id }) => id);
  for (const id of ids) await library.shelf.destroy(id, due);
  await keepReserve(library.files).catch(logFault);
}
