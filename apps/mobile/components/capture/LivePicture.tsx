import { fitInside } from '@flatleaf/engine/geometry/quad';
import type { Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { LiveCamera } from '../../hooks/useLiveCamera';
import { palettes, radii } from '../../lib/theme/tokens';
import { CameraBlocked } from './CameraBlocked';
import { Stage } from './Stage';

type Props = {
  camera: LiveCamera;
  torch: boolean;
  /** Drawn over the picture, whose size it is given. */
  children: (size: Size) => ReactNode;
};

const USUAL_SHAPE = { width: 3, height: 4 };

/** All that the camera sees, never cropped to fill the screen, or why it sees nothing. */
export function LivePicture({ camera, torch, children }: Props): ReactNode {
  const { Viewfinder } = useServices().camera;
  const { running, source, trouble, retry, onReady, onError } = camera;
  if (trouble) return <CameraBlocked trouble={trouble} onRetry={retry} />;
  return (
    <Stage>
      {(bounds) => {
        const size = fitInside(source?.shape ?? USUAL_SHAPE, bounds);
        return (
          <View style={[styles.frame, size, size.width + 1 < bounds.width && styles.inset]}>
            {running && <Viewfinder torch={torch} onReady={onReady} onError={onError} />}
            {children(size)}
          </View>
        );
      }}
    </Stage>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palettes.dark.card },
  inset: { borderRadius: radii.card },
});
