import type { ReactNode } from 'react';

import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { useStanding } from '../../context/StandingContext';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { PremiumFrame } from './PremiumFrame';

export function PremiumStatus(): ReactNode {
  const { billing } = useServices();
  const { plan } = useStanding();
  const { showError } = usePrompts();
  const words = strings.premium;
  return (
    <PremiumFrame
      hero={{ title: words.active, message: words.activePlan(words.plans[plan]) }}
      footer={
        billing &&
        plan !== 'lifetime' && (
          <Button
            variant="outline"
            icon="open-in-new"
            label={words.manage}
            onPress={() => void billing.manage().catch(showError)}
          />
        )
      }
    />
  );
}
