import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { StoredValue } from '../lib/features/storage/storedValue';
import { refresh } from './queryClient';

export function useStoredValue<Value>({
  key,
  read,
  subscribe,
}: StoredValue<Value>): UseQueryResult<Value> {
  const client = useQueryClient();
  useEffect(() => subscribe(() => refresh(client, ['stored', key])), [client, key, subscribe]);
  return useQuery({ queryKey: ['stored', key], queryFn: read, staleTime: 0 });
}
