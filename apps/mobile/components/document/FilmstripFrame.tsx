import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { palettes, radii } from '../../lib/theme/tokens';
import { MarksLayer } from '../page/MarksLayer';
import { PagePicture } from '../page/PagePicture';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { page: Page; index: number; current: boolean; onPress: (index: number) => void };

export const FRAME_WIDTH = 48;
const PICTURE = { width: 36, height: 42 };

export const FilmstripFrame = memo(function FilmstripFrame({
  page,
  index,
  current,
  onPress,
}: Props): ReactNode {
  const { tones } = usePalette();
  const failed = page.status === 'failed';
  return (
    <Touchable
      role="radio"
      aria-checked={current}
      aria-label={strings.document.page(index + 1)}
      onPress={() => onPress(index)}
      style={styles.frame}
    >
      <View style={[layout.centre, styles.ring, current && { borderColor: tones.brand.accent }]}>
        <PagePicture page={page} bounds={PICTURE}>
          {(size) => <MarksLayer marks={page.marks} size={size} />}
        </PagePicture>
        {page.status !== 'ready' && (
          <View style={styles.status}>
            <Icon
              name={failed ? 'alert-circle' : 'timer-sand'}
              size={16}
              colour={palettes.light.tones[failed ? 'danger' : 'brand'].text}
            />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight={current ? 700 : 500}
        tone={current ? 'brand' : 'neutral'}
        numberOfLines={1}
      >
        {index + 1}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  frame: { width: FRAME_WIDTH, alignItems: 'center' },
  ring: {
    width: PICTURE.width + 8,
    height: PICTURE.height + 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.chip,
  },
  status: { position: 'absolute' },
});
