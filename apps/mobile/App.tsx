import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { Foundation } from './components/shell/Foundation';
import type { Services } from './lib/features/services';

type Props = {
  services: Services;
  /** Drawn above the app. */
  children?: ReactNode;
};

const routes = require.context('./app');

export function App({ services, children }: Props): ReactNode {
  return (
    <Foundation services={services}>
      <ExpoRoot context={routes} />
      {children}
    </Foundation>
  );
}
