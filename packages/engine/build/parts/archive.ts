import type { Part } from '../part';

export const archiveParts: Record<string, Part> = {};
