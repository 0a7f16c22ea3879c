import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { fixedColours, shadows, sizes } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { folder: string | null };

export function ScanButton({ folder }: Props): ReactNode {
  const { tones } = usePalette();
  return (
    <Touchable
      onPress={() =>
        router.navigate({ pathname: '/scan', params: folder === null ? {} : { folder } })
      }
      style={[layout.row, styles.button, { backgroundColor: tones.brand.solid }]}
    >
      <Icon name="camera" colour={fixedColours.onSolid} />
      <Text variant="heading" colour={fixedColours.onSolid}>
        {strings.library.scan}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: sizes.gutter,
    alignSelf: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 32,
    borderRadius: 28,
    boxShadow: shadows.floating,
  },
});
