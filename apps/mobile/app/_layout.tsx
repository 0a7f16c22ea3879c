import type { ReactNode } from 'react';

import { AppLockGate } from '../components/protection/AppLockGate';
import { BackgroundWork } from '../components/shell/BackgroundWork';
import { ScreenStack } from '../components/shell/ScreenStack';
import { Startup } from '../components/shell/Startup';
import { SystemBars } from '../components/shell/SystemBars';
import { PromptHost } from '../components/ui/PromptHost';
import { PromptsProvider } from '../context/PromptsContext';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  return (
    <Startup>
      <PromptsProvider>
        <SystemBars />
        <AppLockGate>
          <PromptHost>
            <ScreenStack />
          </PromptHost>
          <BackgroundWork />
        </AppLockGate>
      </PromptsProvider>
    </Startup>
  );
}
