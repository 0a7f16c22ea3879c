import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { useLockStatus } from '../../hooks/useLockStatus';
import { usePremium } from '../../hooks/usePremium';
import { useProtection } from '../../hooks/useProtection';
import { explain } from '../../lib/features/explain';
import {
  isUsablePassword,
  normalisePassword,
  PASSWORD_RULE,
  strengthOf,
} from '../../lib/features/protection/password';
import { strings } from '../../lib/i18n';
import { unlessCancelled } from '../../lib/platform/biometrics/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { goBack } from '../ui/goBack';
import { ProgressBar } from '../ui/ProgressBar';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ToolScreen } from '../ui/ToolScreen';
import { BiometricRow } from './BiometricRow';

type Props = { purpose: 'lock' | 'change'; onBack?: () => void };

const words = strings.protection;

const gauges = {
  weak: { progress: 0.3, tone: 'danger' },
  fair: { progress: 0.65, tone: 'warning' },
  strong: { progress: 1, tone: 'success' },
} as const;

export function PasswordForm({ purpose, onBack }: Props): ReactNode {
  const { keeper } = useServices();
  const { id, title, locked } = useOpenDocument();
  const { ensure } = usePremium();
  const { unlock } = useProtection();
  const { toast, showError } = usePrompts();
  const biometrics = useLockStatus(id).data?.biometrics ?? 'unavailable';
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [switched, setSwitched] = useState<boolean | null>(null);
  const [tried, setTried] = useState(false);
  const withBiometrics = switched ?? biometrics === 'on';

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      // A link can lead here past the paywall, and a biometric unlock past the old password.
      if (!locked && !(await ensure('password'))) return false;
      const access = await unlock(id, { needPassword: true });
      if (!access) return false;
      const { door } = await keeper.setPassword(access.door, password);
      toast({ message: words.done[purpose], tone: 'success' });
      if (withBiometrics) await keeper.setBiometrics(door, true).catch(unlessCancelled(showError));
      return true;
    },
  });

  const usable = isUsablePassword(password);
  const matching = normalisePassword(password) === normalisePassword(repeated);
  const submit = (): void => {
    setTried(true);
    if (usable && matching && !isPending)
      mutate(undefined, { onSuccess: (done) => done && goBack() });
  };
  const strength = strengthOf(password);

  return (
    <ToolScreen
      title={words.title}
      subtitle={title}
      icon="lock-outline"
      tone="protect"
      onBack={onBack}
      footer={
        <Button
          tone="protect"
          icon="lock"
          label={words[purpose]}
          busy={isPending}
          onPress={submit}
        />
      }
    >
      <Banner tone="warning" message={words.warning} />
      {error && <Banner tone="danger" message={explain(error)} />}
      <View style={styles.password}>
        <TextField
          label={words.newPassword}
          secret
          autoComplete="new-password"
          value={password}
          hint={usable ? words.strengths[strength] : PASSWORD_RULE}
          error={tried && !usable ? PASSWORD_RULE : null}
          onChangeText={setPassword}
        />
        <ProgressBar
          label={words.strengthLabel}
          height={4}
          {...(usable ? gauges[strength] : { progress: 0 })}
        />
      </View>
      <TextField
        label={words.repeatPassword}
        secret
        autoComplete="new-password"
        returnKeyType="done"
        value={repeated}
        error={tried && !matching ? words.mismatch : null}
        onChangeText={setRepeated}
        onSubmitEditing={submit}
      />
      {biometrics !== 'unavailable' && (
        <SettingsGroup label={words.unlock}>
          <BiometricRow value={withBiometrics} onChange={setSwitched} />
        </SettingsGroup>
      )}
      <Text variant="detail" tone="secondary">
        {words.explanation}
      </Text>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ password: { gap: 8 } });
