import type { ScanDocument } from '../lib/features/documents/types';
import { createRequiredContext } from './required';

/** The document behind the nearest `DocumentGate`: loaded, unlocked and kept current. */
export const [OpenDocumentContext, useOpenDocument] =
  createRequiredContext<ScanDocument>('OpenDocumentContext');
