import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStanding } from '../../context/StandingContext';
import { hasPremium } from '../../lib/features/premium/standing';
import { strings } from '../../lib/i18n';
import { SettingsRow } from '../ui/SettingsRow';

export function PremiumRow(): ReactNode {
  const standing = useStanding();
  return (
    <SettingsRow
      icon="crown-outline"
      tone="premium"
      label={strings.premium.title}
      value={strings.premium.plans[hasPremium(standing) ? standing.plan : 'none']}
      onPress={() => router.push('/paywall')}
    />
  );
}
