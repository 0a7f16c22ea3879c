import { fitInside } from '@flatleaf/engine/geometry/quad';
import { PAPERS, type Paper } from '@flatleaf/engine/model/pdf';
import type { Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFaxPreview } from '../../hooks/useFaxPages';
import { useImageUri } from '../../hooks/usePicture';
import type { Page } from '../../lib/features/documents/types';
import { fixedColours, palettes, shadows } from '../../lib/theme/tokens';
import { UncachedImage } from '../page/UncachedImage';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

type Props = { page: Page; paper: Paper; bounds: Size; pixels: number };

const onPaper = palettes.light.secondary;

export function FaxedPage({ page, paper, bounds, pixels }: Props): ReactNode {
  const { data, isError } = useFaxPreview(page, paper, pixels);
  const uri = useImageUri(data);
  return (
    <View aria-hidden style={[layout.centre, styles.paper, fitInside(PAPERS[paper], bounds)]}>
      {isError && <Icon name="image-broken-variant" colour={onPaper} />}
      {!isError && !uri && <ActivityIndicator color={onPaper} />}
      {uri ? <UncachedImage uri={uri} fit="cover" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: fixedColours.paper, boxShadow: shadows.paper },
});
