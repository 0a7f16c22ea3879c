import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '../../context/AppearanceContext';

/** Screens draw their own headers. */
export function ScreenStack(): ReactNode {
  const { page } = usePalette();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 any rightward drag would go back, be it of a page, a handle or a signature.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: page },
      }}
    />
  );
}
