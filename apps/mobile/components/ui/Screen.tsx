import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/AppearanceContext';
import { OverlayLayer } from './OverlayLayer';

type Props = { children: ReactNode };

/** The root of every screen: the page colour, the safe area, and a layer for its sheets. */
export function Screen({ children }: Props): ReactNode {
  const { page } = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View role="main" style={[styles.fill, { backgroundColor: page }]}>
      <OverlayLayer>
        <View style={[styles.fill, safe]}>{children}</View>
      </OverlayLayer>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
