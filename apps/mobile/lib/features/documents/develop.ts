import type { Engine, RunOptions } from '@flatleaf/engine/client/types';
import { boundingBox, FULL_FRAME, isConvex, sameQuad } from '@flatleaf/engine/geometry/quad';
import { type Cut, recropMarks, recropWords } from '@flatleaf/engine/geometry/recrop';
import type { Mark } from '@flatleaf/engine/model/marks';
import type { Quad } from '@flatleaf/engine/model/plane';

import { strings } from '../../i18n';
import { PlainError } from '../errors';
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

function outlinesOf({ corners, back }: Page): Quad[] {
  return [corners ?? FULL_FRAME, back?.corners ?? FULL_FRAME];
}

/** Whether a position on one version of a page means the same spot of paper on the other. */
export function sameOutlines(one: Page, other: Page): boolean {
  return outlinesOf(one).every((outline, i) => sameQuad(outline, outlinesOf(other)[i]));
}

function followPaper(marks: Mark[], from: Cut, to: Cut): Mark[] {
  const moved = recropMarks(marks, from, to);
  // A box that reaches past the outline's horizon turns inside out, and would bare what it hid.
  if (moved.some((mark) => mark.kind === 'redaction' && !isConvex(mark.corners))) {
    throw new PlainError(strings.markup.tooSlanted);
  }
  return moved;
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

  const after = { ...before, ...adjustment, marks: [] };
  const rendering = await engine.run('renderPage', { sheet: await sheetOf(door, after) }, options);
  const recropped = !sameOutlines(before, after);
  const sidesOf = async (page: Page): Promise<Cut['sides']> =>
    page.back && recropped
      ? engine.run('locateSides', { sheet: await sheetOf(door, page) }, options)
      : [{ corners: page.corners ?? FULL_FRAME, box: boundingBox(FULL_FRAME) }];
  const from = { sides: await sidesOf(before), size: sizeOf(before) };
  const to = { sides: await sidesOf(after), size: rendering.page };
  const marks = recropped ? followPaper(before.marks, from, to) : before.marks;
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
    if (!page.back) page.physicalSize = null;
    const text = await readPageText(door, page);
    if (text)
      await attachText(draft, page, { ...text, blocks: recropWords(text.blocks, from, to) });
    return true;
  });
  if (!stored) await developPage(engine, door, pageId, adjust, options);
}
