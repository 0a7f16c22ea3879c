import type { LanguageCode } from '@flatleaf/contract/languages';
import { isCancellation, stopIfCancelled } from '@flatleaf/engine/model/failure';

import { StorageFullError } from '../../platform/files/types';
import { logFault } from '../../platform/log';
import { keptDocuments } from '../library/browse';
import type { Services } from '../services';
import { installedPacks } from './packs';
import { saveTranscript, transcribe } from './page';

/** Reads the pages that nobody has asked to be read: one at a time, and behind all other work. */
export class UnreadPages {
  /** Pages that are not tried again until the next start. */
  private readonly failed = new Set<string>();

  constructor(private readonly parts: Pick<Services, 'engine' | 'files' | 'library'>) {}

  /** Newest document first. It skips the locked and the trashed, and downloads nothing. */
  async readAll(deviceLanguage: LanguageCode, signal: AbortSignal): Promise<void> {
    const { documents } = await this.parts.library.list();
    const due = documents.filter(({ unreadPages, pendingPages }) => unreadPages && !pendingPages);
    for (const { id } of keptDocuments(due, 'newest')) {
      do stopIfCancelled(signal);
      while (await this.readNext(id, deviceLanguage, signal));
    }
  }

  private async readNext(
    id: string,
    fallback: LanguageCode,
    signal: AbortSignal,
  ): Promise<boolean> {
    const { library } = this.parts;
    const { ocrLanguage, locked, deletedAt } = await library.details(id);
    const language = ocrLanguage ?? fallback;
    if (locked || deletedAt || !(await installedPacks(this.parts)).includes(language)) return false;

    const door = library.open(id);
    const page = (await door.load()).pages.find(
      (each) => each.status === 'ready' && !each.textPath && !this.failed.has(each.id),
    );
    if (!page) return false;
    try {
      const options = { lane: 'background', signal } as const;
      await saveTranscript(door, await transcribe(this.parts, door, page, language, options));
    } catch (error) {
      if (isCancellation(error)) throw error;
      this.failed.add(page.id);
      if (error instanceof StorageFullError) throw error;
      logFault(error);
    }
    return true;
  }
}
