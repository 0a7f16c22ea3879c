import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { sizes, type IconName, type Tone } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = ComponentProps<typeof Touchable> & { icon: IconName; label: string; tone?: Tone };

export function IconButton({ icon, label, tone, style, ...rest }: Props): ReactNode {
  const { tones } = usePalette();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon name={icon} colour={tone && tones[tone].text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: sizes.target / 2 },
});
