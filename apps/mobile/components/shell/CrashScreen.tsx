import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppearanceProvider } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppearanceProvider choice="system">
      <Screen>
        <ErrorState title={strings.storage.crashed} error={error} onRetry={() => void retry()} />
      </Screen>
    </AppearanceProvider>
  );
}
