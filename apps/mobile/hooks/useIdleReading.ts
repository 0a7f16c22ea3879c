import { isCancellation, stopIfCancelled } from '@flatleaf/engine/model/failure';
import { useIsMutating } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePreferences } from '../context/PreferencesContext';
import { serviceHook, useServices } from '../context/ServicesContext';
import { UnreadPages } from '../lib/features/recognition/unread';
import { hasSearchableText, indexedPages } from '../lib/features/search/indexFile';
import { logFault } from '../lib/platform/log';
import { useAppState } from './useAppState';
import { useDeviceLanguage } from './usePacks';
import { usePremium } from './usePremium';

const IDLE_AFTER_MS = 2000;

/** The camera, an import, and each of a document's tools. */
const BUSY_SCREEN = /^\/(scan|import|document\/[^/]+\/.+)$/;

const useUnreadPages = serviceHook((services) => new UnreadPages(services));

/** Whatever the user waits for, an export included, is a mutation. */
function useIdle(): boolean {
  const inFront = useAppState() === 'active';
  const working = useIsMutating() > 0;
  return !BUSY_SCREEN.test(usePathname()) && inFront && !working;
}

/** While the app is idle: reads new pages for Premium, and gets changed documents ready for search. */
export function useIdleReading(): void {
  const { library, coordinator } = useServices();
  const unread = useUnreadPages();
  const language = useDeviceLanguage();
  const { autoRecognise } = usePreferences();
  const reading = usePremium().premium && autoRecognise;
  const idle = useIdle();

  const [changed] = useState(() => new Set<string>());
  useEffect(() => library.subscribe((id) => changed.add(id)), [library, changed]);

  useEffect(() => {
    if (!idle) return;
    const life = new AbortController();
    async function work(): Promise<void> {
      if (reading) await unread.readAll(language, life.signal);
      for (const summary of (await library.list()).documents) {
        stopIfCancelled(life.signal);
        if (changed.delete(summary.id) && hasSearchableText(summary)) {
          await indexedPages(library, summary);
        }
      }
    }
    function begin(): void {
      coordinator.exclusively('idle', work).catch((error: unknown) => {
        if (!isCancellation(error)) logFault(error);
      });
    }

    let timer = setTimeout(begin, IDLE_AFTER_MS);
    const unsubscribe = library.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(begin, IDLE_AFTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      life.abort();
    };
  }, [idle, reading, language, library, coordinator, unread, changed]);
}
