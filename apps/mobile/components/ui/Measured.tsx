import type { Size } from '@flatleaf/engine/model/plane';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';

type Props = {
  /** Lets the content be drawn before the space has been measured. */
  guess?: Size;
  children: (size: Size) => ReactNode;
};

/** Fills the space that is left, and tells its content how large that is. */
export function Measured({ guess, children }: Props): ReactNode {
  const [size, setSize] = useState(guess);
  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        // In a browser, a screen under another one measures nothing.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
