import type { Bytes } from '../model/bytes';
import { importPart, type JobTools } from '../worker/job';

interface HeifImage {
  get_width: () => number;
  get_height: () => number;
  is_primary: () => boolean;
  display: (target: ImageData, done: (filled: ImageData | null) => void) => void;
}

interface Libheif {
  default: (options: { wasmBinary: Bytes }) => {
    HeifDecoder: new () => { decode: (file: Bytes) => HeifImage[] };
  };
}

/** libheif leaves colours in the file's own space, which on iPhones is Display P3. */
function colourSpaceOf(file: Bytes): PredefinedColorSpace {
  // With zeros dropped, a profile's name reads the same in ASCII and in UTF-16.
  const header = new TextDecoder('latin1').decode(file.subarray(0, 32_768).filter(Boolean));
  return /Display P3|DCI-P3|colrnclx\f/.test(header) ? 'display-p3' : 'srgb';
}

/** Loads the decoder. It is made anew for each photo, since WebAssembly memory never shrinks. */
export async function loadHeicDecoder(
  tools: JobTools,
): Promise<(file: Bytes) => Promise<ImageBitmap>> {
  const [{ default: start }, wasmBinary] = await Promise.all([
    importPart<Libheif>('heif', tools),
    tools.loadPart('heif-wasm'),
  ]);
  const { HeifDecoder } = start({ wasmBinary });

  return async (file) => {
    const image = new HeifDecoder().decode(file).find((each) => each.is_primary());
    if (!image) throw new Error('The HEIC file holds no picture.');
    const blank = new ImageData(image.get_width(), image.get_height(), {
      colorSpace: colourSpaceOf(file),
    });
    const pixels = await new Promise<ImageData | null>((done) => image.display(blank, done));
    if (!pixels) throw new Error('The HEIC picture does not decode.');
    return createImageBitmap(pixels);
  };
}
