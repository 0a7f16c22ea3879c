import type { Paper } from '@flatleaf/engine/model/pdf';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import type { Page, ScanDocument } from '../lib/features/documents/types';
import {
  deservesHd,
  estimateBytes,
  sampleDensities,
  type Encoding,
} from '../lib/features/export/estimate';
import type { Excerpt } from '../lib/features/export/exportFiles';
import { readPageRange } from '../lib/features/export/pageRange';
import { useLocalPaper } from './useLocalPaper';
import { useDeviceLanguage, useInstalledPacks } from './usePacks';
import { usePremium } from './usePremium';

interface ExportChoices extends Encoding {
  /** The name and the range apply when there is one document. */
  name: string;
  range: string;
  paper: Paper;
  /** Whether a PDF's unread pages are read first. */
  text: 'read' | 'skip';
}

export interface ExportForm {
  choices: ExportChoices;
  change: (changes: Partial<ExportChoices>) => void;
  /** Empty until every document has loaded. */
  excerpts: Excerpt[];
  pageCount: number;
  locked: boolean;
  /** Some pages have no text yet, or a lock hides whether they have. */
  unread: boolean;
  rangeProblem: string | null;
  suggestsHd: boolean;
  estimatedBytes: number | undefined;
  error: Error | undefined;
}

/** A document that is still locked comes without its pages. It is unlocked only to be exported. */
function useScans(ids: string[]): { scans: ScanDocument[]; error: Error | undefined } {
  const { library, keeper } = useServices();
  const results = useQueries({
    queries: ids.map((id) => ({
      queryKey: ['document', id, 'export'],
      async queryFn(): Promise<ScanDocument> {
        const access = await keeper.access(id);
        return access ? access.door.load() : { ...(await library.details(id)), pages: [] };
      },
      gcTime: 0,
    })),
  });
  const scans = results.flatMap(({ data }) => data ?? []);
  return {
    scans: scans.length === ids.length ? scans : [],
    error: results.find((result) => result.isError)?.error,
  };
}

function useEstimate(
  scans: ScanDocument[],
  chosen: Page[],
  { format, quality }: Encoding,
): number | undefined {
  const services = useServices();
  const all = scans.flatMap(({ pages }) => pages);
  const { data: densities } = useQuery({
    queryKey: ['exportDensities', scans.map(({ id }) => id), format, quality],
    queryFn: ({ signal }) => sampleDensities(services, all, { format, quality }, signal),
    enabled:
      scans.every(({ pages }) => pages.length > 0) &&
      all.every(({ status }) => status !== 'pending'),
    gcTime: 0,
  });
  return densities && estimateBytes(chosen, densities);
}

/** Reading is the default where it uses up no free recognition and needs no download. */
function useReadsUnasked(scans: ScanDocument[]): boolean {
  const { autoRecognise } = usePreferences();
  const { premium } = usePremium();
  const installed = useInstalledPacks();
  const language = useDeviceLanguage();
  const readable = scans.every(({ ocrLanguage }) => installed.includes(ocrLanguage ?? language));
  return premium && autoRecognise && readable;
}

export function useExportForm(documentIds: string[]): ExportForm {
  const { defaultFormat, defaultQuality } = usePreferences();
  const { scans, error } = useScans(documentIds);
  const [changed, setChanged] = useState<Partial<ExportChoices>>({});
  const choices: ExportChoices = {
    name: scans.length === 1 ? scans[0].title : '',
    range: '',
    format: defaultFormat,
    quality: defaultQuality,
    paper: useLocalPaper(),
    text: useReadsUnasked(scans) ? 'read' : 'skip',
    ...changed,
  };

  const excerpts = scans.map((scan) => ({
    scan,
    title: choices.name.replace(/\.(pdf|jpe?g)\s*$/i, '').trim() || scan.title,
    ...readPageRange(choices.range, scan.pageOrder.length),
  }));
  const chosen = excerpts.flatMap(({ scan, indices }) =>
    indices.flatMap((i) => scan.pages[i] ?? []),
  );
  return {
    choices,
    change: (changes) => setChanged((before) => ({ ...before, ...changes })),
    excerpts,
    pageCount: excerpts.reduce((count, { indices }) => count + indices.length, 0),
    locked: scans.some(({ locked }) => locked),
    unread: chosen.some(({ textPath }) => !textPath) || scans.some(({ pages }) => !pages.length),
    rangeProblem: excerpts.at(0)?.problem ?? null,
    suggestsHd: deservesHd(chosen, choices.quality),
    estimatedBytes: useEstimate(scans, chosen, choices),
    error,
  };
}
