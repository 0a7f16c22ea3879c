import type { ReactNode } from 'react';

import { FaxFrame } from '../../../components/fax/FaxFrame';
import { FaxLocked } from '../../../components/fax/FaxLocked';
import { SendForm } from '../../../components/fax/SendForm';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useServices } from '../../../context/ServicesContext';
import { usePremium } from '../../../hooks/usePremium';
import { strings } from '../../../lib/i18n';

export default function FaxRoute(): ReactNode {
  const { serverUrl } = useServices();
  const { allows } = usePremium();
  if (serverUrl) return allows('fax') ? <SendForm /> : <FaxLocked />;
  return (
    <FaxFrame>
      <EmptyState icon="server-off" tone="neutral" {...strings.fax.noServer} />
    </FaxFrame>
  );
}
