import { duringSystemScreen } from '../presence';
import { browserFileOf } from '../temporary/index.web';
import { printPictures } from './print.web';
import type { Outcome, Outlets } from './types';

/** Browsers drop downloads that follow each other more closely. */
const DOWNLOAD_GAP_MS = 150;
const ADDRESS_LIFE_MS = 60_000;

async function download(files: File[]): Promise<Outcome> {
  for (const [index, file] of files.entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
  }
  return 'downloaded';
}

export const outlets: Outlets = {
  async share(written, askForTap) {
    const files = await Promise.all(written.map(browserFileOf));
    if (!navigator.canShare?.({ files })) return download(files);
    if (!navigator.userActivation.isActive && !(await askForTap())) return 'cancelled';
    try {
      await duringSystemScreen(() => navigator.share({ files }));
      return 'handedOver';
    } catch (error) {
      if ((error as Error).name === 'AbortError') return 'cancelled';
      // Chromium refuses many files, large ones and most types only at this point.
      if ((error as Error).name === 'NotAllowedError') return download(files);
      throw error;
    }
  },
  prints: 'jpeg',
  print: printPictures,
  save: async (files) => download(await Promise.all(files.map(browserFileOf))),
  photoLibrary: null,
};
