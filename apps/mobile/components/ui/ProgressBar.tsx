import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from '../../context/AppearanceContext';
import type { Tone } from '../../lib/theme/tokens';

type Props = {
  label: string;
  /** From 0 to 1. Leave out while the length of the job is unknown. */
  progress?: number;
  tone?: Tone;
  height?: number;
};

export function ProgressBar({ label, progress, tone = 'brand', height = 6 }: Props): ReactNode {
  const { hairline, tones } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress && Math.round(progress * 100)}
    >
      <Bar
        // The same bar would slide its moving piece back across before showing any progress.
        key={String(progress === undefined)}
        progress={progress}
        indeterminate={progress === undefined}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={tones[tone].accent}
        unfilledColor={hairline}
      />
    </View>
  );
}
