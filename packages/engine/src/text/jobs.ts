import type { LanguageCode } from '@flatleaf/contract/languages';

import { type GreyRaster, longEdgeOf, withLongEdge } from '../image/raster';
import type { Bytes } from '../model/bytes';
import type { Rotation } from '../model/plane';
import type { Sheet, Shot } from '../model/sheet';
import type { Word } from '../model/words';
import { type Layout, withLayout } from '../page/layout';
import { greyPage } from '../page/looks';
import type { Job, JobTools } from '../worker/job';
import { readPage } from './read';
import { openEnglishReader, openReader } from './reader';
import { uprightTurn } from './upright';

// Limits on area, not on an edge, so that a long receipt keeps its detail.
const READING_PIXELS = 6e6;
const GLANCE_PIXELS = 2e6;

interface RecogniseInput {
  sheet: Sheet;
  language: LanguageCode;
  /** Gives the gzipped traineddata. Not called for English, nor by a worker that holds it already. */
  loadPack: () => Promise<Bytes>;
}

function greyWithin(layout: Layout, pixels: number): GreyRaster {
  const { size } = layout;
  const scale = Math.min(1, Math.sqrt(pixels / (size.width * size.height)));
  return greyPage(layout, withLongEdge(size, longEdgeOf(size) * scale));
}

/** A page's words in reading order, whatever its filter and marks. Fails with `damaged-pack`. */
async function recognise(
  { sheet, language, loadPack }: RecogniseInput,
  tools: JobTools,
): Promise<Word[]> {
  const read = await (language === 'eng'
    ? openEnglishReader(tools)
    : openReader(language, loadPack, tools));
  const page = await withLayout(sheet, (layout) => greyWithin(layout, READING_PIXELS));
  return readPage(page, sheet.rotation, read, tools.progress);
}

/** The turn that sets a page upright, or 0 when unsure. */
async function findUpright({ shot }: { shot: Shot }, tools: JobTools): Promise<Rotation> {
  const sheet = { front: shot, back: null, physicalSize: null };
  const page = await withLayout(sheet, (layout) => greyWithin(layout, GLANCE_PIXELS));
  return uprightTurn(page, () => openEnglishReader(tools));
}

export const textJobs = { recognise, findUpright } satisfies Record<string, Job>;
