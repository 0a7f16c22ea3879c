import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { serviceHook, useServices } from '../context/ServicesContext';
import { useStanding } from '../context/StandingContext';
import {
  allows,
  hasPremium,
  recognitionsLeft,
  type PremiumFeature,
} from '../lib/features/premium/standing';

export interface Premium {
  premium: boolean;
  /** Infinite with Premium. */
  recognitionsLeft: number;
  allows: (feature: PremiumFeature) => boolean;
  /** Opens the paywall if the feature is locked, and says on return whether it can be used now. */
  ensure: (feature: PremiumFeature) => Promise<boolean>;
}

const usePaywallWaiters = serviceHook((): (() => void)[] => []);

export function usePremium(): Premium {
  const { standing: stored } = useServices().membership;
  const standing = useStanding();
  const waiters = usePaywallWaiters();
  const [premium, left] = [hasPremium(standing), recognitionsLeft(standing)];
  return useMemo(
    () => ({
      premium,
      recognitionsLeft: left,
      allows: (feature) => allows(standing, feature),
      async ensure(feature) {
        if (allows(await stored.read(), feature)) return true;
        // A second tap, while the paywall is on its way.
        if (waiters.length > 0) return false;
        router.push({ pathname: '/paywall', params: { feature } });
        await new Promise<void>((resolve) => waiters.push(resolve));
        return allows(await stored.read(), feature);
      },
    }),
    [premium, left, standing, stored, waiters],
  );
}

/** For the paywall: when it closes, whoever opened it goes on. */
export function useReturnFromPaywall(): void {
  const waiters = usePaywallWaiters();
  useEffect(() => () => waiters.splice(0).forEach((resume) => resume()), [waiters]);
}
