import type { Bytes } from '@flatleaf/engine/model/bytes';
import { File } from 'expo-file-system';
import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

/** Finishes a manipulation, and leaves neither its bitmaps nor its file behind. */
export async function renderJpeg(
  context: ImageManipulatorContext,
  compress = 0.94,
): Promise<Bytes> {
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress })
    .finally(() => image.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}
