import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Text } from './Text';
import { Tile } from './Tile';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** What to do next: buttons. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Tile icon={icon} tone={tone} size={88} />
      <Text variant="title" centred style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" centred>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  title: { marginTop: 12 },
  actions: { minWidth: 180, marginTop: 12, gap: 8 },
});
