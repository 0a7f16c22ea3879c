/** Bytes over an ordinary buffer, which is what codecs, ciphers and files accept. */
export type Bytes = Uint8Array<ArrayBuffer>;

/** An image file. */
export interface EncodedImage {
  bytes: Bytes;
  extension: 'jpg' | 'png';
  width: number;
  height: number;
}
