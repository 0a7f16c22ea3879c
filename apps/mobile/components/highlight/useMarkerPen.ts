import { tidyStroke } from '@flatleaf/engine/geometry/drawing';
import type { Highlight } from '@flatleaf/engine/model/marks';
import type { Point, Size } from '@flatleaf/engine/model/plane';
import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MarkDraft } from '../../hooks/useMarkDraft';
import { isOnPage } from '../../lib/features/markup/lens';
import { fractionsOf } from '../../lib/features/markup/placing';
import type { Pen } from '../markup/PageBoard';

export interface Marker extends Pick<Highlight, 'colour' | 'width'> {
  /** A capped marker draws nothing, so that one finger or a mouse can move the page. */
  capped: boolean;
}

/** Draws highlights with one finger. `wet` is the newest stroke, until React has caught up with it. */
export function useMarkerPen(
  { marks, change, newIds }: MarkDraft,
  { colour, width, capped }: Marker,
  page: Size,
): { pen: Pen; wet: SharedValue<Point[]> } {
  const drawing = useSharedValue(false);
  const wet = useSharedValue<Point[]>([]);
  useEffect(() => {
    if (!drawing.get()) wet.set([]);
  }, [drawing, wet, marks]);

  const keep = (stroke: Point[]): void => {
    const points = tidyStroke(stroke, width * page.width).map((point) => fractionsOf(point, page));
    const highlight: Highlight = { kind: 'highlight', ...newIds(), colour, width, points };
    change((all) => [...all, highlight]);
  };

  const pen: Pen = {
    land: (at, isFirst) => {
      'worklet';
      drawing.set(isFirst && !capped);
      wet.set(drawing.get() ? [at] : []);
      return drawing.get();
    },
    move: ({ to }) => {
      'worklet';
      wet.set([...wet.get(), to]);
    },
    lift: (ending) => {
      'worklet';
      const inked = wet.get().some((point) => isOnPage(point, page));
      const finished = drawing.get() && ending !== 'cancelled';
      drawing.set(false);
      if (finished && inked) scheduleOnRN(keep, wet.get());
      else wet.set([]);
    },
  };
  return { pen, wet };
}
