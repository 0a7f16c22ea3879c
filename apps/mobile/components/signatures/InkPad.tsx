import { clamp, distance } from '@flatleaf/engine/geometry/quad';
import type { Point } from '@flatleaf/engine/model/plane';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';

import { usePalette } from '../../context/AppearanceContext';
import { useFingers } from '../../hooks/useFingers';
import { extendStroke, type InkPoint } from '../../lib/features/markup/ink';
import { strings } from '../../lib/i18n';
import { fixedColours, radii } from '../../lib/theme/tokens';
import { PadFace } from './PadFace';

type Props = { strokes: InkPoint[][]; colour: string; onStroke: (stroke: InkPoint[]) => void };

export function InkPad({ strokes, colour, onStroke }: Props): ReactNode {
  const { border } = usePalette().tones.sign;
  // In a store, so that a new point redraws the ink and leaves the gesture alone.
  const [wet] = useState(() => createStore<InkPoint[]>(() => []));
  const size = useRef({ width: Infinity, height: Infinity });
  const finger = useRef<Point>(null);

  const extend = (to: Point, time: number, from?: Point): void => {
    // A resting palm does not take the line over when the finger lifts.
    if (from && finger.current && distance(from, finger.current) > 0) return;
    finger.current = to;
    const onPad = { x: clamp(to.x, 0, size.current.width), y: clamp(to.y, 0, size.current.height) };
    wet.setState(extendStroke(wet.getState(), onPad, time), true);
  };
  const finish = (): void => {
    if (wet.getState().length > 0) onStroke(wet.getState());
    wet.setState([], true);
  };
  const gesture = useFingers({
    land: (at, isFirst) => {
      'worklet';
      if (isFirst) scheduleOnRN(extend, at, Date.now());
    },
    move: (before, after) => {
      'worklet';
      scheduleOnRN(extend, after[0], Date.now(), before[0]);
    },
    lift: () => {
      'worklet';
      scheduleOnRN(finish);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={strings.markup.pad.label}
        onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
        style={[styles.pad, { borderColor: border }]}
      >
        <PadFace strokes={strokes} wet={wet} colour={colour} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 260,
    borderWidth: 1.5,
    borderRadius: radii.card,
    backgroundColor: fixedColours.paper,
    overflow: 'hidden',
  },
});
