import type { Bytes } from './bytes';
import type { RangedFile } from './intake';

/**
 * How a job works through the app's requests one at a time. It calls this with nothing when it
 * starts, then with the reply to each request, and gets the next request or null to finish.
 */
export type Exchange<Request, Reply> = (last?: { reply: Reply }) => Promise<Request | null>;

export interface ArchiveWriting {
  exchange: Exchange<{ name: string; bytes: Bytes }, null>;
  write: (bytes: Bytes) => Promise<void>;
}

export interface ArchiveEntry {
  name: string;
  size: number;
}

export interface ArchiveReading extends RangedFile {
  /** Hears of the archive's files, in their order, before the first exchange. */
  onOpen: (entries: ArchiveEntry[]) => void | Promise<void>;
  /** Every entry asked for is held against its checksum; only with `keep` do its bytes come back. */
  exchange: Exchange<{ name: string; keep: boolean }, Bytes>;
}
