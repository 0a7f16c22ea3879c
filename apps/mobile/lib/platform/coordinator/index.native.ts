import { Mutex } from 'async-mutex';

import type { Coordinator } from './types';

/** A phone runs one copy of the app, so there is nobody to tell. */
export function createCoordinator(): Coordinator {
  const mutexes = new Map<string, Mutex>();
  return {
    exclusively(name, work) {
      const mutex = mutexes.get(name) ?? new Mutex();
      mutexes.set(name, mutex);
      return mutex.runExclusive(work);
    },
    announce: () => undefined,
    listen: () => () => undefined,
  };
}
