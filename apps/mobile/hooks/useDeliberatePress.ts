import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = 24;

type PressHandler = (event: GestureResponderEvent) => void;

/** A phone gives the time of the touch, a browser the kind of pointer, and a key no position. */
interface Press {
  timeStamp?: number;
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number; pointerType?: string };
}

let lastTap = { control: '', x: 0, y: 0, at: -Infinity };

function fellThrough(control: string, { nativeEvent = {}, timeStamp = 0 }: Press = {}): boolean {
  const { pageX: x, pageY: y, timestamp: at = timeStamp, pointerType = 'touch' } = nativeEvent;
  if (!x || !y || pointerType !== 'touch') return false;
  const repeats =
    at - lastTap.at < DOUBLE_TAP_MS && Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_REACH;
  if (repeats && control !== lastTap.control) return true;
  lastTap = { control, x, y, at };
  return false;
}

/** Drops the second half of a double tap when it lands on what the first half brought up. */
export function useDeliberatePress(onPress: PressHandler | null | undefined): PressHandler {
  const control = useId();
  return (event) => {
    if (!fellThrough(control, event)) onPress?.(event);
  };
}
