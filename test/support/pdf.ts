// Reads exported files in Node with pdf.js and libvips, neither of which wrote them.
import { fileURLToPath } from 'node:url';

import type { Box, Size } from '@flatleaf/engine/model/plane';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, ImageKind, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';

const PDFJS = fileURLToPath(new URL('../../node_modules/pdfjs-dist/', import.meta.url));
const WHOLE: Box = { x: 0, y: 0, w: 1, h: 1 };
const MM_PER_POINT = 25.4 / 72;

export interface Pixels extends Size {
  /** RGBA. */
  data: Uint8Array | Uint8ClampedArray;
}

export interface OpenedPage {
  millimetres: Size;
  /** A 1-bit image comes with its packed rows. */
  images: (Size & { oneBit: boolean; bits?: Uint8Array })[];
  text: string;
  /** Where each run of text starts and ends on its baseline, in fractions from the top left. */
  runs: { text: string; from: number[]; to: number[] }[];
  pixels: Pixels;
}

export type ColourTest = (red: number, green: number, blue: number) => boolean;
export const isDark: ColourTest = (...rgb) => Math.max(...rgb) < 160;
export const isColoured: ColourTest = (...rgb) => Math.max(...rgb) - Math.min(...rgb) > 24;

/** The share of a box's pixels that pass the test. The box is in fractions of the picture. */
export function shareOf({ data, width, height }: Pixels, passes: ColourTest, box = WHOLE): number {
  let [passed, all] = [0, 0];
  for (let y = Math.round(box.y * height); y < Math.min(1, box.y + box.h) * height; y++) {
    for (let x = Math.round(box.x * width); x < Math.min(1, box.x + box.w) * width; x++, all++) {
      const at = 4 * (y * width + x);
      if (passes(data[at], data[at + 1], data[at + 2])) passed++;
    }
  }
  return passed / all;
}

export async function openImage(file: Uint8Array): Promise<Pixels> {
  const { data, info } = await sharp(file)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function readImages(page: PDFPageProxy): Promise<OpenedPage['images']> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const drawn = argsArray.filter((_, i) => fnArray[i] === OPS.paintImageXObject);
  return Promise.all(
    drawn.map(async ([id, width, height]) => {
      const { kind, data } = await new Promise<{ kind: number; data: Uint8Array }>((got) =>
        page.objs.get(id, got),
      );
      const oneBit = kind === ImageKind.GRAYSCALE_1BPP;
      return { width, height, oneBit, bits: oneBit ? data : undefined };
    }),
  );
}

async function readPage(page: PDFPageProxy, longEdge: number): Promise<OpenedPage> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longEdge / Math.max(width, height) });
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
  await page.render({ canvas: canvas as never, viewport }).promise;
  const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
  return {
    millimetres: { width: width * MM_PER_POINT, height: height * MM_PER_POINT },
    images: await readImages(page),
    text: items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''),
    runs: items.map(({ str, transform: [a, b, , , x, y], width: length }) => {
      const along = length / Math.hypot(a, b);
      const to = [(x + a * along) / width, 1 - (y + b * along) / height];
      return { text: str, from: [x / width, 1 - y / height], to };
    }),
    pixels: canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height),
  };
}

/** Rejects with pdf.js's `PasswordException` when the password is missing or wrong. */
export async function openPdf(
  file: Uint8Array,
  { password, longEdge = 800 }: { password?: string; longEdge?: number } = {},
): Promise<{ title: string; pages: OpenedPage[] }> {
  const task = getDocument({
    data: new Uint8Array(file),
    password,
    wasmUrl: `${PDFJS}wasm/`,
    standardFontDataUrl: `${PDFJS}standard_fonts/`,
    stopAtErrors: true,
  });
  try {
    const pdf = await task.promise;
    const pages: OpenedPage[] = [];
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      pages.push(await readPage(page, longEdge));
      page.cleanup();
    }
    return { title: ((await pdf.getMetadata()).info as { Title: string }).Title, pages };
  } finally {
    await task.destroy();
  }
}
