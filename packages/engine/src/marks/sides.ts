import type { Side } from '../geometry/recrop';
import type { Sheet } from '../model/sheet';
import { withLayout } from '../page/layout';

/** Where an ID card's sides lie on its page, which depends on how each of them is turned. */
export function locateSides({ sheet }: { sheet: Sheet }): Promise<Side[]> {
  return withLayout(sheet, ({ photos }) => photos.map(({ corners, box }) => ({ corners, box })));
}
