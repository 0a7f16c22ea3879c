import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../lib/i18n';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';
import { LiveText } from './LiveText';
import { Text } from './Text';

type Props = ComponentProps<typeof InputBox> & {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Hides the text, with a button to reveal it. */
  secret?: boolean;
};

export function TextField({ label, error, hint, secret, ...input }: Props): ReactNode {
  const [revealed, setRevealed] = useState(false);
  const secrecy = secret && {
    secureTextEntry: !revealed,
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        tone="neutral"
        label={revealed ? strings.common.conceal : strings.common.reveal}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <View style={styles.field}>
      <Text variant="label" weight={600}>
        {label}
      </Text>
      <InputBox aria-label={label} invalid={Boolean(error)} {...secrecy} {...input} />
      {error ? (
        <LiveText role="alert" variant="detail" tone="danger">
          {error}
        </LiveText>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
