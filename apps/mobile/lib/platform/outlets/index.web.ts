import { duringSystemScreen } from '../presence';
import { browserFileOf } from '../temporary/index.web';
import type { Outcome, Outlets } from './types';

/** Browsers drop downloads that follow each other more closely. */
const DOWNLOAD_GAP_MS = 150;
const ADDRESS_LIFE_MS = 60_000;

/** The print dialog reads from its frame for as long as it is open, and does not say when it closes. */
let printFrame: HTMLIFrameElement | undefined;

function briefAddressOf(file: File): string {
  const address = URL.createObjectURL(file);
  setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFE_MS);
  return address;
}

async function download(files: File[]): Promise<Outcome> {
  for (const [index, file] of files.entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
    const link = { href: briefAddressOf(file), download: file.name };
    Object.assign(document.createElement('a'), link).click();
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
  async print([pdf]) {
    const file = await browserFileOf(pdf);
    if (!navigator.pdfViewerEnabled) return download([file]);
    printFrame?.remove();
    const frame = (printFrame = document.createElement('iframe'));
    frame.style.cssText = 'position: fixed; width: 1px; height: 1px; opacity: 0; border: 0';
    await new Promise((onload) => {
      document.body.append(
        Object.assign(frame, { onload, inert: true, src: briefAddressOf(file) }),
      );
    });
    frame.contentWindow?.print();
    return 'handedOver';
  },
  save: async (files) => download(await Promise.all(files.map(browserFileOf))),
  photoLibrary: null,
};
