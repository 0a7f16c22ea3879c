import { incoming } from '../incoming';
import type { Album } from './types';

export const album: Album = {
  // In a browser the image picker decodes every file at once, and one odd file fails them all.
  pick: (options) => incoming.pick(['image/*', '.heic', '.heif'], options),
  read: async ({ uri }) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
};
