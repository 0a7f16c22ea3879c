import type { Part } from '../part';

export const textParts: Record<string, Part> = {};
