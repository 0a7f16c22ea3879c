import { bundled, type Part } from '../part';

export const pdfParts: Record<string, Part> = { 'pdf-writer': bundled('pdf/writer.ts') };
