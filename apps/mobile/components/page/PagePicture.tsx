import { fitInside, turnSize } from '@flatleaf/engine/geometry/quad';
import type { Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStoredImage } from '../../hooks/usePicture';
import { sizeOf } from '../../lib/features/documents/page';
import type { Cover } from '../../lib/features/documents/summary';
import { strings } from '../../lib/i18n';
import { fixedColours, palettes, shadows } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { UncachedImage } from './UncachedImage';

type Props = {
  page: Cover;
  /** Which of the page's images to show. The thumbnail by default. */
  path?: string | null;
  /** The page is shown turned, as large as fits in here. */
  bounds: Size;
  /** Drawn over the unrotated page, whose size it is given, and turned with it. */
  children?: (size: Size) => ReactNode;
};

export function PagePicture({
  page,
  path = page.thumbnailPath,
  bounds,
  children,
}: Props): ReactNode {
  const { uri, failed } = useStoredImage(page.documentId, path);
  const shown = fitInside(turnSize(sizeOf(page), page.rotation), bounds);
  const unrotated = turnSize(shown, page.rotation);
  const turned = {
    ...unrotated,
    left: (shown.width - unrotated.width) / 2,
    top: (shown.height - unrotated.height) / 2,
    transform: [{ rotate: `${page.rotation}deg` }],
  };
  return (
    <View style={[styles.paper, shown]}>
      <View style={[styles.face, turned]}>
        {uri && <UncachedImage uri={uri} fit="fill" />}
        {children?.(unrotated)}
      </View>
      {failed && !uri && (
        <Text variant="caption" colour={palettes.light.secondary} centred>
          {strings.storage.pictureMissing}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    justifyContent: 'center',
    backgroundColor: fixedColours.paper,
    boxShadow: shadows.paper,
  },
  face: { position: 'absolute', isolation: 'isolate' },
});
