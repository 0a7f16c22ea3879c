import { useServices } from '../context/ServicesContext';
import type { ExportOrder } from '../lib/features/export/exportFiles';
import { planRun } from '../lib/features/recognition/plan';
import { runPlan } from '../lib/features/recognition/run';
import { useDeviceLanguage, usePackChanges } from './usePacks';
import { usePremium } from './usePremium';
import { useOpenRuns } from './useRecognition';

type ReadExcerpts = (
  excerpts: ExportOrder['excerpts'],
  signal: AbortSignal,
  onProgress: (done: number, total: number) => void,
) => Promise<boolean>;

/** Reads an export's unread pages, in one run for each document. False if the paywall stopped it. */
export function useExportReading(): ReadExcerpts {
  const services = useServices();
  const runs = useOpenRuns();
  const { premium, ensure } = usePremium();
  const { install } = usePackChanges();
  const deviceLanguage = useDeviceLanguage();

  return async (excerpts, signal, onProgress) => {
    for (const { door, indices } of excerpts) {
      const { pages, ocrLanguage } = await door.load();
      const unread = pages.filter(({ textPath }, index) => !textPath && indices.includes(index));
      const plan = planRun(unread, (await runs.read())[door.id], { again: false, premium });
      if (!plan) continue;
      const counted = plan.counted && plan.pages.length === unread.length;
      if (!counted && !(await ensure('recognition'))) return false;

      let done = 0;
      onProgress(done, unread.length);
      const language = ocrLanguage ?? deviceLanguage;
      await install(language, signal);
      await runPlan({ ...services, runs }, door, {
        plan: { ...plan, pages: unread, counted },
        language,
        signal,
        onSaved: () => onProgress(++done, unread.length),
      });
    }
    return true;
  };
}
