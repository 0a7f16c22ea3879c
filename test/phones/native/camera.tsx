import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { Component } from 'react';
import { Platform } from 'react-native';

import { askFor, permission, phone } from './phone';

function cached(folder: string, jpeg: Uint8Array): string {
  const file = new File(Paths.cache, folder, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(jpeg);
  return file.uri;
}

class Bitmap {
  constructor(
    private readonly jpeg: Uint8Array,
    readonly width: number,
    readonly height: number,
  ) {
    phone.bitmaps.add(this);
  }

  get bytes() {
    if (!phone.bitmaps.has(this)) throw new Error('The shared object was already released.');
    return this.jpeg;
  }

  async saveAsync() {
    return { uri: cached('ImageManipulator', this.bytes), width: this.width, height: this.height };
  }

  release() {
    phone.bitmaps.delete(this);
  }
}

export class CameraView extends Component<{ onCameraReady: () => void }> {
  private busy = false;

  override componentDidMount() {
    this.props.onCameraReady();
  }

  async [Platform.OS === 'ios' ? 'takePictureRef' : 'takePicture']() {
    if (this.busy) throw new Error('Camera is not ready yet.');
    this.busy = true;
    await new Promise((resolve) => setTimeout(resolve, 300));
    this.busy = false;
    const { bytes, width, height } = (phone.scene ??= outside.deskPhoto({ page: null }));
    return new Bitmap(bytes, width, height);
  }

  override render() {
    return null;
  }
}

function manipulate(source: Bitmap) {
  let image = Promise.resolve({ data: source.bytes, info: source });
  const then = (step) => {
    image = image.then(({ data }) =>
      step(outside.sharp(data)).toBuffer({ resolveWithObject: true }),
    );
    return context;
  };
  const context = {
    resize: (size) => then((picture) => picture.resize(size)),
    rotate: (degrees) => then((picture) => picture.rotate(degrees)),
    renderAsync: () => image.then(({ data, info }) => new Bitmap(data, info.width, info.height)),
    release() {},
  };
  return context;
}

async function launchImageLibraryAsync() {
  const assets = phone.picked.map(({ name, bytes }) => ({
    uri: cached('ImagePicker', bytes),
    fileName: name,
  }));
  return { canceled: false, assets };
}

export const cameraModules = {
  ExponentImagePicker: { launchImageLibraryAsync },
  ExpoCamera: {
    getCameraPermissionsAsync: () => permission('camera'),
    requestCameraPermissionsAsync: () => askFor('camera'),
  },
  ExpoImageManipulator: { manipulate },
};
