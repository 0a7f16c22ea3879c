import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOnceInFront } from '../../hooks/useOnForeground';
import { explain } from '../../lib/features/explain';
import { strings } from '../../lib/i18n';
import { BiometricError } from '../../lib/platform/biometrics/types';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

type Props = { onUnlock: () => void };

const words = strings.protection;

function noteOn(error: Error): string | undefined {
  if (!(error instanceof BiometricError)) return explain(error);
  return error.refusal === 'lockedOut' ? words.appLockedOut : undefined;
}

export function AppLockScreen({ onUnlock }: Props): ReactNode {
  const { biometrics } = useServices();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      // Only the owner can have removed the device's passcode, and must not be shut out for it.
      if (await biometrics?.hasDeviceLock()) await biometrics?.confirmOwner(words.appPrompt);
    },
    onSuccess: onUnlock,
  });
  useOnceInFront(true, mutate);
  return (
    <Screen>
      <EmptyState
        icon="lock"
        tone="protect"
        title={words.appLocked}
        message={error ? noteOn(error) : undefined}
      >
        <Button
          tone="protect"
          icon="fingerprint"
          label={words.unlock}
          busy={isPending}
          onPress={() => mutate()}
        />
      </EmptyState>
    </Screen>
  );
}
