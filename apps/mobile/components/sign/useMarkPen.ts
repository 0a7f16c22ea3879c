import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Board } from '../../hooks/useBoard';
import type { Placing } from '../../hooks/usePlacing';
import { type Frame, type Grip, gripAt, isOn, pull, settle } from '../../lib/features/markup/frame';
import type { Pen } from '../markup/PageBoard';

/** Drags, pinches and twists marks. `moving` is where one is until React has caught up with it. */
export function useMarkPen(
  { frames, selected, select, aim, reframe }: Placing,
  { lens, lie: { size } }: Board,
): { pen: Pen; moving: SharedValue<Frame | null> } {
  const grip = useSharedValue<Grip | null>(null);
  const landing = useSharedValue({ at: { x: 0, y: 0 }, besideSelected: false });
  const moving = useSharedValue<Frame | null>(null);
  const selectedId = selected?.id ?? null;
  useEffect(() => {
    if (!grip.get()) moving.set(null);
  }, [grip, moving, selected]);

  const pen: Pen = {
    land: (at, isFirst) => {
      'worklet';
      const { zoom } = lens.get();
      if (isFirst) {
        const found = gripAt(at, frames, selectedId, zoom);
        grip.set(found);
        landing.set({
          at,
          besideSelected: found?.frame.id === selectedId && !isOn(found.frame, at, zoom),
        });
        if (found) scheduleOnRN(select, found.frame.id);
      } else {
        // A pinch is the mark's when either finger is on it, and otherwise the page's.
        const chosen = frames.filter(({ id }) => id === selectedId);
        const found = grip.get() ?? gripAt(at, chosen, null, zoom);
        grip.set(found && { frame: found.frame, part: 'body' });
      }
      return grip.get() !== null;
    },
    move: (motion) => {
      'worklet';
      const held = grip.get();
      if (!held) return;
      const frame = pull(held, motion, size);
      grip.set({ frame, part: held.part });
      moving.set(settle(frame, size));
    },
    lift: (ending) => {
      'worklet';
      const { at, besideSelected } = landing.get();
      const moved = grip.get() && moving.get();
      if (ending === 'tap' && (!grip.get() || besideSelected)) scheduleOnRN(aim, at);
      grip.set(null);
      if (ending === 'drag' && moved) scheduleOnRN(reframe, moved);
      else moving.set(null);
    },
  };
  return { pen, moving };
}
