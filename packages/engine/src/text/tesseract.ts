import createCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';

import type { GreyRaster } from '../image/raster';
import { sumOf } from './statistics';

/** A word, and the columns of the line's picture that it spans. */
export interface Reading {
  text: string;
  left: number;
  right: number;
  /** The mean probability of its letters. */
  confidence: number;
}

/** Reads a picture of one level line of text. */
export type LineReader = (line: GreyRaster) => Reading[];

export interface Model {
  read: LineReader;
  free: () => void;
}

/** Null if the data is not a model that Tesseract can use. */
export type ModelLoader = (language: string, trainedData: Uint8Array) => Model | null;

const LSTM_ONLY = 1;
const SETTINGS = {
  // "Raw line": the picture goes to the network as it is, with no layout analysis.
  tessedit_pageseg_mode: '13',
  tessedit_do_invert: '0',
  user_defined_dpi: '300',
};

function toPgm({ width, height, data }: GreyRaster): Uint8Array {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}

interface Report {
  blocks: { paragraphs: { lines: { words: ReportedWord[] }[] }[] }[];
}

interface ReportedWord {
  text: string;
  bbox: { x0: number; x1: number };
  symbols: { confidence: number }[];
}

/** Tesseract reports five times the logarithm, with 99 for certain. */
function probabilityOf({ confidence }: { confidence: number }): number {
  return Math.exp((confidence - 99) / 5);
}

function wordsOf({ blocks }: Report): Reading[] {
  return blocks
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .filter(({ text }) => text.trim())
    .map(({ text, bbox, symbols }) => ({
      text: text.trim(),
      left: bbox.x0,
      right: bbox.x1,
      confidence: sumOf(symbols, probabilityOf) / symbols.length,
    }));
}

export async function startTesseract(wasmBinary: Uint8Array): Promise<ModelLoader> {
  // Tesseract chatters on its error stream; real failures come back as return values.
  const { TessBaseAPI, FS, destroy } = await createCore({ wasmBinary, printErr: () => undefined });
  return (language, trainedData) => {
    const api = new TessBaseAPI();
    const file = `/${language}.traineddata`;
    FS.writeFile(file, trainedData);
    const status = api.Init('/', language, LSTM_ONLY);
    FS.unlink(file);
    if (status !== 0) {
      destroy(api);
      return null;
    }

    for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);
    return {
      read(line) {
        FS.writeFile('/input', toPgm(line));
        if (api.SetImageFile(1, 0) !== 0 || api.Recognize(null) !== 0) {
          throw new Error('Tesseract could not take a line’s picture.');
        }
        return wordsOf(JSON.parse(api.GetJSONText()) as Report);
      },
      free: () => destroy(api),
    };
  };
}
