import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { fixedColours, type IconName, type Tone } from '../../lib/theme/tokens';
import { SettingsRow } from './SettingsRow';

type Props = {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

// The whole row is the control, so the switch only shows the state.
const decorative = { 'aria-hidden': true, inert: true };
// Browsers take the thumb's colour, when on, from a prop of their own.
const thumb = { thumbColor: fixedColours.onSolid, activeThumbColor: fixedColours.onSolid };

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const { tones } = usePalette();
  return (
    <SettingsRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View {...decorative} style={styles.switch}>
          <Switch
            {...thumb}
            value={value}
            trackColor={{ false: tones.neutral.accent, true: tones.brand.solid }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
