import { imageDimensionsFromData } from 'image-dimensions';

import { encodeSurface, paint } from '../image/codec';
import { longEdgeOf, scaleWithin } from '../image/raster';
import type { Bytes, EncodedImage } from '../model/bytes';
import { EngineError, toFailure } from '../model/failure';
import { IMPORT_LIMITS } from '../model/intake';
import type { Size } from '../model/plane';
import type { JobTools } from '../worker/job';
import { isCutOff } from './cut-off';
import { loadHeicDecoder } from './heic';
import { stripPlainJpeg } from './jpeg';

/** The largest canvas that iOS makes. */
const CANVAS_PIXELS = 16_700_000;
const CANVAS_EDGE = 16_384;

/** A PNG above this is a photograph, which JPEG stores as well in a fraction of the space. */
const LOSSLESS_BYTES = 4_000_000;
const JPEG_QUALITY = 0.94;

function storedSize(size: Size): Size {
  const scale = Math.min(scaleWithin(size, CANVAS_PIXELS), CANVAS_EDGE / longEdgeOf(size));
  const shrink = (edge: number): number => Math.max(1, Math.floor(edge * scale));
  return { width: shrink(size.width), height: shrink(size.height) };
}

/** Turns a picked or shot file into a stored original: upright, on white, with no metadata. */
export async function importImage(
  { file }: { file: Bytes },
  tools: JobTools,
): Promise<EncodedImage> {
  if (file.length === 0) throw new EngineError('file-empty');
  if (file.length > IMPORT_LIMITS.imageBytes) throw new EngineError('image-too-large');
  const header = imageDimensionsFromData(file);
  if (!header) throw new EngineError('not-an-image');
  if (header.width * header.height > IMPORT_LIMITS.imagePixels) {
    throw new EngineError('image-too-many-pixels');
  }
  if (isCutOff(file, header.type)) throw new EngineError('image-damaged');

  const decodeHeic = header.type === 'heic' ? await loadHeicDecoder(tools) : null;
  let bitmap: ImageBitmap;
  let untouched: Blob | null;
  try {
    untouched = header.type === 'jpeg' ? stripPlainJpeg(file) : null;
    bitmap = await (decodeHeic?.(file) ?? createImageBitmap(untouched ?? new Blob([file])));
  } catch (error) {
    throw new EngineError('image-damaged', toFailure(error).message);
  }

  try {
    const size = storedSize(bitmap);
    if (untouched && size.width === bitmap.width && size.height === bitmap.height) {
      return { bytes: new Uint8Array(await untouched.arrayBuffer()), extension: 'jpg', ...size };
    }
    const lossless = ['png', 'gif'].includes(header.type) && file.length <= LOSSLESS_BYTES;
    return await encodeSurface(paint(bitmap, size), lossless ? 'png' : 'jpg', JPEG_QUALITY);
  } finally {
    bitmap.close();
  }
}
