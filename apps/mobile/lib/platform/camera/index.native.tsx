import { fitInside } from '@flatleaf/engine/geometry/quad';
import type { Rotation } from '@flatleaf/engine/model/plane';
import { Mutex } from 'async-mutex';
import { CameraView, type PictureRef } from 'expo-camera';
import { ImageManipulator, type ImageManipulatorContext as Picture } from 'expo-image-manipulator';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  useSharedValue,
} from 'react-native-reanimated';

import { gripOf, turnToViewfinder, UPRIGHT_GRIP } from './grip';
import { renderJpeg } from './jpeg.native';
import { cameraPermission } from './permission';
import { GLIMPSE, type Camera, type Frame, type ViewfinderProps } from './types';

/** On Android a still that is asked for while the camera is not bound never settles. */
const PATIENCE_MS = 6000;

/** Laid flat, Android keeps the last orientation, while iOS goes back to upright. */
const KEEPS_GRIP = Platform.OS === 'android';

function takeStill(view: CameraView | null): Promise<PictureRef> {
  return new Promise((resolve, reject) => {
    if (!view) throw new Error('The camera has closed.');
    const timer = setTimeout(() => reject(new Error('The camera does not answer.')), PATIENCE_MS);
    void view
      .takePictureAsync({ pictureRef: true, shutterSound: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Android samples four pixels however far it shrinks, so there it takes steps, or print is noise. */
function shrunk(still: PictureRef): Picture {
  const picture = ImageManipulator.manipulate(still);
  const width = Math.round(fitInside(still, GLIMPSE).width);
  for (const times of Platform.OS === 'android' ? [4, 2] : []) {
    if (width * times < still.width) picture.resize({ width: width * times });
  }
  return picture.resize({ width });
}

async function frameOf(still: PictureRef, turn: Rotation): Promise<Frame> {
  const takenAt = performance.now();
  const uses = new Mutex();
  const release = (): void => void uses.runExclusive(() => still.release());
  // iOS turns a picture by redrawing it on the main thread, even by no degrees.
  const turned = (picture: Picture): Picture => (turn === 0 ? picture : picture.rotate(turn));
  try {
    return {
      takenAt,
      release,
      glimpse: await renderJpeg(turned(shrunk(still)), 0.8),
      photo: () => uses.runExclusive(() => renderJpeg(turned(ImageManipulator.manipulate(still)))),
    };
  } catch (error) {
    release();
    throw error;
  }
}

/**
 * Phones give no preview frames, so each frame is a silent still and the last one is the scan. A
 * flash would fire for every one of them, which is why the light is the torch.
 */
function Viewfinder({ torch, onReady, onError }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  const [running, setRunning] = useState(false);
  // iOS refuses a still while another is being taken.
  const [stills] = useState(() => new Mutex());
  const { width, height } = useWindowDimensions();
  const landscape = width > height;

  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, { interval: 100 });
  const grip = useSharedValue(UPRIGHT_GRIP);
  useAnimatedReaction(
    () => gripOf(sensor.get()),
    (held) => {
      if (held || !KEEPS_GRIP) grip.set(held ?? UPRIGHT_GRIP);
    },
  );

  useEffect(() => {
    if (!running) return;
    // The sensor's own shape: iOS crops a still to the shape of the viewfinder.
    const shape = landscape ? { width: 4, height: 3 } : { width: 3, height: 4 };
    const next = async (): Promise<Frame> => {
      const still = await stills.runExclusive(() => takeStill(view.current));
      return frameOf(still, turnToViewfinder(still, shape, grip.get()));
    };
    onReady({ shape, hasTorch: true, next });
  }, [running, landscape, stills, grip, onReady]);

  return (
    <CameraView
      ref={view}
      facing="back"
      animateShutter={false}
      enableTorch={torch}
      onCameraReady={() => setRunning(true)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  access: cameraPermission,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
