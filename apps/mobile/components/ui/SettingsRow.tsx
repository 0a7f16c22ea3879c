import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { layout } from './layout';
import { RowText } from './RowText';
import { Text } from './Text';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

type Props = Pick<
  ComponentProps<typeof Touchable>,
  'onPress' | 'disabled' | 'role' | 'aria-checked'
> & {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  value?: string;
  /** Shown in place of the chevron. */
  trailing?: ReactNode;
};

export function SettingsRow({
  icon,
  tone,
  label,
  detail,
  value,
  trailing,
  ...control
}: Props): ReactNode {
  const { hairline, secondary } = usePalette();
  const Row = control.onPress ? Touchable : View;
  return (
    <Row {...control} style={[layout.row, styles.row, { borderColor: hairline }]}>
      <Tile icon={icon} tone={tone} size={36} />
      <RowText
        title={label}
        detail={detail}
        variant="row"
        tone={control.disabled ? 'secondary' : undefined}
      />
      <View style={[styles.end, control.disabled && styles.dimmed]}>
        {value ? (
          <Text tone="secondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing ??
          (control.onPress && <Icon name="chevron-right" size={18} colour={secondary} />)}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A disabled row says why it is, so its text is not dimmed.
  row: { opacity: 1, padding: 12, borderTopWidth: 1 },
  end: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  dimmed: { opacity: 0.45 },
  value: { flexShrink: 1, textAlign: 'right' },
});
