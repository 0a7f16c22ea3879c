import createCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';

import type { GreyRaster } from '../image/raster';

/** A word, and the columns of the line's picture that it spans. */
export interface Reading {
  text: string;
  left: number;
  right: number;
  /** From 0 to 100. */
  confidence: number;
}

/** Reads a picture of one level line of text. */
export type LineReader = (line: GreyRaster) => Reading[];

export interface Tesseract {
  /** Replaces the language. False if the data is not a model that Tesseract can use. */
  learn: (language: string, trainedData: Uint8Array) => boolean;
  read: LineReader;
}

const LSTM_ONLY = 1;
const WORD_LEVEL = '5';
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

function parseWords(table: string): Reading[] {
  return table.split('\n').flatMap((row) => {
    const [level, , , , , , left, , width, , confidence, text] = row.split('\t');
    if (level !== WORD_LEVEL || !text.trim()) return [];
    return { text: text.trim(), left: +left, right: +left + +width, confidence: +confidence };
  });
}

export async function startTesseract(wasmBinary: Uint8Array): Promise<Tesseract> {
  // Tesseract chatters on its error stream; real failures come back as return values.
  const { TessBaseAPI, FS } = await createCore({ wasmBinary, printErr: () => undefined });
  const api = new TessBaseAPI();
  return {
    learn(language, trainedData) {
      const file = `/${language}.traineddata`;
      api.End();
      FS.writeFile(file, trainedData);
      const status = api.Init('/', language, LSTM_ONLY);
      FS.unlink(file);
      for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);
      return status === 0;
    },
    read(line) {
      FS.writeFile('/input', toPgm(line));
      if (api.SetImageFile(1, 0) !== 0) throw new Error('Tesseract refused a line’s picture.');
      return parseWords(api.GetTSVText(0));
    },
  };
}
