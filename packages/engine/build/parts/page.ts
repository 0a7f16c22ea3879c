import type { Part } from '../part';

export const pageParts: Record<string, Part> = {};
