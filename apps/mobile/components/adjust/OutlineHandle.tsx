import { scaleQuad } from '@flatleaf/engine/geometry/quad';
import type { Point, Quad, Size } from '@flatleaf/engine/model/plane';
import { useRef, type KeyboardEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { usePalette } from '../../context/AppearanceContext';
import { placeOf, type Handle } from '../../lib/features/capture/outline';
import { strings } from '../../lib/i18n';
import { fixedColours, shadows, sizes } from '../../lib/theme/tokens';
import { layout } from '../ui/layout';

type Props = {
  handle: Handle;
  outline: Quad;
  size: Size;
  /** How far the finger has come since it landed, in fractions of the photo. */
  onDrag: (by: Point) => void;
  /** The end of a drag, or one step by key or screen reader. */
  onMove: (by: Point) => void;
};

const STEP = 0.01;
const words = strings.capture;
const { percent } = strings.common;

const ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  ...Object.entries(words.nudges).map(([name, label]) => ({ name, label })),
];

/** What each key and accessibility action does. Incrementing widens the outline. */
function stepsFrom({ x, y }: Point): Partial<Record<string, Point>> {
  const outwards = STEP / (Math.hypot(x - 0.5, y - 0.5) || 1);
  return {
    ArrowLeft: { x: -STEP, y: 0 },
    ArrowRight: { x: STEP, y: 0 },
    ArrowUp: { x: 0, y: -STEP },
    ArrowDown: { x: 0, y: STEP },
    increment: { x: (x - 0.5) * outwards, y: (y - 0.5) * outwards },
    decrement: { x: (0.5 - x) * outwards, y: (0.5 - y) * outwards },
  };
}

export function OutlineHandle({ handle, outline, size, onDrag, onMove }: Props): ReactNode {
  const { accent } = usePalette().tones.brand;
  const { kind, index } = handle;
  const place = placeOf(outline, handle);
  const corners = scaleQuad(outline, size);
  const [from, to] = [corners[index], corners[(index + 1) % 4]];
  const slope = Math.atan2(to.y - from.y, to.x - from.x);

  const travel = useRef({ x: 0, y: 0 });
  const follow = (x: number, y: number): void => {
    travel.current = { x: x / size.width, y: y / size.height };
    onDrag(travel.current);
  };
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => follow(0, 0))
    .onUpdate(({ translationX, translationY }) => follow(translationX, translationY))
    .onFinalize(() => onMove(travel.current));

  const nudge = (name: string): boolean => {
    const step = stepsFrom(place)[name];
    if (step) onMove(step);
    return step !== undefined;
  };
  // Only a browser's views hear keys.
  const keyboard: object = {
    onKeyDown: (event: KeyboardEvent) => nudge(event.key) && event.preventDefault(),
  };

  return (
    <GestureDetector gesture={pan}>
      <View
        {...keyboard}
        accessible
        role="slider"
        tabIndex={0}
        aria-label={words.handles[kind][index]}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (kind === 'edge' && index % 2 === 0 ? place.y : place.x))}
        aria-valuetext={words.handlePlace(percent(place.x), percent(place.y))}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
        style={[
          layout.centre,
          styles.target,
          { left: place.x * size.width, top: place.y * size.height },
        ]}
      >
        <View
          style={[
            styles.grip,
            styles[kind],
            { borderColor: accent, transform: [{ rotate: `${slope}rad` }] },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    margin: -sizes.target / 2,
    borderRadius: sizes.target / 2,
    cursor: 'pointer',
  },
  grip: { borderRadius: 12, backgroundColor: fixedColours.onSolid, boxShadow: shadows.paper },
  corner: { width: 22, height: 22, borderWidth: 4 },
  edge: { width: 28, height: 10, borderWidth: 2 },
});
