import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useScanPhotos } from '../../hooks/useScanSession';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { album } from '../../lib/platform/album';
import { fixedColours, shadows, sizes } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { folder: string | null };

const PHOTOS_SIZE = 48;

/** Floats over the Library, with the way in for photos beside it. */
export function ScanButton({ folder }: Props): ReactNode {
  const { tones, card, hairline } = usePalette();
  const scanPhotos = useScanPhotos(folder);
  const { run, busy } = useTask();
  return (
    <View style={[layout.row, styles.dock]}>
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
      <Touchable
        aria-label={strings.library.importPhotos}
        disabled={busy}
        onPress={() => run(async () => scanPhotos(await album.pick({ multiple: true })))}
        style={[layout.centre, styles.photos, { backgroundColor: card, borderColor: hairline }]}
      >
        <Icon name="image-multiple-outline" colour={tones.brand.text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: sizes.gutter,
    alignSelf: 'center',
    gap: 12,
    // Keeps Scan in the middle.
    paddingLeft: PHOTOS_SIZE + 12,
    pointerEvents: 'box-none',
  },
  photos: {
    width: PHOTOS_SIZE,
    height: PHOTOS_SIZE,
    borderRadius: PHOTOS_SIZE / 2,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  button: {
    gap: 10,
    minHeight: 56,
    paddingHorizontal: 32,
    borderRadius: 28,
    boxShadow: shadows.floating,
  },
});
