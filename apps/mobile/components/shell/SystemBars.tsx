import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { usePalette } from '../../context/AppearanceContext';
import { logFault } from '../../lib/platform/log';

export function SystemBars(): ReactNode {
  const { page, scheme } = usePalette();
  useEffect(() => void setBackgroundColorAsync(page).catch(logFault), [page]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
