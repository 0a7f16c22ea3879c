import type { Point } from '@flatleaf/engine/model/plane';
import { useState } from 'react';

import type { Frame } from '../lib/features/markup/frame';
import { isOnPage } from '../lib/features/markup/lens';
import {
  findRoom,
  fitToFrame,
  fractionsOf,
  frameOf,
  isMovable,
  type Movable,
  pointOf,
  type Step,
  stepFrame,
  whollyOnPage,
} from '../lib/features/markup/placing';
import { frameAt, type Stamp } from '../lib/features/markup/stamps';
import type { Board } from './useBoard';
import type { MarkDraft } from './useMarkDraft';

/** Adding, choosing and changing the movable marks of the page in view. */
export interface Placing {
  marks: Movable[];
  /** One for each mark. */
  frames: Frame[];
  selected: Movable | undefined;
  select: (id: string | null) => void;
  /** Where the next mark goes, if the user has tapped a spot for it. */
  spot: Point | undefined;
  aim: (spot: Point) => void;
  add: (stamp: Stamp) => void;
  duplicate: (mark: Movable) => void;
  replace: (mark: Movable) => void;
  reframe: (frame: Frame) => void;
  step: (mark: Movable, step: Step, stride?: number) => void;
  remove: (mark: Movable) => void;
}

export function usePlacing(
  { page, change, newIds, ...draft }: MarkDraft,
  { lie, middle }: Board,
): Placing {
  const [lastFocus, setFocus] = useState<{ pageId?: string; id?: string | null; spot?: Point }>({});
  const { id: selectedId, spot: aimed } = lastFocus.pageId === page.id ? lastFocus : {};
  const { size } = lie;
  const spot = aimed && pointOf(aimed, size);
  const marks = draft.marks.filter(isMovable);
  const frames = marks.map((mark) => frameOf(mark, size));

  function put(mark: Movable, frame: Frame): void {
    const ids = newIds();
    change((all) => [...all, fitToFrame({ ...mark, ...ids }, whollyOnPage(frame, size), size)]);
    setFocus(ids);
  }

  function reframe(frame: Frame): void {
    change((all) =>
      all.map((mark) =>
        mark.id === frame.id && isMovable(mark) ? fitToFrame(mark, frame, size) : mark,
      ),
    );
  }

  return {
    marks,
    frames,
    selected: marks.find(({ id }) => id === selectedId),
    select: (id) => setFocus({ pageId: page.id, id }),
    spot,
    aim: (at) =>
      setFocus(isOnPage(at, size) ? { pageId: page.id, spot: fractionsOf(at, size) } : {}),
    add(stamp) {
      if (spot) put(stamp.mark, frameAt(spot, stamp, lie));
      else
        put(stamp.mark, findRoom(frameAt(middle(), { ...stamp, runsOn: false }, lie), frames, lie));
    },
    duplicate: (mark) => put(mark, findRoom(frameOf(mark, size), frames, lie)),
    replace: (mark) => change((all) => all.map((each) => (each.id === mark.id ? mark : each))),
    reframe,
    step: (mark, step, stride) => reframe(stepFrame(frameOf(mark, size), step, lie, stride)),
    remove: (mark) => change((all) => all.filter(({ id }) => id !== mark.id)),
  };
}
