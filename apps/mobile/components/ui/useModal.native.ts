import { useEffect, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo, TextInput, type View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';

/** Moves focus to the panel that takes the returned ref, and closes it on Android's Back. */
export function useModal(onClose: () => void): RefObject<View | null> {
  const panel = useRef<View>(null);
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    coveredInput?.blur();
    if (panel.current) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus');
  }, [coveredInput]);
  useAndroidBack(onClose);
  return panel;
}
