import { EngineError } from '@flatleaf/engine/model/failure';

import { engineFailures, strings } from '../i18n';
import { StorageFullError } from '../platform/files/types';
import { PlainError } from './errors';
import { UnreadableRecordError } from './storage/revisions';

/** The sentence that tells the user what went wrong. */
export function explain(error: unknown): string {
  if (error instanceof PlainError) return error.message;
  if (error instanceof StorageFullError) return strings.storage.full;
  if (error instanceof UnreadableRecordError) return strings.storage.unreadable;
  const known = error instanceof EngineError ? engineFailures[error.code] : undefined;
  return (
    known ?? strings.storage.unexpected(error instanceof Error ? error.message : String(error))
  );
}
