import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { Paywall } from '../components/premium/Paywall';
import { PremiumFrame } from '../components/premium/PremiumFrame';
import { PremiumStatus } from '../components/premium/PremiumStatus';
import { Banner } from '../components/ui/Banner';
import { goBack } from '../components/ui/goBack';
import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { usePremium, useReturnFromPaywall } from '../hooks/usePremium';
import { PREMIUM_FEATURES } from '../lib/features/premium/standing';
import { strings } from '../lib/i18n';

export default function PaywallRoute(): ReactNode {
  const { feature } = useLocalSearchParams();
  const wanted = PREMIUM_FEATURES.find((known) => known === feature);
  const { billing } = useServices();
  const { premium } = usePremium();
  const { toast } = usePrompts();
  const [cameWithPremium] = useState(premium);
  useReturnFromPaywall();

  useEffect(() => {
    if (!premium || cameWithPremium) return;
    toast({ message: strings.premium.welcome, tone: 'success' });
    goBack();
  }, [premium, cameWithPremium, toast]);

  if (premium && cameWithPremium) return <PremiumStatus />;
  if (billing) return <Paywall billing={billing} wanted={wanted} />;
  return (
    <PremiumFrame wanted={wanted}>
      <Banner icon="cellphone" message={strings.premium.noStore} />
    </PremiumFrame>
  );
}
