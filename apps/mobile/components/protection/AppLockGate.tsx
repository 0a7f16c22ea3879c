import { useEffect, useState, type ReactNode } from 'react';

import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { onLeavingApp } from '../../lib/platform/presence';
import { AppLockScreen } from './AppLockScreen';
import { Curtain } from './Curtain';

type Props = { children: ReactNode };

/** Locks the documents whenever the user leaves, and with the app lock on, the app too. */
export function AppLockGate({ children }: Props): ReactNode {
  const { keeper } = useServices();
  const { appLock } = usePreferences();
  const [state, setState] = useState<'neverOpened' | 'open' | 'shut'>(
    appLock ? 'neverOpened' : 'open',
  );
  useEffect(
    () =>
      onLeavingApp(() => {
        keeper.closeAll();
        if (appLock) setState((before) => (before === 'open' ? 'shut' : before));
      }),
    [keeper, appLock],
  );
  return (
    <Curtain
      guarded={appLock}
      cover={state !== 'open' && <AppLockScreen onUnlock={() => setState('open')} />}
    >
      {state !== 'neverOpened' && children}
    </Curtain>
  );
}
