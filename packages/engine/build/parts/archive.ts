import { bundled, type Part } from '../part';

export const archiveParts: Record<string, Part> = { zip: bundled('archive/zip.ts') };
