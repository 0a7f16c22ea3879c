import { clamp } from '@flatleaf/engine/geometry/quad';
import type { Point } from '@flatleaf/engine/model/plane';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColours, palettes, shadows } from '../../lib/theme/tokens';
import { OutlinedPhoto } from './OutlinedPhoto';

type Props = ComponentProps<typeof OutlinedPhoto> & {
  /** The spot under the finger, in fractions of the photo. */
  spot: Point | null;
};

const RADIUS = 52;
const RIM = 3;
const ZOOM = 2.5;
/** From the spot to the middle of the lens: far enough that the finger hides none of it. */
const REACH = 100;

/** Stays mounted while hidden, so that its picture has loaded by the time a handle is touched. */
export function Magnifier({ spot, size, ...photo }: Props): ReactNode {
  const [x, y] = [(spot?.x ?? 0) * size.width, (spot?.y ?? 0) * size.height];
  // Near the top it swings round to the side that has room.
  const rise = clamp(y - RADIUS, -RADIUS, REACH);
  const swing = Math.sqrt(REACH ** 2 - rise ** 2) * (x < size.width / 2 ? 1 : -1);
  const place = {
    left: clamp(
      x + swing - RADIUS,
      Math.min(0, size.width - 4 * RADIUS),
      Math.max(size.width - 2 * RADIUS, 2 * RADIUS),
    ),
    top: y - rise - RADIUS,
  };
  return (
    <View style={[styles.lens, place, !spot && styles.hidden]}>
      <View style={{ left: RADIUS - RIM - x * ZOOM, top: RADIUS - RIM - y * ZOOM }}>
        <OutlinedPhoto {...photo} size={{ width: size.width * ZOOM, height: size.height * ZOOM }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    overflow: 'hidden',
    borderWidth: RIM,
    borderRadius: RADIUS,
    borderColor: fixedColours.onSolid,
    backgroundColor: palettes.dark.page,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
});
