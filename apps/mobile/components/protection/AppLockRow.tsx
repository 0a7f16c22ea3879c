import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { usePreferences } from '../../context/PreferencesContext';
import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { usePreferenceChange } from '../../hooks/usePreferenceChange';
import { strings } from '../../lib/i18n';
import { unlessCancelled } from '../../lib/platform/biometrics/types';
import { SwitchRow } from '../ui/SwitchRow';

const words = strings.protection;

export function AppLockRow(): ReactNode {
  const { biometrics } = useServices();
  const { appLock } = usePreferences();
  const change = usePreferenceChange();
  const { showError } = usePrompts();
  const { data: possible = biometrics !== null } = useQuery({
    queryKey: ['deviceLock'],
    queryFn: () => biometrics?.hasDeviceLock() ?? false,
    staleTime: 0,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async (wanted: boolean) => {
      await biometrics?.confirmOwner(words.appPrompt);
      change({ appLock: wanted });
    },
    onError: unlessCancelled(showError),
  });
  const obstacle = biometrics ? words.appLockNeedsDevice : words.appLockNeedsPhone;
  return (
    <SwitchRow
      icon="shield-lock-outline"
      tone="protect"
      label={words.appLock}
      detail={possible ? words.appLockDetail : obstacle}
      value={appLock && possible}
      disabled={!possible || isPending}
      onChange={mutate}
    />
  );
}
