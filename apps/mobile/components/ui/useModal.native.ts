import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, TextInput, type View } from 'react-native';

/** Moves focus to the panel that takes the returned ref, and closes it on Android's Back. */
export function useModal(onClose: () => void): RefObject<View | null> {
  const panel = useRef<View>(null);
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => {
    coveredInput?.blur();
    if (panel.current) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus');
  }, [coveredInput]);

  // The newest listener is asked first, so subscribing again would jump ahead of a dialog above.
  const close = useRef(onClose);
  useLayoutEffect(() => {
    close.current = onClose;
  });
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        close.current();
        return true;
      });
      return () => listener.remove();
    }, []),
  );
  return panel;
}
