import type { ReactNode } from 'react';

import { strings } from '../../lib/i18n';
import { SwitchRow } from '../ui/SwitchRow';

type Props = { value: boolean; disabled?: boolean; onChange: (value: boolean) => void };

export function BiometricRow(props: Props): ReactNode {
  const { biometrics, biometricsDetail } = strings.protection;
  return (
    <SwitchRow
      icon="fingerprint"
      tone="protect"
      label={biometrics}
      detail={biometricsDetail}
      {...props}
    />
  );
}
