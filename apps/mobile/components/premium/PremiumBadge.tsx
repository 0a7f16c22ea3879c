import type { ReactNode } from 'react';

import { usePremium } from '../../hooks/usePremium';
import type { PremiumFeature } from '../../lib/features/premium/standing';
import { strings } from '../../lib/i18n';
import { Badge } from '../ui/Badge';

type Props = { feature: PremiumFeature };

/** Shown only while the feature is locked. */
export function PremiumBadge({ feature }: Props): ReactNode {
  if (usePremium().allows(feature)) return null;
  return <Badge tone="premium" icon="crown" label={strings.common.premium} />;
}
