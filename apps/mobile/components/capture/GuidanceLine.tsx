import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Guidance } from '../../lib/features/capture/shutter';
import type { Watcher } from '../../lib/features/capture/watcher';
import { fixedColours } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { useSpoken } from '../ui/useSpoken';

type Props = { watcher: Watcher; wording: Record<Guidance, string> };

/** Advice that lasts less than this is noise, and is neither shown nor spoken. */
const SETTLE_MS = 150;

export function GuidanceLine({ watcher, wording }: Props): ReactNode {
  const latest = useStore(watcher.shutter, ({ guidance }) => wording[guidance]);
  const [advice, setAdvice] = useState(latest);
  useEffect(() => {
    const timer = setTimeout(() => setAdvice(latest), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [latest]);
  useSpoken(advice);

  return (
    <View role="status" style={styles.pill}>
      <Text variant="label" weight={600} colour={fixedColours.onSolid} centred>
        {advice}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 16,
    backgroundColor: fixedColours.scrim,
  },
});
