import { DRAWING_WIDTH } from '@flatleaf/engine/geometry/marks';
import type { Mark } from '@flatleaf/engine/model/marks';
import type { Box, Point } from '@flatleaf/engine/model/plane';
import { createCanvas, Path2D } from '@napi-rs/canvas';
import type { Locator, Page } from '@playwright/test';

import { INKS } from '../../apps/mobile/lib/features/markup/colours';
import { extendStroke, inkDrawing, type InkPoint } from '../../apps/mobile/lib/features/markup/ink';
import { createSignature, type Signature } from '../../apps/mobile/lib/features/markup/signatures';
import { readLibrary, seed } from './browser-storage';
import type { TestDevice } from './device';
import { addDocument, type SampleDocument } from './documents';
import { pointsOn, touch } from './fingers';
import type { ColourTest, Pixels } from './pdf';

export const isBlue: ColourTest = (red, _, blue) => blue - red > 70;
export const isYellow: ColourTest = (red, green, blue) => Math.min(red, green) - blue > 90;
export const isBlack: ColourTest = (...rgb) => Math.max(...rgb) < 60;

/** Loops like a hand's, in fractions of the pad. */
export function scrawl(count = 40): Point[] {
  return Array.from({ length: count }, (_, i) => {
    const t = i / count;
    return {
      x: 0.2 + 0.62 * t + 0.08 * Math.sin(26 * t),
      y: 0.55 + (0.28 - 0.2 * t) * Math.cos(26 * t),
    };
  });
}

export function strokeThrough(points: Point[]): InkPoint[] {
  return points.reduce<InkPoint[]>((stroke, point, i) => extendStroke(stroke, point, 16 * i), []);
}

/** Stores a blue signature on a device in Node. */
export function addScrawl(device: TestDevice): Promise<Signature> {
  const drawing = inkDrawing([
    strokeThrough(scrawl(150).map(({ x, y }) => ({ x: 350 * x, y: 260 * y }))),
  ]);
  const canvas = createCanvas(DRAWING_WIDTH, Math.ceil(DRAWING_WIDTH * drawing.aspect));
  canvas.getContext('2d').fill(new Path2D(drawing.path));
  const engine = { run: async () => ({ bytes: new Uint8Array(await canvas.encode('png')) }) };
  return createSignature({ ...device, engine: engine as never }, drawing, INKS.blue);
}

/** The page in Sign or Highlight. */
export function paperOf(page: Page): Locator {
  return page.getByRole('group', { name: 'The page' });
}

/** Taps, or draws through, points in fractions of the page as it is shown. */
export async function touchPaper(page: Page, ...points: Point[]): Promise<void> {
  await touch(page, await pointsOn(paperOf(page), points));
}

/** The box around the pixels that pass the test, in fractions of the picture. */
export function boxAround(
  { data, width, height }: Pixels,
  passes: ColourTest,
  within: Box = { x: 0, y: 0, w: 1, h: 1 },
): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let y = Math.round(within.y * height); y < (within.y + within.h) * height; y++) {
    for (let x = Math.round(within.x * width); x < (within.x + within.w) * width; x++) {
      const at = 4 * (y * width + x);
      if (!passes(data[at], data[at + 1], data[at + 2])) continue;
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
    }
  }
  if (left > right) throw new Error('No pixel of that colour is there.');
  return {
    x: left / width,
    y: top / height,
    w: (right - left) / width,
    h: (bottom - top) / height,
  };
}

/** Opens a new document in Document view, on a device that has a signature. */
export async function openToMark(page: Page, sample: SampleDocument = {}): Promise<string> {
  const id = await seed(page, async (library, device) => {
    await addScrawl(device);
    return addDocument(library, sample);
  });
  await page.goto(`/document/${id}`);
  return id;
}

/** Presses each of the named buttons in turn. */
export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/** Saves in Sign or Highlight, and waits for Document view. */
export async function saveAndReturn(page: Page): Promise<void> {
  await press(page, 'Save');
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
}

/** The stored marks of each page. */
export async function storedMarks(page: Page, id: string): Promise<Mark[][]> {
  const { pages } = await (await readLibrary(page)).open(id).load();
  return pages.map(({ marks }) => marks);
}
