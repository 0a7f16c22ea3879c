import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import type { Tone } from '../../lib/theme/tokens';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

type ColourName = keyof typeof strings.markup.colours;

type Props = {
  label: string;
  colours: Partial<Record<ColourName, string>>;
  chosen: string;
  tone: Tone;
  onChoose: (colour: string) => void;
};

export function ColourDots({ label, colours, chosen, tone, onChoose }: Props): ReactNode {
  const { tones } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.dots}>
      {Object.entries(colours).map(([name, colour]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={strings.markup.colours[name as ColourName]}
          aria-checked={colour === chosen}
          onPress={() => onChoose(colour)}
          style={[
            layout.centre,
            colour === chosen && [styles.ring, { borderColor: tones[tone].text }],
          ]}
        >
          <View
            style={[styles.dot, { backgroundColor: colour, borderColor: tones.neutral.accent }]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 4 },
  ring: { borderWidth: 2, borderRadius: 22 },
  dot: { width: 34, height: 34, borderRadius: 17, borderWidth: 1 },
});
