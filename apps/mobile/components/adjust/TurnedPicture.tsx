import { turnSize } from '@flatleaf/engine/geometry/quad';
import type { Rotation, Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UncachedImage } from '../page/UncachedImage';
import { layout } from '../ui/layout';

type Props = {
  uri: string | null;
  rotation: Rotation;
  /** Once turned. */
  size: Size;
  label?: string;
};

export function TurnedPicture({ uri, rotation, size, label = '' }: Props): ReactNode {
  const turned = { ...turnSize(size, rotation), transform: [{ rotate: `${rotation}deg` }] };
  return (
    <View style={[layout.centre, styles.untouchable, size]}>
      <View style={turned}>{uri && <UncachedImage uri={uri} fit="fill" label={label} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
