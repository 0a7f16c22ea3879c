import type { KeyboardEvent, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Placing } from '../../hooks/usePlacing';
import type { Frame } from '../../lib/features/markup/frame';
import type { Lens } from '../../lib/features/markup/lens';
import type { Movable, Step } from '../../lib/features/markup/placing';
import { strings } from '../../lib/i18n';
import { LiftedMark } from './LiftedMark';

type Props = {
  mark: Movable;
  frame: Frame;
  placing: Placing;
  moving: SharedValue<Frame | null>;
  lens: SharedValue<Lens>;
};

type Command = Step | 'activate' | 'escape' | 'remove';

const words = strings.markup.mark;

const KEYS: Partial<Record<string, Command>> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
  '-': 'smaller',
  '+': 'larger',
  '=': 'larger',
  '[': 'anticlockwise',
  ']': 'clockwise',
  Enter: 'activate',
  ' ': 'activate',
  Escape: 'escape',
  Delete: 'remove',
  Backspace: 'remove',
};

const ACTIONS = [
  { name: 'activate' },
  ...Object.entries({ ...words.steps, remove: words.remove }).map(([name, label]) => ({
    name,
    label,
  })),
];

/** How much further a mark moves with Shift, or for a screen reader. */
const LONG_STRIDE = 8;

/** Lies over a mark, for keys and screen readers to reach it by. It draws the selected one. */
export function MarkFrame({ mark, frame, placing, moving, lens }: Props): ReactNode {
  const selected = placing.selected === mark;
  const placed = useAnimatedStyle(() => {
    const live = moving.get();
    const { x, y, width, height, rotation } = live?.id === frame.id ? live : frame;
    return {
      width,
      height,
      transform: [
        { translateX: x - width / 2 },
        { translateY: y - height / 2 },
        { rotate: `${rotation}deg` },
      ],
    };
  });

  function obey(command: Command, stride: number): void {
    placing.select(command === 'escape' ? null : mark.id);
    if (command === 'remove') placing.remove(mark);
    else if (command !== 'activate' && command !== 'escape') placing.step(mark, command, stride);
  }
  // Only a browser's views hear keys.
  const keyboard: object = {
    'aria-pressed': selected,
    onKeyDown(event: KeyboardEvent) {
      const command = KEYS[event.key];
      if (!command || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      obey(command, event.shiftKey ? LONG_STRIDE : 1);
    },
  };

  return (
    <Animated.View
      {...keyboard}
      accessible
      role="button"
      tabIndex={0}
      aria-label={mark.kind === 'text' ? words.text(mark.text) : words[mark.kind]}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        obey(nativeEvent.actionName as Command, LONG_STRIDE)
      }
      style={[styles.frame, placed]}
    >
      {selected && <LiftedMark mark={mark} lens={lens} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', left: 0, top: 0 } });
