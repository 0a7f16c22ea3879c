import { EngineError, toFailure } from '../model/failure';
import { IMPORT_LIMITS, type ImportedPage, type RangedFile } from '../model/intake';
import { importPart, type JobTools } from '../worker/job';

export interface PdfReading extends RangedFile {
  password?: string;
  /** The index of the page to read next, or null to finish. Two jobs can so share one file. */
  choosePage: (pageCount: number) => number | null | Promise<number | null>;
  /** Takes the page that was chosen last. */
  takePage: (page: ImportedPage) => void | Promise<void>;
}

/** Mail gateways and web servers leave stray bytes at both ends of a file. */
const END_BYTES = 8192;

/** pdf.js makes what it can of a cut-off file, and would drop the missing pages without a word. */
async function checkEnds({ size, read }: RangedFile): Promise<void> {
  const length = Math.min(size, END_BYTES);
  const textAt = async (offset: number): Promise<string> =>
    new TextDecoder('latin1').decode(await read({ offset, length }));
  const [head, tail] = await Promise.all([textAt(0), textAt(size - length)]);
  if (!head.includes('%PDF-')) throw new EngineError('not-a-pdf');
  const ending = tail.slice(Math.max(0, tail.lastIndexOf('endobj'), tail.lastIndexOf(' 0 obj')));
  if (!/trailer|startxref|%%EOF|^[\s\0]*$/.test(ending)) throw new EngineError('pdf-damaged');
}

function explain(error: unknown, password: string | undefined): EngineError {
  if (error instanceof EngineError) return error;
  if (error instanceof Error && error.name === 'PasswordException') {
    return new EngineError(password ? 'pdf-wrong-password' : 'pdf-needs-password');
  }
  return new EngineError('pdf-damaged', toFailure(error).message);
}

/** Draws a PDF's pages at HD, one at a time, with the words that it already has. */
export async function readPdf(reading: PdfReading, tools: JobTools): Promise<void> {
  const { size, password, choosePage, takePage } = reading;
  if (size === 0) throw new EngineError('file-empty');
  if (size > IMPORT_LIMITS.pdfBytes) throw new EngineError('pdf-too-large');
  await checkEnds(reading);

  const reader = await importPart<typeof import('./pdf/reader')>('pdfjs-reader', tools);
  const advances = new Map<string, number>();
  try {
    await reader.withPdf(reading, password, tools, async (pdf) => {
      if (pdf.numPages === 0) throw new EngineError('pdf-damaged');
      if (pdf.numPages > IMPORT_LIMITS.pdfPages) throw new EngineError('pdf-too-many-pages');
      for (let index; (index = await choosePage(pdf.numPages)) !== null;) {
        await takePage(await reader.readPage(await pdf.getPage(index + 1), advances));
      }
    });
  } catch (error) {
    throw explain(error, password);
  }
}
