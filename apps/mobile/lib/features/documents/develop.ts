import type { Engine, RunOptions } from '@flatleaf/engine/client/types';
import { FULL_FRAME, sameQuad } from '@flatleaf/engine/geometry/quad';
import { recropMarks, recropWords } from '@flatleaf/engine/geometry/recrop';

import { attachRendering, findPage, sheetOf, sizeOf } from './page';
import { attachText, readPageText } from './pageText';
import type { Door, Page } from './types';

export type Adjustment = Partial<
  Pick<Page, 'corners' | 'back' | 'colourMode' | 'filter' | 'rotation'>
>;

/** What a page's stored images are drawn from. Rotation is not among it: screens turn them. */
function recipeOf({ originalPath, corners, back, colourMode, filter, marks }: Page): string {
  return JSON.stringify([originalPath, corners, back, colourMode, filter, marks]);
}

/**
 * Draws a page from its original and stores it as ready, with what `adjust` changes. Marks and words
 * follow the paper through a new outline. If the page was edited meanwhile it starts over from the
 * edited page, so a slow, queued run never undoes a manual one. `adjust` returns null to do nothing.
 */
export async function developPage(
  engine: Engine,
  door: Door,
  pageId: string,
  adjust: (page: Page) => Adjustment | null,
  options?: RunOptions,
): Promise<void> {
  const before = findPage(await door.load(), pageId);
  const adjustment = adjust(before);
  if (!adjustment) return;

  const sheet = await sheetOf(door, { ...before, ...adjustment, marks: [] });
  const rendering = await engine.run('renderPage', { sheet }, options);
  const from = { corners: before.corners ?? FULL_FRAME, size: sizeOf(before) };
  const to = { corners: sheet.front.corners, size: rendering.page };
  const recropped = !sheet.back && !sameQuad(from.corners, to.corners);
  const marks = recropped ? recropMarks(before.marks, from, to) : before.marks;
  if (marks.length > 0) {
    rendering.thumbnail = await engine.run(
      'renderThumbnail',
      { page: rendering.page.bytes, marks },
      options,
    );
  }

  const stored = await door.edit(async (draft) => {
    const page = findPage(draft, pageId);
    if (recipeOf(page) !== recipeOf(before)) return false;
    Object.assign(page, adjust(page), { marks });
    await attachRendering(draft, page, rendering);
    if (!recropped) return true;
    page.physicalSize = null;
    const text = await readPageText(door, page);
    if (text)
      await attachText(draft, page, { ...text, blocks: recropWords(text.blocks, from, to) });
    return true;
  });
  if (!stored) await developPage(engine, door, pageId, adjust, options);
}
