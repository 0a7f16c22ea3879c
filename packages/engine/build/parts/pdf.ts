import type { Part } from '../part';

export const pdfParts: Record<string, Part> = {};
