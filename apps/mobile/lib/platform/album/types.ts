import type { Bytes } from '@flatleaf/engine/model/bytes';

import type { IncomingFile } from '../incoming/types';

/** A picked or shared image, which stays on the disk until it is read. */
export type PhotoFile = Omit<IncomingFile, 'read'>;

/** The user's own photos. */
export interface Album {
  /** In the order chosen. None if the user backs out. */
  pick: (options: { multiple: boolean }) => Promise<PhotoFile[]>;
  /** The whole file, in a format that the engine decodes here. */
  read: (photo: PhotoFile) => Promise<Bytes>;
}
