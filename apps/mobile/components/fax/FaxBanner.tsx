import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useOutbox } from '../../hooks/useOutbox';
import { useStoredValue } from '../../hooks/useStoredValue';
import { needsApp } from '../../lib/features/fax/job';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';

const words = strings.fax.banner;
const action = { label: words.view, onPress: () => router.navigate('/faxes') };

/** Tells the Library of faxes that failed, or else of those that still need the app open. */
export function FaxBanner(): ReactNode {
  const { data: jobs = [] } = useStoredValue(useOutbox().jobs);
  const failed = jobs.filter(({ status }) => status === 'failed').length;
  const waiting = jobs.filter(needsApp).length;
  if (failed > 0) return <Banner tone="danger" message={words.failed(failed)} action={action} />;
  if (waiting === 0) return null;
  return <Banner tone="fax" icon="fax" message={words.waiting(waiting)} action={action} />;
}
