import type { Point } from '@flatleaf/engine/model/plane';
import { Gesture, type ManualGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { reach } from '../lib/features/markup/motion';

export type Ending = 'tap' | 'drag' | 'cancelled';

/** Worklets that hear one touch, from the first finger down to the last one up. */
interface FingerListener {
  land: (at: Point, isFirst: boolean) => void;
  /** Where the first one or two fingers were, and where they are. */
  move: (before: Point[], after: Point[]) => void;
  lift: (ending: Ending) => void;
}

const TAP_MS = 250;
const TAP_SLIP = 8;

/**
 * Follows fingers, or a mouse, on the UI thread. Unlike a pan or a pinch it has no threshold to
 * cross, so ink starts where the finger landed and a mark can be moved by a single point.
 */
export function useFingers({ land, move, lift }: FingerListener): ManualGesture {
  const fingers = useSharedValue<TouchData[]>([]);
  const began = useSharedValue(0);
  const travel = useSharedValue(0);

  return Gesture.Manual()
    .onTouchesDown(({ changedTouches }, manager) => {
      for (const touch of changedTouches) {
        const isFirst = fingers.get().length === 0;
        if (isFirst) manager.activate();
        began.set(Date.now());
        travel.set(isFirst ? 0 : Infinity);
        fingers.set([...fingers.get(), touch]);
        land({ x: touch.x, y: touch.y }, isFirst);
      }
    })
    .onTouchesMove(({ allTouches }) => {
      const before = fingers.get();
      if (before.length === 0) return;
      const after = before.map((finger) => allTouches.find(({ id }) => id === finger.id) ?? finger);
      fingers.set(after);
      travel.set(travel.get() + reach(before[0], after[0]));
      move(before.slice(0, 2), after.slice(0, 2));
    })
    .onTouchesUp(({ changedTouches }, manager) => {
      fingers.set(
        fingers.get().filter((finger) => changedTouches.every(({ id }) => id !== finger.id)),
      );
      if (fingers.get().length === 0) manager.end();
    })
    .onTouchesCancelled((_, manager) => {
      if (fingers.get().length === 0) return;
      fingers.set([]);
      manager.fail();
    })
    .onFinalize((_, finished) => {
      fingers.set([]);
      // A finger that takes its time means even the smallest move.
      const slip = Date.now() - began.get() < TAP_MS ? TAP_SLIP : 1;
      if (finished) lift(travel.get() < slip ? 'tap' : 'drag');
      else lift('cancelled');
    });
}
