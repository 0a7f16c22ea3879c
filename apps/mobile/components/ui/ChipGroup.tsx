import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../../context/PromptsContext';
import type { Tone } from '../../lib/theme/tokens';
import { Chip } from './Chip';
import { Text } from './Text';

type Props<Value> = {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** Shares the whole width among the chips. */
  stretch?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  tone?: Tone;
  disabled?: boolean;
};

export function ChipGroup<Value>({
  label,
  hideLabel,
  stretch,
  options,
  value,
  onChange,
  tone,
  disabled,
}: Props<Value>): ReactNode {
  return (
    <View>
      {!hideLabel && (
        <Text variant="label" weight={600}>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            tone={option.tone ?? tone}
            chosen={option.value === value}
            disabled={disabled || option.disabled}
            onPress={() => onChange(option.value)}
            style={stretch && styles.stretched}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  stretched: { flexGrow: 1, minWidth: 64 },
});
