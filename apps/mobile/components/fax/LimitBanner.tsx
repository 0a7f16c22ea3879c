import type { ReactNode } from 'react';

import type { FaxPages } from '../../hooks/useFaxPages';
import { rangeOf } from '../../lib/features/fax/pages';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';

type Props = Pick<FaxPages, 'overLimit' | 'indices' | 'setRange'>;

export function LimitBanner({ overLimit, indices, setRange }: Props): ReactNode {
  if (!overLimit) return null;
  const range = rangeOf(indices.slice(0, overLimit.fitting));
  const offer = { label: strings.fax.offerRange(range), onPress: () => setRange(range) };
  return <Banner tone="warning" message={overLimit.message} action={range ? offer : undefined} />;
}
