/** An address for an image view, valid until it is released. */
export interface PictureLease {
  uri: string;
  release?: () => void;
}
