import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import { keyJobs } from '@flatleaf/engine/keys/jobs';
import type { Engine } from '@flatleaf/engine/client/types';
import type { EncodedImage } from '@flatleaf/engine/model/bytes';
import type { Word } from '@flatleaf/engine/model/words';

import type { Library, NewDocument } from '../../apps/mobile/lib/features/documents/library';
import { appendPage, attachRendering } from '../../apps/mobile/lib/features/documents/page';
import { attachText } from '../../apps/mobile/lib/features/documents/pageText';
import type { Page } from '../../apps/mobile/lib/features/documents/types';
import { makeSeal } from '../../apps/mobile/lib/features/protection/seal';
import { bootDevice } from './device';
import { flatPage } from './photos';

type Drawing = NonNullable<Parameters<typeof flatPage>[0]>;

export interface SamplePage extends Partial<Page> {
  drawing?: Drawing;
  /** Stored as if it had been recognised. */
  text?: string;
}

export interface SampleDocument extends NewDocument {
  /** The pages, or how many. */
  pages?: number | SamplePage[];
  password?: string;
}

/** The engine's one job that needs no browser. */
export const keyEngine = {
  run: (_: string, input: never) => keyJobs.stretchPassword(input),
} as Engine;

const images = new Map<string, EncodedImage>();

function imageOf(drawing: Drawing): EncodedImage {
  const key = JSON.stringify(drawing);
  if (!images.has(key))
    images.set(key, { ...flatPage({ ...drawing, format: 'jpeg' }), extension: 'jpg' });
  return images.get(key)!;
}

export function wordsOf(text: string): Word[] {
  return text.split(/\s+/).map((word, i) => ({
    text: word,
    box: { x: 0.1 + (i % 8) * 0.1, y: 0.1 + Math.floor(i / 8) * 0.02, w: 0.09, h: 0.015 },
    turn: 0,
    after: i % 8 === 7 ? '\n' : ' ',
  }));
}

/** Adds a document of ready, generated pages, and returns its id. The drawings repeat after ten. */
export async function addDocument(
  library: Library,
  { pages = 1, password, ...details }: SampleDocument = {},
): Promise<string> {
  const samples = typeof pages === 'number' ? Array<SamplePage>(pages).fill({}) : pages;
  const tools = { engine: keyEngine, cryptography: bootDevice().cryptography };
  const seal = password ? (await makeSeal(tools, password)).seal : null;
  return library.create({ seal, ...details }, async (draft) => {
    for (const [index, { drawing: given, text, ...settings }] of samples.entries()) {
      const drawing = { number: (index % 10) + 1, longEdge: 1200, ...given };
      const image = imageOf(drawing);
      const page = await appendPage(draft, image, { corners: FULL_FRAME, ...settings });
      if (settings.status && settings.status !== 'ready') continue;
      await attachRendering(draft, page, {
        page: image,
        thumbnail: imageOf({ ...drawing, longEdge: 400 }),
      });
      if (text) await attachText(draft, page, { language: 'eng', blocks: wordsOf(text) });
    }
  });
}
