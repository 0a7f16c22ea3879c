import { inBatches } from '../library/inBatches';
import type { Library } from './library';
import type { Door, Seal } from './types';

/**
 * A merge leaves its parts in the trash, where anyone could restore them. So a document's lock
 * also goes on whatever shares a page with it and is in the trash, or is `leaving` for it. A part
 * that has a password of its own keeps that.
 */
export async function lockCopies(
  library: Library,
  door: Door,
  seal: Seal,
  leaving: string[] = [],
): Promise<void> {
  const earlier = await door.seal();
  const pageIds = new Set((await library.details(door.id)).pageOrder);
  const candidates = (await library.list()).documents
    .filter(({ id, deletedAt }) => id !== door.id && (deletedAt !== null || leaving.includes(id)))
    .map(({ id }) => id);

  const copies = new Set<string>();
  await inBatches(candidates, async (id) => {
    // One that cannot be read cannot be opened either, and must not keep this one from its lock.
    const record = await library.details(id).catch(() => null);
    if (!record || (record.lock && record.lock.id !== earlier?.lock.id)) return;
    if (record.pageOrder.some((pageId) => pageIds.has(pageId))) copies.add(id);
  });
  for (const id of candidates.filter((each) => copies.has(each))) {
    await library.open(id, earlier).edit((draft) => void (draft.seal = seal), { quietly: true });
  }
}
