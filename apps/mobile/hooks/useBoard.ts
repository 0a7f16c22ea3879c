import { fitInside, turnSize } from '@flatleaf/engine/geometry/quad';
import type { Point, Size } from '@flatleaf/engine/model/plane';
import { useEffect, useState } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizeOf } from '../lib/features/documents/page';
import type { Page } from '../lib/features/documents/types';
import { type Lens, lensOn, type Lie, pagePointOf, WHOLE_PAGE } from '../lib/features/markup/lens';

/** How the page that is being marked is shown. */
export interface Board {
  lie: Lie;
  lens: SharedValue<Lens>;
  measured: boolean;
  setSize: (size: Size) => void;
  zoomed: boolean;
  /** Zooms out, or in on a point of the page. */
  toggleZoom: (on: Point) => void;
  /** The point of the page in the middle of the view. */
  middle: () => Point;
}

const MARGIN = 12;
const CLOSE_UP = 2.5;
const UNMEASURED = { width: 100, height: 100 };

export function useBoard(page: Page): Board {
  const [boardSize, setSize] = useState(UNMEASURED);
  const [zoomed, setZoomed] = useState(false);
  const lens = useSharedValue(WHOLE_PAGE);
  const { width, height } = boardSize;
  useEffect(() => lens.set(WHOLE_PAGE), [lens, page.id, width]);
  useAnimatedReaction(
    () => lens.get().zoom > 1.05,
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomed, now);
    },
  );

  const { rotation } = page;
  const centre = { x: width / 2, y: height / 2 };
  const room = { width: width - 2 * MARGIN, height: height - 2 * MARGIN };
  const shown = fitInside(turnSize(sizeOf(page), rotation), room);
  const lie = { centre, room, shown, size: turnSize(shown, rotation), rotation };
  return {
    lie,
    lens,
    measured: boardSize !== UNMEASURED,
    setSize,
    zoomed,
    toggleZoom(on) {
      // An animation writes into the object that it starts from.
      lens.set({ ...lens.get() });
      lens.set(withTiming({ ...(zoomed ? WHOLE_PAGE : lensOn(on, CLOSE_UP, lie)) }));
    },
    middle: () => pagePointOf(centre, lens.get(), lie),
  };
}
