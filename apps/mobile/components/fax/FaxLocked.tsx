import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { usePremium } from '../../hooks/usePremium';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FaxFrame } from './FaxFrame';

const { locked, pitch } = strings.fax;

/** For a free user who came by a link: opens the paywall, and waits behind it. */
export function FaxLocked(): ReactNode {
  const { ensure } = usePremium();
  const { run } = useTask();
  const offer = (): void => run(() => ensure('fax'));
  const offerAtOnce = useEffectEvent(offer);
  useEffect(() => offerAtOnce(), []);
  return (
    <FaxFrame>
      <EmptyState icon="crown-outline" tone="premium" title={locked.title} message={pitch}>
        <Button tone="premium" label={locked.action} onPress={offer} />
      </EmptyState>
    </FaxFrame>
  );
}
