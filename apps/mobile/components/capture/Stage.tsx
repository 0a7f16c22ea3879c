import type { Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../ui/layout';
import { Measured } from '../ui/Measured';

type Props = { margin?: number; children: (bounds: Size) => ReactNode };

/** Centres a picture in the room that is left. */
export function Stage({ margin = 0, children }: Props): ReactNode {
  return (
    <Measured>
      {({ width, height }) => (
        <View style={[StyleSheet.absoluteFill, layout.centre]}>
          {children({ width: width - 2 * margin, height: height - 2 * margin })}
        </View>
      )}
    </Measured>
  );
}
