import type { Engine } from '@flatleaf/engine/client/types';
import { stopIfCancelled } from '@flatleaf/engine/model/failure';
import { QUALITIES, type Quality } from '@flatleaf/engine/model/sheet';

import type { Library } from '../documents/library';
import { filterChoiceOf, sheetOf } from '../documents/page';
import type { Page } from '../documents/types';
import type { Preferences } from '../preferences/preferences';
import { writePagesAsPdf } from './documentPdf';

const LEGIBLE_SHORT_EDGE = 600;

export interface Encoding {
  format: Preferences['defaultFormat'];
  quality: Quality;
}

/** For each filter, the bytes that a square page would take. */
export type Densities = Record<string, number>;

/** The short edge over the long one. Long edges are all equal, so it also compares areas. */
function squareness({ widthPx, heightPx }: Page): number {
  return Math.min(widthPx, heightPx) / Math.max(widthPx, heightPx);
}

export function deservesHd(pages: Page[], quality: Quality): boolean {
  const tooNarrow = (page: Page): boolean =>
    squareness(page) * QUALITIES[quality].longEdge < LEGIBLE_SHORT_EDGE;
  return quality !== 'hd' && pages.some(tooNarrow);
}

/** Really exports one page of each filter, since sizes differ tenfold with what is on the paper. */
export async function sampleDensities(
  { engine, library }: { engine: Engine; library: Library },
  pages: Page[],
  { format, quality }: Encoding,
  signal: AbortSignal,
): Promise<Densities> {
  const densities: Densities = {};
  // No signal: cancelling a job can cost the warm worker that the export itself is about to need.
  const options = { lane: 'background' } as const;
  for (const filter of new Set(pages.map(filterChoiceOf))) {
    stopIfCancelled(signal);
    const alike = pages.filter((page) => filterChoiceOf(page) === filter);
    const page = alike[alike.length >> 1];
    const door = library.open(page.documentId);
    let bytes = 0;
    if (format === 'jpeg') {
      const input = { sheet: await sheetOf(door, page), quality, footer: null };
      bytes = (await engine.run('exportJpeg', input, options)).bytes.length;
    } else {
      const plain = {
        title: '',
        paper: 'a4',
        layout: 'fitted',
        footer: null,
        password: null,
      } as const;
      const write = ({ length }: Uint8Array): number => (bytes += length);
      await writePagesAsPdf(engine, [{ door, page }], { ...plain, quality, write }, options);
    }
    densities[filter] = bytes / squareness(page);
  }
  return densities;
}

export function estimateBytes(pages: Page[], densities: Densities): number {
  return pages.reduce(
    (sum, page) => sum + squareness(page) * (densities[filterChoiceOf(page)] ?? 0),
    0,
  );
}
