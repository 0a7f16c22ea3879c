import type { z } from 'zod';

import type { Coordinator } from '../../platform/coordinator/types';
import type { KeyValueStore } from '../../platform/keyValue';
import { parseJson } from './json';

export interface StoredValue<Value> {
  key: string;
  read: () => Promise<Value>;
  update: (change: (current: Value) => Value) => Promise<Value>;
  /** Hears updates made through this object and in other tabs. Returns the function that stops. */
  subscribe: (listener: () => void) => () => void;
}

/** One JSON value in a key-value store. One that is absent or damaged reads as `initial`. */
export function createStoredValue<Value>(
  { keyValue, coordinator }: { keyValue: KeyValueStore; coordinator: Coordinator },
  key: string,
  schema: z.ZodType<Value>,
  initial: Value,
): StoredValue<Value> {
  const listeners = new Set<() => void>();
  const read = async (): Promise<Value> =>
    parseJson(schema, await keyValue.getItem(key)) ?? initial;
  return {
    key,
    read,
    update: (change) =>
      coordinator.exclusively(key, async () => {
        const next = change(await read());
        await keyValue.setItem(key, JSON.stringify(next));
        coordinator.announce(key, '');
        for (const listener of listeners) listener();
        return next;
      }),
    subscribe(listener) {
      listeners.add(listener);
      const stop = coordinator.listen(key, listener);
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
  };
}
