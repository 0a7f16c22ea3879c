import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useCovered } from '../context/CoveredContext';

/** Takes over Android's Back while the caller is mounted and its screen is in front. */
export function useAndroidBack(onBack: () => void): void {
  // The newest listener is asked first, so subscribing again would jump ahead of a dialog above.
  const latest = useRef(onBack);
  const covered = useCovered();
  useLayoutEffect(() => {
    latest.current = onBack;
  });
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || covered) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        latest.current();
        return true;
      });
      return () => listener.remove();
    }, [covered]),
  );
}
