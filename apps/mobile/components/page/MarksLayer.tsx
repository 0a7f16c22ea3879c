import { shapesOf } from '@flatleaf/engine/geometry/marks';
import type { Mark } from '@flatleaf/engine/model/marks';
import type { Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

type Props = {
  marks: Mark[];
  /** Of the unrotated page. */
  size: Size;
  /** An SVG path for a highlight that is still being drawn. */
  wetStroke?: ReactNode;
};

/** Android blends views from version 10 on. Before that, a marker can only be see-through. */
const CAN_BLEND = Platform.OS !== 'android' || Platform.Version >= 29;

/** A page's marks. It must be a direct child of `PagePicture`, to blend with the picture. */
export function MarksLayer({ marks, size, wetStroke }: Props): ReactNode {
  const { strokes, fills } = shapesOf(marks, size);
  const canvas = { width: '100%', height: '100%', viewBox: `0 0 ${size.width} ${size.height}` };
  return (
    <>
      {(strokes.length > 0 || wetStroke) && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, styles.marker]}>
          <Svg {...canvas}>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              {strokes.map(({ id, path, colour, strokeWidth }) => (
                <Path key={id} d={path} stroke={colour} strokeWidth={strokeWidth} />
              ))}
              {wetStroke}
            </G>
          </Svg>
        </View>
      )}
      {fills.length > 0 && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
          <Svg {...canvas}>
            {fills.map(({ id, path, colour, matrix }) => (
              <Path key={id} d={path} fill={colour} transform={matrix} />
            ))}
          </Svg>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  marker: CAN_BLEND ? { mixBlendMode: 'multiply' } : { opacity: 0.4 },
});
