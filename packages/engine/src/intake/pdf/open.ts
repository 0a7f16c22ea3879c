import { toByteArray } from 'base64-js';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Bytes } from '../../model/bytes';
import type { RangedFile } from '../../model/intake';
import type { JobTools } from '../../worker/job';
import { CanvasFactory, FilterFactory } from './canvases';

const RANGE_BYTES = 256 * 1024;
const verbosity = VerbosityLevel.ERRORS;

/** Serves pdf.js its fonts, character maps and decoders from the app's own parts. */
function localData({ loadPart }: JobTools): object {
  let characterMaps: Promise<Record<string, string>> | undefined;
  const parse = (json: Bytes): Record<string, string> =>
    JSON.parse(new TextDecoder().decode(json)) as Record<string, string>;

  return class {
    async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
      if (kind !== 'cMapUrl') return loadPart(`pdfjs-${filename.split('.')[0]}`);
      characterMaps ??= loadPart('pdfjs-cmaps').then(parse);
      return toByteArray((await characterMaps)[filename]);
    }
  };
}

/**
 * Opens a PDF for the length of `use`. It is parsed in a worker of its own, which overlaps with
 * drawing and takes all of the file's memory with it when it ends.
 */
export async function withPdf(
  { size, read }: RangedFile,
  password: string | undefined,
  tools: JobTools,
  use: (pdf: PDFDocumentProxy) => Promise<void>,
): Promise<void> {
  const code = new Blob([await tools.loadPart('pdfjs-parser')], { type: 'text/javascript' });
  const address = URL.createObjectURL(code);
  const port = new Worker(address);
  const range = new PDFDataRangeTransport(size, null);

  // pdf.js would wait for ever on a range that cannot be read, or on a parser that has died.
  const broken = new Promise<never>((_, reject) => {
    port.onerror = (event) => {
      event.preventDefault();
      reject(new Error(event.message));
    };
    range.requestDataRange = (offset, end) =>
      void read({ offset, length: end - offset })
        .then((bytes) => range.onDataRange(offset, bytes))
        .catch(reject);
  });

  try {
    const { promise } = getDocument({
      range,
      password,
      verbosity,
      worker: PDFWorker.create({ port, verbosity }),
      rangeChunkSize: RANGE_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      disableFontFace: true,
      isEvalSupported: false,
      CanvasFactory,
      FilterFactory,
      BinaryDataFactory: localData(tools),
    });
    await Promise.race([promise.then(use), broken]);
  } finally {
    port.terminate();
    URL.revokeObjectURL(address);
  }
}
