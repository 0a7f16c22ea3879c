import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import type { IconName } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = ComponentProps<typeof Touchable> & {
  icon: IconName;
  label: string;
  /** Makes it a switch. */
  on?: boolean;
};

export function CaptionedButton({ icon, label, on, style, ...rest }: Props): ReactNode {
  const { text, tones } = usePalette();
  const ink = on ? tones.brand.text : text;
  return (
    <Touchable
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      {...rest}
      style={[layout.centre, styles.button, style]}
    >
      <Icon name={icon} colour={ink} />
      <Text
        variant="caption"
        weight={on ? 700 : 500}
        colour={ink}
        centred
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 58, gap: 2 } });
