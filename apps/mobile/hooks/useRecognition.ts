import type { LanguageCode } from '@flatleaf/contract/languages';
import { isCancellation } from '@flatleaf/engine/model/failure';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOpenDocument } from '../context/OpenDocumentContext';
import { usePrompts } from '../context/PromptsContext';
import { serviceHook, useServices } from '../context/ServicesContext';
import type { Door, Page } from '../lib/features/documents/types';
import type { Download } from '../lib/features/recognition/packs';
import { planRun, type Plan } from '../lib/features/recognition/plan';
import { createOpenRuns, runPlan, withoutPdfText } from '../lib/features/recognition/run';
import { strings } from '../lib/i18n';
import { useLongTask } from './useLongTask';
import { useDeviceLanguage, usePackChanges } from './usePacks';
import { usePremium } from './usePremium';
import { useStoredValue } from './useStoredValue';

export interface Progress {
  total: number;
  /** How much has been read of each page that is not saved yet. Null while it waits. */
  unsaved: Record<string, number | null>;
}

export interface Recognition {
  language: LanguageCode;
  /** What `start` would read. */
  plan: Plan | null;
  download: Download | null;
  /** Null unless a run is under way. */
  progress: Progress | null;
  error: Error | null;
  start: () => void;
  cancel: () => void;
  /** Sets up a run in a language, over all pages if `again`. With Premium it also starts. */
  prepare: (language: LanguageCode, again: boolean) => void;
}

export const useOpenRuns = serviceHook(createOpenRuns);

/** The reading of the open document. It stops when the screen closes, and can be resumed. */
export function useRecognition(): Recognition {
  const services = useServices();
  const { id, pages, ocrLanguage } = useOpenDocument();
  const { premium, ensure } = usePremium();
  const { confirm } = usePrompts();
  const { download, install } = usePackChanges();
  const deviceLanguage = useDeviceLanguage();
  const runs = useOpenRuns();
  const { data: openRuns, isFetchedAfterMount: loaded } = useStoredValue(runs);
  const [choice, setChoice] = useState<{ language: LanguageCode; again: boolean } | null>(null);
  const [progress, setProgress] = useState<Progress | null>(null);

  const language = choice?.language ?? ocrLanguage ?? deviceLanguage;
  const again = choice?.again ?? false;
  const plan = loaded ? planRun(pages, openRuns?.[id], { again, premium }) : null;

  async function agreedPages(door: Door, wanted: Page[]): Promise<Page[]> {
    const others = await withoutPdfText(door, wanted);
    const all = others.length === wanted.length || (await confirm(strings.recognition.replace));
    return all ? wanted : others;
  }

  const task = useLongTask(async (signal, order: { plan: Plan; language: LanguageCode }) => {
    const door = services.library.open(id);
    if (!order.plan.counted && !(await ensure('recognition'))) return;
    const planned = await agreedPages(door, order.plan.pages);
    if (planned.length === 0) return setChoice(null);

    const unsaved: Progress['unsaved'] = Object.fromEntries(planned.map((page) => [page.id, null]));
    const report = (): void => setProgress({ total: planned.length, unsaved: { ...unsaved } });
    report();
    await install(order.language, signal);
    // From here on, the document and its open run remember what was chosen.
    await runPlan({ ...services, runs }, door, {
      plan: { ...order.plan, pages: planned },
      language: order.language,
      signal,
      onProgress(pageId, fraction) {
        unsaved[pageId] = fraction;
        report();
      },
      onSaved(pageId) {
        delete unsaved[pageId];
        report();
      },
    }).finally(() => setChoice(null));
  });

  function start(): void {
    if (!plan || task.isPending) return;
    setProgress(null);
    task.mutate({ plan, language });
  }

  const startIfUnlimited = useEffectEvent(() => premium && start());
  useEffect(() => void (loaded && startIfUnlimited()), [loaded]);
  useEffect(() => void (choice && startIfUnlimited()), [choice]);

  return {
    language,
    plan,
    download,
    progress: task.isPending ? progress : null,
    error: isCancellation(task.error) ? null : task.error,
    start,
    cancel: task.cancel,
    prepare(next, whole) {
      if (task.isError) task.reset();
      setChoice({ language: next, again: whole });
    },
  };
}
