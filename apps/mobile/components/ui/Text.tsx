import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { fonts, typeScale, type Tone } from '../../lib/theme/tokens';

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  tone?: Tone | 'secondary';
  /** For text on a fill of its own. Wins over the tone. */
  colour?: string;
  centred?: boolean;
};

export function Text({
  variant = 'body',
  weight,
  tone,
  colour,
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  const toned = tone === 'secondary' ? palette.secondary : tone && palette.tones[tone].text;
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        { color: colour ?? toned ?? palette.text },
        weight && { fontFamily: fonts[weight] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
