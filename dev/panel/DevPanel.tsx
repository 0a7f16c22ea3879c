import { Icon } from '@flatleaf/mobile/components/ui/Icon';
import { useStoredValue } from '@flatleaf/mobile/hooks/useStoredValue';
import { fixedColours, radii } from '@flatleaf/mobile/lib/theme/tokens';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { switches } from '../stand-ins/switches';
import { SwitchSheet } from './SwitchSheet';

/** A slim tab at the screen's edge that opens the stand-ins' switches. */
export function DevPanel(): ReactNode {
  const { data } = useStoredValue(switches);
  const [open, setOpen] = useState(false);
  if (!data?.panel) return null;
  if (open) return <SwitchSheet positions={data} onClose={() => setOpen(false)} />;
  return (
    <Pressable
      role="button"
      aria-label="Stand-ins"
      style={styles.tab}
      onPress={() => setOpen(true)}
    >
      <Icon name="wrench" size={11} colour={fixedColours.onSolid} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.badge,
    borderBottomLeftRadius: radii.badge,
    backgroundColor: fixedColours.scrim,
    opacity: 0.6,
  },
});
