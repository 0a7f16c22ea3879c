import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../../context/ServicesContext';
import { createQueryClient } from '../../hooks/queryClient';
import type { Services } from '../../lib/features/services';

type Props = { services: Services; children: ReactNode };

/** What stands outside the router, and so outlives a crashed screen. */
export function Foundation({ services, children }: Props): ReactNode {
  const { EngineHost, library } = services;
  const [queries] = useState(() => createQueryClient(library));
  return (
    <GestureHandlerRootView>
      {EngineHost && <EngineHost />}
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queries}>
            <ServicesContext value={services}>{children}</ServicesContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
