import type { ImageType } from 'image-dimensions';

import type { Bytes } from '../model/bytes';

const PNG_END = 0x49454e44;

function pngIsCutOff(file: DataView): boolean {
  for (let at = 8; at + 8 <= file.byteLength; at += 12 + file.getUint32(at)) {
    if (file.getUint32(at + 4) === PNG_END) return false;
  }
  return true;
}

const MEDIA_BOX = 0x6d646174;

function mediaIsCutOff(file: DataView): boolean {
  for (let at = 0, size = 8; size >= 8 && at + 16 <= file.byteLength; at += size) {
    size = file.getUint32(at) === 1 ? Number(file.getBigUint64(at + 8)) : file.getUint32(at);
    if (file.getUint32(at + 4) === MEDIA_BOX) return at + size > file.byteLength;
  }
  return false;
}

/** Some decoders draw what there is of a cut-off file, so its own lengths are checked first. */
export function isCutOff(file: Bytes, type: ImageType): boolean {
  const view = new DataView(file.buffer, file.byteOffset, file.length);
  if (type === 'png') return pngIsCutOff(view);
  if (type === 'webp') return view.getUint32(4, true) + 8 > file.length;
  return (type === 'heic' || type === 'avif') && mediaIsCutOff(view);
}
