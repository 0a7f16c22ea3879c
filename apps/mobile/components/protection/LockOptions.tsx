import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { useLockStatus } from '../../hooks/useLockStatus';
import { useProtection } from '../../hooks/useProtection';
import type { Door } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { unlessCancelled } from '../../lib/platform/biometrics/types';
import { Banner } from '../ui/Banner';
import { goBack } from '../ui/goBack';
import { LoadingState } from '../ui/LoadingState';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';
import { ToolScreen } from '../ui/ToolScreen';
import { BiometricRow } from './BiometricRow';

type Props = { onChangePassword: () => void };

const words = strings.protection;

export function LockOptions({ onChangePassword }: Props): ReactNode {
  const { keeper, library } = useServices();
  const { id, title } = useOpenDocument();
  const { toast, showError } = usePrompts();
  const { askPassword } = useProtection();
  const { data: status, refetch } = useLockStatus(id);

  const switching = useMutation({
    mutationFn: (wanted: boolean) => keeper.setBiometrics(library.open(id), wanted),
    onError: unlessCancelled(showError),
    onSettled: () => refetch(),
  });
  const removal = useMutation({
    mutationFn: (door: Door) => keeper.removePassword(door),
    onSuccess: () => toast({ message: words.done.remove, tone: 'success' }),
    onError: showError,
  });
  const withPassword = (next: (door: Door) => void): void =>
    void askPassword(id).then((access) => access && next(access.door), showError);

  return (
    <ToolScreen title={words.title} subtitle={title} icon="lock-outline" tone="protect">
      {removal.isPending ? (
        <LoadingState message={words.removing} />
      ) : (
        <>
          <Banner tone="protect" icon="shield-check-outline" message={words.isLocked} />
          <SettingsGroup label={words.options}>
            {status && status.biometrics !== 'unavailable' && (
              <BiometricRow
                value={status.biometrics === 'on'}
                disabled={switching.isPending}
                onChange={switching.mutate}
              />
            )}
            <SettingsRow
              icon="form-textbox-password"
              tone="protect"
              label={words.change}
              onPress={() => withPassword(onChangePassword)}
            />
            <SettingsRow
              icon="lock-open-variant-outline"
              tone="danger"
              label={words.remove}
              detail={words.removeDetail}
              onPress={() => withPassword((door) => removal.mutate(door, { onSuccess: goBack }))}
            />
          </SettingsGroup>
          <Text variant="detail" tone="secondary">
            {words.explanation}
          </Text>
        </>
      )}
    </ToolScreen>
  );
}
