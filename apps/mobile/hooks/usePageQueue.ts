import { useEffect } from 'react';

import { serviceHook } from '../context/ServicesContext';
import { PageQueue } from '../lib/features/capture/queue';
import { useOnForeground } from './useOnForeground';

export const usePageQueue = serviceHook((services) => new PageQueue(services));

/** Keeps pending pages moving, whichever screen is open. */
export function usePageProcessing(): void {
  const queue = usePageQueue();
  useEffect(() => queue.follow(), [queue]);
  useOnForeground(() => queue.resume());
}
