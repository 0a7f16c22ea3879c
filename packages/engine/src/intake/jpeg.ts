import type { Bytes } from '../model/bytes';

const LAST_FRAME_MARKER = 0xc2;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FIRST_APPLICATION_MARKER = 0xe0;
const ORIENTATION_TAG = 0x0112;

/** The only application segments that change how the pixels decode. */
const COLOUR_SEGMENTS = ['ICC_PROFILE', 'Adobe'];

/** Finds the next marker, past fill bytes, stuffed zeros and restart markers. */
function findMarker(file: Bytes, from: number): number {
  for (let at = file.indexOf(0xff, from); at >= 0; at = file.indexOf(0xff, at + 1)) {
    const code = file[at + 1];
    if (code >= 0xc0 && code < 0xff && (code < 0xd0 || code > 0xd8)) return at;
  }
  throw new Error('The JPEG is cut off.');
}

/** The segments of a file's first picture. A motion photo's video, which trails it, is left out. */
function splitSegments(file: Bytes): Bytes[] {
  const segments = [file.subarray(0, 2)];
  let start = findMarker(file, 2);
  while (file[start + 1] !== END_OF_IMAGE) {
    const end = start + 2 + file[start + 2] * 256 + file[start + 3];
    const next = findMarker(file, end);
    segments.push(file.subarray(start, file[start + 1] === START_OF_SCAN ? next : end));
    start = next;
  }
  return [...segments, file.subarray(start, start + 2)];
}

function isNamed(segment: Bytes, name: string): boolean {
  return String.fromCharCode(...segment.subarray(4, 4 + name.length)) === name;
}

function isCmykFrame(segment: Bytes): boolean {
  return segment[1] <= LAST_FRAME_MARKER && segment[9] === 4;
}

/** Whether an Exif segment asks for a turn or a flip. */
function asksForTurn(exif: Bytes): boolean {
  const tiff = new DataView(exif.slice(10).buffer);
  if (tiff.byteLength < 8) return false;
  const little = tiff.getUint8(0) === 0x49;
  const directory = tiff.getUint32(4, little);
  if (directory + 2 > tiff.byteLength) return false;
  const end = Math.min(tiff.byteLength, directory + 2 + 12 * tiff.getUint16(directory, little));
  for (let at = directory + 2; at + 12 <= end; at += 12) {
    if (tiff.getUint16(at, little) === ORIENTATION_TAG) return tiff.getUint16(at + 8, little) !== 1;
  }
  return false;
}

/**
 * The same compressed pixels with no metadata, or null if they are turned or in print colours.
 * Throws if the file is cut off, which browsers would hide by drawing the rest in grey.
 */
export function stripPlainJpeg(file: Bytes): Blob | null {
  const segments = splitSegments(file);
  if (segments.some((segment) => isNamed(segment, 'Exif') && asksForTurn(segment))) return null;
  if (segments.some(isCmykFrame)) return null;
  return new Blob(
    segments.filter(
      (segment) =>
        segment[1] < FIRST_APPLICATION_MARKER ||
        COLOUR_SEGMENTS.some((name) => isNamed(segment, name)),
    ),
  );
}
