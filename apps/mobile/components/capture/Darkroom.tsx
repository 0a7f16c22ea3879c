import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { AppearanceProvider } from '../../context/AppearanceContext';
import { useCovered } from '../../context/CoveredContext';

type Props = { children: ReactNode };

/** The camera and Crop/adjust are dark whatever the appearance. */
export function Darkroom({ children }: Props): ReactNode {
  const [focused, covered] = [useIsFocused(), useCovered()];
  return (
    <AppearanceProvider choice="dark">
      {/* A handle at the left edge must not be taken for a swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {focused && !covered && <StatusBar style="light" />}
      {children}
    </AppearanceProvider>
  );
}
