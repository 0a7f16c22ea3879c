import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { LockStatus } from '../lib/features/protection/keeper';

/** While the wait after wrong tries runs, it is read again often enough to count down. */
export function useLockStatus(id: string): UseQueryResult<LockStatus> {
  const { keeper } = useServices();
  return useQuery({
    queryKey: ['document', id, 'lock'],
    queryFn: () => keeper.status(id),
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.secondsToWait ? 500 : false),
  });
}
