import type { Part } from '../part';

export const intakeParts: Record<string, Part> = {};
