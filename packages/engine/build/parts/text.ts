import { bundled, copied, type Part } from '../part';

export const textParts: Record<string, Part> = {
  // The loader names Node's modules in a branch that no browser takes.
  tesseract: bundled('text/tesseract.ts', { external: ['fs', 'crypto'] }),
  'tesseract-wasm': copied('tesseract.js-core/tesseract-core-simd-lstm.wasm'),
  'english-pack': copied('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
};
