import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { usePalette } from '../../context/AppearanceContext';

/** Screens draw their own headers. */
export function ScreenStack(): ReactNode {
  const { page } = usePalette();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }} />;
}
