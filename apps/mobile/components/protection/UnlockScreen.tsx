import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCovered } from '../../context/CoveredContext';
import { useServices } from '../../context/ServicesContext';
import { useDocumentDetails } from '../../hooks/useDocuments';
import { useLockStatus } from '../../hooks/useLockStatus';
import { useOnceInFront } from '../../hooks/useOnForeground';
import { explain } from '../../lib/features/explain';
import { strings } from '../../lib/i18n';
import { BiometricError } from '../../lib/platform/biometrics/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Tile } from '../ui/Tile';
import { ToolScreen } from '../ui/ToolScreen';

type Props = { id: string };

const words = strings.protection;

function noteOn(error: Error | null): string | null {
  if (!(error instanceof BiometricError)) return error && explain(error);
  return error.refusal === 'cancelled' ? null : words.refusals[error.refusal];
}

export function UnlockScreen({ id }: Props): ReactNode {
  const { keeper } = useServices();
  const title = useDocumentDetails(id).data?.title;
  const { data: status, refetch } = useLockStatus(id);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  const biometric = useMutation({
    mutationFn: () => keeper.tryBiometrics(id),
    onError: () => refetch(),
  });
  const password = useMutation({
    mutationFn: () => keeper.tryPassword(id, typed),
    async onError(error) {
      const { data } = await refetch();
      setTyped('');
      setProblem(data?.secondsToWait ? null : explain(error));
    },
  });
  const behindAppLock = useCovered();
  useOnceInFront(status?.biometrics === 'on' && !behindAppLock, biometric.mutate);

  const seconds = status?.secondsToWait ?? 0;
  const blocked = typed === '' || seconds > 0 || password.isPending;
  const submit = (): void => {
    if (!blocked) password.mutate();
  };
  const note = noteOn(biometric.error);

  return (
    <ToolScreen
      title={words.unlockTitle}
      icon="lock-outline"
      tone="protect"
      footer={
        <>
          <Button
            tone="protect"
            icon="lock-open-variant-outline"
            label={words.unlock}
            busy={password.isPending}
            disabled={blocked}
            onPress={submit}
          />
          {status?.biometrics === 'on' && (
            <Button
              variant="outline"
              tone="protect"
              icon="fingerprint"
              label={words.useBiometrics}
              disabled={biometric.isPending}
              onPress={() => biometric.mutate()}
            />
          )}
        </>
      }
    >
      <View style={styles.intro}>
        <Tile icon="lock" tone="protect" size={88} />
        <Text variant="title" numberOfLines={2} centred>
          {title}
        </Text>
        <Text tone="secondary" centred>
          {words.lockedDocument}
        </Text>
      </View>
      {note && <Banner tone="warning" message={note} />}
      {status && (
        <TextField
          label={words.password}
          secret
          autoFocus={status.biometrics !== 'on'}
          returnKeyType="go"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={typed}
          error={seconds > 0 ? words.wait(seconds) : problem}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ intro: { alignItems: 'center', gap: 10, paddingTop: 16 } });
