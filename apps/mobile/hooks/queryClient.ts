import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Library } from '../lib/features/documents/library';

/** Reads again. A read under way is dropped first, since it may have missed the change. */
export function refresh(client: QueryClient, queryKey: QueryKey): void {
  void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
}

/**
 * The data is on the device, so nothing waits for a network or goes stale by itself. A change to a
 * document refreshes every query whose key starts with `['library']` or `['document', id]`.
 */
export function createQueryClient(library: Library): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      // A mutation remembers its argument, which may be a password.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  library.subscribe((id) => {
    refresh(client, ['library']);
    refresh(client, ['document', id]);
  });
  return client;
}
