import type { LanguageCode } from '@flatleaf/contract/languages';
import { LONG_JOB_WORKERS } from '@flatleaf/engine/client/engine';
import { makeInOrder } from '@flatleaf/engine/client/in-order';
import { z } from 'zod';

import type { Device } from '../documents/library';
import { readPageText } from '../documents/pageText';
import type { Door, Page } from '../documents/types';
import { finishedPages } from '../export/documentPdf';
import { afterRecognition } from '../premium/standing';
import type { Services } from '../services';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { saveTranscript, transcribe, type Transcript } from './page';
import { openRunSchema, stateOf, type OpenRun, type Plan } from './plan';

/** By document id. */
export type OpenRuns = StoredValue<Partial<Record<string, OpenRun>>>;

export function createOpenRuns(device: Device): OpenRuns {
  const schema = z.record(z.string(), openRunSchema.optional());
  return createStoredValue(device, 'recognition.runs', schema, {});
}

/** Leaves out the pages that have the exact text of an imported PDF. */
export async function withoutPdfText(door: Door, pages: Page[]): Promise<Page[]> {
  const others: Page[] = [];
  for (const page of pages) {
    const exact = page.origin === 'pdf' && (await readPageText(door, page))?.language === null;
    if (!exact) others.push(page);
  }
  return others;
}

interface Order {
  plan: Plan;
  language: LanguageCode;
  signal: AbortSignal;
  /** Hears how much of a page has been read, from 0 when a worker takes it up. */
  onProgress?: (pageId: string, fraction: number) => void;
  onSaved: (pageId: string) => void;
}

/** Reads a plan's pages on both workers and saves each in turn. The first text found counts the run. */
export async function runPlan(
  parts: Pick<Services, 'engine' | 'files' | 'library' | 'membership'> & { runs: OpenRuns },
  door: Door,
  { plan, language, signal, onProgress, onSaved }: Order,
): Promise<void> {
  const { library, membership, runs } = parts;
  const remember = (run?: OpenRun): Promise<unknown> =>
    runs.update((all) => ({ ...all, [door.id]: run }));
  const run = { pages: plan.pages.map(stateOf), counted: plan.counted };
  await remember(run);
  await library.describe(door.id, { ocrLanguage: language });

  const queued = plan.pages.map(({ id }) => id);
  const takeUp = (count: number): void =>
    queued.splice(0, count).forEach((id) => onProgress?.(id, 0));
  takeUp(LONG_JOB_WORKERS);

  async function read(index: number): Promise<Transcript | null> {
    const [{ page }] = await finishedPages(library, door, [plan.pages[index].id], signal);
    if (page.status === 'failed') return null;
    const transcript = await transcribe(parts, door, page, language, {
      signal,
      onProgress: (fraction) => onProgress?.(page.id, fraction),
    });
    onProgress?.(page.id, 1);
    takeUp(1);
    return transcript;
  }

  await makeInOrder(plan.pages.length, read, async (transcript, index) => {
    if (transcript) await saveTranscript(door, transcript);
    if (transcript?.blocks.length && !run.counted) {
      run.counted = true;
      await remember(run);
      await membership.standing.update(afterRecognition);
    }
    onSaved(plan.pages[index].id);
  });
  await remember(undefined);
}
