import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { hasPremium } from '../lib/features/premium/standing';
import type { Billing, Offer, Plan } from '../lib/platform/billing/types';

export type Checkout = 'premium' | 'pending' | 'cancelled' | 'nothingToRestore';

export function useOffers(billing: Billing): UseQueryResult<Offer[]> {
  return useQuery({ queryKey: ['offers'], queryFn: billing.getPlans, gcTime: 0 });
}

/** Buys a plan or restores earlier purchases, and then takes the store's word for the result. */
export function useCheckout(
  billing: Billing,
): UseMutationResult<Checkout, Error, Plan | 'restore'> {
  const { membership } = useServices();
  return useMutation({
    async mutationFn(wanted) {
      const outcome = await (wanted === 'restore' ? billing.restore() : billing.purchase(wanted));
      if (outcome === 'cancelled' || outcome === 'pending') return outcome;
      if (hasPremium(await membership.refresh())) return 'premium';
      return wanted === 'restore' ? 'nothingToRestore' : 'pending';
    },
  });
}
