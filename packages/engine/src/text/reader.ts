import type { LanguageCode } from '@flatleaf/contract/languages';

import type { Bytes } from '../model/bytes';
import { EngineError } from '../model/failure';
import { importPart, type JobTools } from '../worker/job';
import type { LineReader, Model, ModelLoader } from './tesseract';

let loadModel: ModelLoader | undefined;
/** The last language read, and English once it has helped to set a page upright. */
const models = new Map<LanguageCode, Model>();

async function start(tools: JobTools): Promise<ModelLoader> {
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
  let model = models.get(language);
  if (!model) {
    for (const [held, { free }] of models) {
      if (held === 'eng' || language === 'eng') continue;
      free();
      models.delete(held);
    }
    loadModel ??= await start(tools);
    model = loadModel(language, await unzip(await loadPack())) ?? damaged();
    models.set(language, model);
  }
  return model.read;
}

export function openEnglishReader(tools: JobTools): Promise<LineReader> {
  return openReader('eng', () => tools.loadPart('english-pack'), tools);
}
