import type { LanguageCode } from '@flatleaf/contract/languages';

import type { Bytes } from '../model/bytes';
import { EngineError } from '../model/failure';
import { importPart, type JobTools } from '../worker/job';
import type { LineReader, Tesseract } from './tesseract';

// A worker keeps one Tesseract, which holds one language.
let tesseract: Tesseract | undefined;
let held: LanguageCode | undefined;

async function start(tools: JobTools): Promise<Tesseract> {
  const { startTesseract } = await importPart<typeof import('./tesseract')>('tesseract', tools);
  return startTesseract(await tools.loadPart('tesseract-wasm'));
}

function damaged(): never {
  throw new EngineError('damaged-pack', 'The language pack is damaged.');
}

async function unzip(pack: Bytes): Promise<Bytes> {
  const stream = new Blob([pack]).stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer().catch(damaged));
}

export async function openReader(
  language: LanguageCode,
  loadPack: () => Promise<Bytes>,
  tools: JobTools,
): Promise<LineReader> {
  tesseract ??= await start(tools);
  if (held !== language) {
    const trainedData = await unzip(await loadPack());
    held = undefined;
    if (!tesseract.learn(language, trainedData)) damaged();
    held = language;
  }
  return tesseract.read;
}

export function openEnglishReader(tools: JobTools): Promise<LineReader> {
  return openReader('eng', () => tools.loadPart('english-pack'), tools);
}
