import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './createServices';
import { createStoreBilling } from './lib/platform/billing';
import { biometrics } from './lib/platform/biometrics';
import { camera } from './lib/platform/camera';

const services = createServices({
  billing: createStoreBilling(),
  biometrics,
  camera,
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '') || null,
});

registerRootComponent(() => <App services={services} />);
