import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { usePromptState } from '../../context/PromptsContext';
import { strings } from '../../lib/i18n';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Tile } from './Tile';
import { Touchable } from './Touchable';
import { useRoom } from './useRoom';

export interface BarAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  /** Marks an action that leads to the paywall. */
  premium?: boolean;
  onPress: () => void;
}

type Props = { label: string; actions: BarAction[]; busy?: boolean };

const NARROWEST = 64;
const WIDEST = 104;

/** Shows every action at once where there is room. Elsewhere it scrolls, with one cut off to say so. */
export function ActionBar({ label, actions, busy }: Props): ReactNode {
  const { hairline, tones } = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const { tall } = useRoom();
  const asking = usePromptState(({ queue }) => queue.length > 0);
  const fitting = Math.floor(width / (NARROWEST * fontScale));
  const perRow = actions.length > fitting && tall ? Math.ceil(actions.length / 2) : actions.length;
  const scrolls = perRow > fitting;
  const cell = Math.floor(
    scrolls ? width / (fitting - 0.5) : Math.min(width / perRow, WIDEST * fontScale),
  );

  const buttons = actions.map((action) => (
    <Touchable
      key={action.label}
      disabled={busy || action.disabled}
      onPress={action.onPress}
      style={[styles.action, { width: cell }]}
    >
      <Tile icon={action.icon} tone={action.tone} size={36} />
      {action.premium && (
        <View style={styles.crown}>
          <Icon name="crown" size={14} colour={tones.premium.accent} />
        </View>
      )}
      <Text variant="caption" weight={500} centred style={styles.label}>
        {action.label}
      </Text>
    </Touchable>
  ));
  return (
    <View role="toolbar" aria-label={label} style={[styles.bar, { borderColor: hairline }]}>
      {scrolls ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {buttons}
        </ScrollView>
      ) : (
        <View style={[styles.rows, { width: cell * perRow + 1 }]}>{buttons}</View>
      )}
      {busy && !asking && (
        <View style={styles.progress}>
          <ProgressBar label={strings.common.loading} height={3} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 5, borderTopWidth: 1, overflow: 'hidden' },
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center' },
  action: { alignItems: 'center', gap: 4, paddingVertical: 5 },
  label: { marginHorizontal: -4 },
  crown: { position: 'absolute', top: 0, left: '50%', marginLeft: 9 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
});
