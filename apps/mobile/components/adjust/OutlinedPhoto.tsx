import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Quad } from '@flatleaf/engine/model/plane';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../context/AppearanceContext';
import { pathOf } from '../../lib/features/capture/outline';
import { fixedColours } from '../../lib/theme/tokens';
import { TurnedPicture } from './TurnedPicture';

type Props = ComponentProps<typeof TurnedPicture> & { outline: Quad };

/** The photo, dimmed outside the outline. */
export function OutlinedPhoto({ outline, ...picture }: Props): ReactNode {
  const { accent } = usePalette().tones.brand;
  const { size } = picture;
  const path = pathOf(outline, size);
  return (
    <View aria-hidden style={size}>
      <TurnedPicture {...picture} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={pathOf(FULL_FRAME, size) + path}
          fill={fixedColours.scrim}
          fillRule="evenodd"
          opacity={0.8}
        />
        <Path d={path} fill="none" stroke={accent} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
